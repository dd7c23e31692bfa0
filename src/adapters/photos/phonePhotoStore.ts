import { File, type Directory } from 'expo-file-system';
import { Image } from 'expo-image';
import type { PhotoStore } from '@/services/PhotoStore';
import { privateFolder } from '../privateFolder';
import { deleteIfThere } from '../deleteIfThere';
import { emptyPictureCaches, readAsJpeg } from './pictureFiles';

export function phonePhotoStore(folderName: string): PhotoStore {
  let made: Directory | undefined;
  const folder = (): Directory => (made ??= privateFolder(folderName));
  const fileOf = (fileName: string): File => new File(folder(), fileName);

  return {
    uriOf: (fileName) => fileOf(fileName).uri,
    // `list` would make a native object for each file.
    list: () => folder().info().files ?? [],
    read: async (fileName) => fileOf(fileName).bytes(),
    write: async (fileName, jpeg) => fileOf(fileName).write(jpeg),
    shrink: async (fileName, size) =>
      readAsJpeg(fileOf(fileName).uri, size, (jpeg) => jpeg.base64()),
    remove: (fileName) => deleteIfThere(fileOf(fileName)),
    async clear() {
      deleteIfThere(folder());
      made = undefined;
      emptyPictureCaches();
      await Promise.all([Image.clearMemoryCache(), Image.clearDiskCache()]);
    },
  };
}
