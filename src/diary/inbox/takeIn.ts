import { parseInboxFile, type InboxEntry } from '@/domain/inbox/inboxEntry';
import { MINUTE } from '@/domain/time';
import type { Inbox } from '@/services/Inbox';
import type { Diary } from '../Diary';
import { saveInboxEntry } from './saveInboxEntry';

/** After this, whoever opens the app is no longer holding the phone over a plate. */
const CAMERA_WAIT = MINUTE;

export interface Intake {
  /** They stay in the inbox, for a caller who can tell the user to set aside. */
  badFiles: string[];
  /** A file could not be read or saved just now, and waits for the next time. */
  hasUnsaved: boolean;
  isCameraWanted: boolean;
}

/** Moves the inbox's entries into the diary, oldest first. A file goes only after its commit. */
export function takeIn(diary: Diary, inbox: Inbox): Intake {
  const now = diary.clock.now();
  const intake: Intake = { badFiles: [], hasUnsaved: false, isCameraWanted: false };
  const waiting: { name: string; entry: InboxEntry }[] = [];

  for (const name of inbox.list()) {
    try {
      const entry = parseInboxFile(inbox.read(name), now);
      if (entry) waiting.push({ name, entry });
      else intake.badFiles.push(name);
    } catch {
      intake.hasUnsaved = true;
    }
  }

  for (const { name, entry } of waiting.sort((a, b) => a.entry.at - b.entry.at)) {
    try {
      if (entry.kind === 'camera') intake.isCameraWanted = now - entry.at < CAMERA_WAIT;
      else saveInboxEntry(diary, entry);
      inbox.remove(name);
    } catch {
      intake.hasUnsaved = true;
    }
  }
  return intake;
}
