import type { ReadingPayload } from './readingPayload';

/** The payload's own JSON, with a line for each count, food and entry, for a person to check. */
export function payloadLines(payload: ReadingPayload): string[] {
  return JSON.stringify(payload, null, 1)
    .split(/(?<=\[|\},)\n *(?=\{)/)
    .map((line) => line.replace(/\n */g, ' '));
}
