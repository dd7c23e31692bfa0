import type { Inbox } from '@/services/Inbox';

export function fakeInbox(): Inbox {
  return { clear: () => {} };
}
