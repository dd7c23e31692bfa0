import type { Inbox } from '@/services/Inbox';

export function browserInbox(): Inbox {
  return { clear: () => {} };
}
