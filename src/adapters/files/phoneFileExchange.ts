import { randomUUID } from 'expo-crypto';
import { Directory, File, FileMode, Paths, type FileHandle } from 'expo-file-system';
import { shareAsync, type SharingOptions } from 'expo-sharing';
import { Platform } from 'react-native';
import type { ExportKind, FileExchange, OutgoingFile, PickedFile } from '@/services/FileExchange';
import { deleteIfThere } from '../deleteIfThere';

const FOLDER = 'exchange';

const FILE_TYPES: Record<ExportKind, SharingOptions> = {
  json: { mimeType: 'application/json', UTI: 'public.json' },
  zip: { mimeType: 'application/zip', UTI: 'public.zip-archive' },
};

export function phoneFileExchange(): FileExchange {
  return { create, pick, clear: () => deleteIfThere(new Directory(Paths.cache, FOLDER)) };
}

function create(name: string, kind: ExportKind): OutgoingFile {
  const file = cacheFile(`${name}.${kind}`);
  file.create({ overwrite: true });
  return {
    append: (bytes) => withHandle(file, FileMode.Append, (handle) => handle.writeBytes(bytes)),
    share: () => shareAsync(file.uri, FILE_TYPES[kind]),
    discard: () => deleteIfThere(file),
  };
}

async function pick(): Promise<PickedFile | undefined> {
  // Any type may be picked, since mail and cloud apps label a zip in many ways.
  const { result: picked } = await File.pickFileAsync({ mimeTypes: ['*/*'] });
  if (!picked) return undefined;

  const file = cacheFile(randomUUID());
  try {
    // iOS hands over a copy that nothing else would remove. Android hands over the user's own
    // file, which a cloud app may not let us seek in.
    await (Platform.OS === 'ios' ? picked.move(file) : picked.copy(file));
  } catch (error) {
    deleteIfThere(file);
    throw error;
  }

  return {
    size: file.size,
    read: async (start, length) =>
      withHandle(file, FileMode.ReadOnly, (handle) => {
        handle.offset = start;
        return handle.readBytes(length);
      }),
    discard: () => deleteIfThere(file),
  };
}

function cacheFile(name: string): File {
  const folder = new Directory(Paths.cache, FOLDER);
  folder.create({ idempotent: true });
  return new File(folder, name);
}

function withHandle<T>(file: File, mode: FileMode, work: (handle: FileHandle) => T): T {
  const handle = file.open(mode);
  try {
    return work(handle);
  } finally {
    handle.close();
  }
}
