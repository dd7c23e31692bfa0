import type { Inbox } from '@/services/Inbox';

export function phoneInbox(): Inbox {
  return { clear: () => {} };
}
