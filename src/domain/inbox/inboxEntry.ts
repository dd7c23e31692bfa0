import { number, object, string } from 'yup';
import { BRISTOL_TYPES, type BristolType } from '../bristol';
import { MEAL_TEXT_LIMIT } from '../meal';
import type { Moment } from '../moment';
import { isTooFarAhead, type Instant } from '../time';

export const INBOX_VERSION = 1;

/** What a widget's button logs. */
export type WidgetTap =
  { kind: 'movement'; bristol: BristolType } | { kind: 'drink'; text: string };

/** One tap or phrase from outside the app. `camera` logs nothing: it asks the app to open that. */
export type InboxEntry = Moment & { id: string } & (
    WidgetTap | { kind: 'meal'; text: string } | { kind: 'camera' }
  );

const WIDEST_OFFSET = 18 * 60;

const ANY_ENTRY = object({
  version: number().required().oneOf([INBOX_VERSION]),
  id: string().required().uuid(),
  at: number().required().integer().min(0),
  utcOffset: number().required().integer().min(-WIDEST_OFFSET).max(WIDEST_OFFSET),
});

const KINDS_OF_ENTRY = [
  ANY_ENTRY.shape({
    kind: string<'movement'>().required().oneOf(['movement']),
    bristol: number<BristolType>().required().oneOf(BRISTOL_TYPES),
  }),
  ANY_ENTRY.shape({
    kind: string<'meal' | 'drink'>().required().oneOf(['meal', 'drink']),
    text: string().required().matches(/\S/).max(MEAL_TEXT_LIMIT),
  }),
  ANY_ENTRY.shape({ kind: string<'camera'>().required().oneOf(['camera']) }),
];

export function inboxFileOf(entry: InboxEntry): string {
  return JSON.stringify({ version: INBOX_VERSION, ...entry });
}

/** Gives nothing for a damaged file, or for an entry that the app's own forms would refuse. */
export function parseInboxFile(content: string, now: Instant): InboxEntry | undefined {
  let value: unknown;
  try {
    value = JSON.parse(content);
  } catch {
    return undefined;
  }
  return isEntry(value) && !isTooFarAhead(value.at, now) ? value : undefined;
}

function isEntry(value: unknown): value is InboxEntry {
  return KINDS_OF_ENTRY.some((kind) => kind.isValidSync(value, { strict: true }));
}
