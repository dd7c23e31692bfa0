import type { Inbox } from '@/services/Inbox';
import { memoryInbox } from '../standIns/memoryInbox';

/** Each `?inbox=` in the address is the content of one waiting file. */
export function browserInbox(): Inbox {
  const inbox = memoryInbox();
  for (const content of new URLSearchParams(location.search).getAll('inbox'))
    inbox.add(crypto.randomUUID(), content);
  return inbox;
}
