import { BackupError } from './BackupError';
import type { ByteSource } from './bytes';
import { photosIn, type DiaryCopy } from './diaryCopy';
import { DIARY_FILE_NAME, JSON_BYTE_LIMIT, PHOTO_FILE_BYTE_LIMIT } from './format';
import { readDiaryJson } from './readDiaryJson';
import { checkReadable, readZipEntry } from './zip/readZipEntry';
import { isZip, readZipIndex, type ZipEntry } from './zip/readZipIndex';

/** Gives nothing for a damaged photo, which must not cost the user the rest of the diary. */
type PhotoReader = () => Promise<Uint8Array | undefined>;

export interface Backup {
  copy: DiaryCopy;
  /** The photos that came with it, by their file names. */
  photoFiles: Map<string, PhotoReader>;
}

/** Takes a backup zip or a bare JSON export, whatever its name. Photos are left in the file. */
export async function openBackup(source: ByteSource): Promise<Backup> {
  if (await isZip(source)) return openZip(source);
  if (source.size > JSON_BYTE_LIMIT) throw new BackupError('tooLarge');
  return { copy: readDiaryJson(await source.read(0, source.size)), photoFiles: new Map() };
}

async function openZip(source: ByteSource): Promise<Backup> {
  const entries = await readZipIndex(source);
  const json = diaryAmong(entries);
  checkReadable(json, JSON_BYTE_LIMIT);
  const copy = readDiaryJson(await readZipEntry(source, json));

  const byName = new Map(entries.map((entry) => [entry.name, entry]));
  const photoFiles = new Map<string, PhotoReader>();
  for (const { fileName } of photosIn(copy)) {
    const entry = byName.get(fileName);
    if (entry) photoFiles.set(fileName, photoReader(source, entry));
  }
  return { copy, photoFiles };
}

/** A zipped JSON export has a name of its own. macOS adds a hidden twin of every file. */
function diaryAmong(entries: ZipEntry[]): ZipEntry {
  const named = entries.filter(({ name }) => name === DIARY_FILE_NAME);
  if (named.length > 1) throw new BackupError('several');
  if (named.length === 1) return named[0];

  const others = entries.filter(({ name }) => name.endsWith('.json') && !name.startsWith('.'));
  if (others.length === 1) return others[0];
  throw new BackupError(entries.some(({ name }) => name.endsWith('.zip')) ? 'nested' : 'foreign');
}

function photoReader(source: ByteSource, entry: ZipEntry): PhotoReader {
  checkReadable(entry, PHOTO_FILE_BYTE_LIMIT);
  return () =>
    readZipEntry(source, entry).catch((error: unknown) => {
      if (error instanceof BackupError) return undefined;
      throw error;
    });
}
