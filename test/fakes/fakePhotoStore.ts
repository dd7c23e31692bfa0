import type { PhotoStore } from '@/services/PhotoStore';

/** A photo folder in memory. */
export function fakePhotoStore(): PhotoStore & { moveTo: (folder: string) => void } {
  let folder = 'file:///documents/photos';
  const files = new Map<string, Uint8Array>();

  async function read(fileName: string) {
    const jpeg = files.get(fileName);
    if (!jpeg) throw new Error(`There is no photo named ${fileName}`);
    return jpeg;
  }

  return {
    uriOf: (fileName) => `${folder}/${fileName}`,
    list: () => [...files.keys()],
    read,
    write: async (fileName, jpeg) => void files.set(fileName, jpeg),
    shrink: async (fileName) => Buffer.from(await read(fileName)).toString('base64'),
    remove: (fileName) => void files.delete(fileName),
    clear: async () => files.clear(),
    moveTo: (otherFolder) => void (folder = otherFolder),
  };
}
