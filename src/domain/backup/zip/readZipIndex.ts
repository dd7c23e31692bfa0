import { strFromU8 } from 'fflate';
import { BackupError } from '../BackupError';
import type { ByteSource } from '../bytes';
import { MEGABYTE } from '../format';
import {
  END,
  END_64,
  FILE_HEADER,
  hasRecordAt,
  INDEX_ENTRY,
  LOCATOR_64,
  numberAt,
  readPart,
} from './zipRecords';

const LONGEST_COMMENT = 0xffff;
const INDEX_BYTE_LIMIT = 64 * MEGABYTE;
const LOCKED_FLAG = 1;

/** Stands for a value past 4 GB, which is then in the entry's Zip64 field. */
const SEE_ZIP_64 = 0xffffffff;
const ZIP_64_FIELD = 1;

export interface ZipEntry {
  /** Without its folders. */
  name: string;
  isLocked: boolean;
  method: number;
  crc: number;
  size: number;
  packedSize: number;
  headerStart: number;
}

export async function isZip(source: ByteSource): Promise<boolean> {
  const opening = await source.read(0, Math.min(source.size, FILE_HEADER.length));
  return hasRecordAt(opening, 0, FILE_HEADER);
}

/**
 * Reads the index at the end of a zip. fflate's own readers either need the whole file in memory,
 * or find the end of a photo by searching for a signature that its bytes may happen to hold.
 */
export async function readZipIndex(source: ByteSource): Promise<ZipEntry[]> {
  const { start, size } = await locateIndex(source);
  if (size > INDEX_BYTE_LIMIT) throw new BackupError('tooLarge');

  const entries: ZipEntry[] = [];
  let rest = await readPart(source, start, size);
  while (rest.length > 0) {
    if (!hasRecordAt(rest, 0, INDEX_ENTRY)) throw new BackupError('damaged');
    const nameEnd = INDEX_ENTRY.length + numberAt(rest, INDEX_ENTRY.nameLength, 2);
    const extraEnd = nameEnd + numberAt(rest, INDEX_ENTRY.extraLength, 2);
    const path = strFromU8(rest.subarray(INDEX_ENTRY.length, nameEnd), true);
    entries.push(entryOf(rest, path, rest.subarray(nameEnd, extraEnd)));
    rest = rest.subarray(extraEnd + numberAt(rest, INDEX_ENTRY.commentLength, 2));
  }
  return entries;
}

async function locateIndex(source: ByteSource): Promise<{ start: number; size: number }> {
  const tailLength = Math.min(source.size, LOCATOR_64.length + END.length + LONGEST_COMMENT);
  const tail = await source.read(source.size - tailLength, tailLength);
  let end = tail.length - END.length;
  while (end >= 0 && !hasRecordAt(tail, end, END)) end -= 1;
  if (end < 0) throw new BackupError('cutOff');

  const locator = end - LOCATOR_64.length;
  if (hasRecordAt(tail, locator, LOCATOR_64)) {
    const endStart = numberAt(tail, locator + LOCATOR_64.endStart, 8);
    const end64 = await readPart(source, endStart, END_64.length);
    if (!hasRecordAt(end64, 0, END_64)) throw new BackupError('damaged');
    return {
      start: numberAt(end64, END_64.indexStart, 8),
      size: numberAt(end64, END_64.indexSize, 8),
    };
  }

  const start = numberAt(tail, end + END.indexStart, 4);
  const size = numberAt(tail, end + END.indexSize, 4);
  // A true end record comes straight after its index. Any other is a photo's bytes.
  if (start + size !== source.size - tailLength + end) throw new BackupError('cutOff');
  return { start, size };
}

function entryOf(record: Uint8Array, path: string, extra: Uint8Array): ZipEntry {
  let wideValues = zip64FieldIn(extra);
  function nextValue(field: number): number {
    const value = numberAt(record, field, 4);
    if (value !== SEE_ZIP_64) return value;
    const wideValue = numberAt(wideValues, 0, 8);
    wideValues = wideValues.subarray(8);
    return wideValue;
  }

  return {
    // Some Windows tools write backslashes.
    name: path.replace(/^.*[/\\]/, ''),
    isLocked: (numberAt(record, INDEX_ENTRY.flags, 2) & LOCKED_FLAG) !== 0,
    method: numberAt(record, INDEX_ENTRY.method, 2),
    crc: numberAt(record, INDEX_ENTRY.crc, 4),
    // In the order that the Zip64 field has them.
    size: nextValue(INDEX_ENTRY.size),
    packedSize: nextValue(INDEX_ENTRY.packedSize),
    headerStart: nextValue(INDEX_ENTRY.headerStart),
  };
}

/** Each extra field is two bytes of id, two of length, and its content. */
function zip64FieldIn(extra: Uint8Array): Uint8Array {
  let rest = extra;
  while (rest.length >= 4 && numberAt(rest, 0, 2) !== ZIP_64_FIELD) {
    rest = rest.subarray(4 + numberAt(rest, 2, 2));
  }
  return rest.subarray(4);
}
