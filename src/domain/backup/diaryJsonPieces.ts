import { batchesOf } from './batches';
import type { DiaryCopy } from './diaryCopy';
import { FORMAT } from './format';

const LINES_A_PIECE = 500;

/** The JSON in pieces to write one after another. A record has a line to itself, for people and grep. */
export function diaryJsonPieces(copy: DiaryCopy): string[] {
  const lines = Object.entries({ ...FORMAT, ...copy }).flatMap(([key, value], index, fields) => {
    const comma = commaAfter(index, fields);
    if (!Array.isArray(value)) return `  "${key}": ${JSON.stringify(value)}${comma}`;
    const records = value.map(
      (record, at) => `    ${JSON.stringify(record)}${commaAfter(at, value)}`,
    );
    return [`  "${key}": [`, ...records, `  ]${comma}`];
  });
  return batchesOf(['{', ...lines, '}'], LINES_A_PIECE).map((batch) => `${batch.join('\n')}\n`);
}

function commaAfter(index: number, items: readonly unknown[]): string {
  return index < items.length - 1 ? ',' : '';
}
