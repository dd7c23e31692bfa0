import { BackupError } from '../BackupError';
import type { ByteSource } from '../bytes';

// The records of PKWARE's zip format: their signature, their fixed length, and where each field is.
export const FILE_HEADER = { signature: 0x04034b50, length: 30, nameLength: 26, extraLength: 28 };
export const INDEX_ENTRY = {
  signature: 0x02014b50,
  length: 46,
  flags: 8,
  method: 10,
  crc: 16,
  packedSize: 20,
  size: 24,
  nameLength: 28,
  extraLength: 30,
  commentLength: 32,
  headerStart: 42,
};
export const END = { signature: 0x06054b50, length: 22, indexSize: 12, indexStart: 16 };
export const LOCATOR_64 = { signature: 0x07064b50, length: 20, endStart: 8 };
export const END_64 = { signature: 0x06064b50, length: 56, indexSize: 40, indexStart: 48 };

export async function readPart(
  source: ByteSource,
  start: number,
  length: number,
): Promise<Uint8Array> {
  if (start + length > source.size) throw new BackupError('damaged');
  return source.read(start, length);
}

/** A little-endian number of `width` bytes. */
export function numberAt(bytes: Uint8Array, start: number, width: 2 | 4 | 8): number {
  if (start + width > bytes.length) throw new BackupError('damaged');
  let value = 0;
  for (let at = start + width - 1; at >= start; at -= 1) value = value * 256 + bytes[at];
  return value;
}

export function hasRecordAt(
  bytes: Uint8Array,
  start: number,
  { signature }: { signature: number },
): boolean {
  return start >= 0 && start + 4 <= bytes.length && numberAt(bytes, start, 4) === signature;
}
