import { randomUUID } from 'node:crypto';
import { memoryInbox } from '@dev/standIns/memoryInbox';
import { momentAt } from './fakeClock';

export function fakeInbox() {
  const inbox = memoryInbox();

  /** Leaves a file as a widget or Siri would, and gives the entry's id. */
  function leave(when: string, fields: object) {
    const entry = { version: 1, id: randomUUID(), ...momentAt(when), ...fields };
    inbox.add(entry.id, JSON.stringify(entry));
    return entry.id;
  }

  return { ...inbox, leave };
}
