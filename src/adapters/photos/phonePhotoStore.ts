import type { PhotoStore } from '@/services/PhotoStore';

export function phonePhotoStore(folderName: string): PhotoStore {
  return {
    uriOf: (fileName) => fileName,
    list: () => [],
    read: async () => new Uint8Array(),
    write: async () => {},
    shrink: async () => '',
    remove: () => {},
    clear: async () => {},
  };
}
