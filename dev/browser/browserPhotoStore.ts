import { clear, createStore, del, entries, set } from 'idb-keyval';
import type { PhotoStore } from '@/services/PhotoStore';
import { jpegAddressOf } from './browserPhotoEncoder';

/** Photos in IndexedDB, with a list of them in memory for the calls that cannot wait. */
export async function browserPhotoStore(): Promise<PhotoStore> {
  const kept = createStore('photos', 'files');
  const files = new Map<string, { blob: Blob; uri: string }>();

  function remember(fileName: string, blob: Blob): void {
    files.set(fileName, { blob, uri: URL.createObjectURL(blob) });
  }

  function forget(fileName: string): void {
    URL.revokeObjectURL(uriOf(fileName));
    files.delete(fileName);
  }

  function uriOf(fileName: string): string {
    return files.get(fileName)?.uri ?? 'data:,';
  }

  function blobOf(fileName: string): Blob {
    const file = files.get(fileName);
    if (!file) throw new Error(`There is no photo named ${fileName}`);
    return file.blob;
  }

  for (const [fileName, blob] of await entries<string, Blob>(kept)) remember(fileName, blob);

  return {
    uriOf,
    list: () => [...files.keys()],
    read: async (fileName) => new Uint8Array(await blobOf(fileName).arrayBuffer()),
    async write(fileName, jpeg) {
      const blob = new Blob([jpeg.slice()], { type: 'image/jpeg' });
      await set(fileName, blob, kept);
      remember(fileName, blob);
    },
    shrink: async (fileName, size) => (await jpegAddressOf(blobOf(fileName), size)).split(',')[1],
    remove(fileName) {
      forget(fileName);
      void del(fileName, kept);
    },
    async clear() {
      [...files.keys()].forEach(forget);
      await clear(kept);
    },
  };
}
