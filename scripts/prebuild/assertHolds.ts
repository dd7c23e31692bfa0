import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';

/** A file's text, with each run of white space as one space and none between tags. */
export function readFlat(path: string): string {
  return readFileSync(path, 'utf8').replace(/\s+/g, ' ').replaceAll('> <', '><');
}

export function assertHolds(path: string, parts: (string | RegExp)[]): void {
  const text = readFlat(path);
  for (const part of parts)
    assert(
      typeof part === 'string' ? text.includes(part) : part.test(text),
      `${path} lacks ${part}`,
    );
}
