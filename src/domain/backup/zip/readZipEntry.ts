import { inflateSync, ZipPassThrough } from 'fflate';
import { BackupError } from '../BackupError';
import type { ByteSource } from '../bytes';
import type { ZipEntry } from './readZipIndex';
import { FILE_HEADER, numberAt, readPart } from './zipRecords';

const STORED = 0;
const DEFLATED = 8;

/** Refuses from the index alone, before anything is unpacked. */
export function checkReadable(entry: ZipEntry, byteLimit: number): void {
  if (entry.isLocked) throw new BackupError('locked');
  if (entry.method !== STORED && entry.method !== DEFLATED) throw new BackupError('oddPacking');
  if (Math.max(entry.size, entry.packedSize) > byteLimit) throw new BackupError('tooLarge');
}

/** For an entry that has passed `checkReadable`. */
export async function readZipEntry(source: ByteSource, entry: ZipEntry): Promise<Uint8Array> {
  const header = await readPart(source, entry.headerStart, FILE_HEADER.length);
  const headerLength =
    FILE_HEADER.length +
    numberAt(header, FILE_HEADER.nameLength, 2) +
    numberAt(header, FILE_HEADER.extraLength, 2);
  const packed = await readPart(source, entry.headerStart + headerLength, entry.packedSize);
  const bytes = entry.method === STORED ? packed : inflated(packed, entry.size);
  if (crcOf(bytes) !== entry.crc) throw new BackupError('damaged');
  return bytes;
}

function inflated(packed: Uint8Array, size: number): Uint8Array {
  try {
    // With a buffer of its stated size, an entry that lies about it cannot fill the memory.
    return inflateSync(packed, { out: new Uint8Array(size) });
  } catch {
    throw new BackupError('damaged');
  }
}

/** fflate works a checksum out only for a file that it is zipping. */
function crcOf(bytes: Uint8Array): number {
  const file = new ZipPassThrough('');
  file.ondata = () => {};
  file.push(bytes, true);
  return file.crc >>> 0;
}
