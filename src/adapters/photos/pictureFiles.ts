import { Directory, File, Paths } from 'expo-file-system';
import { ImageManipulator, SaveFormat, type ImageRef } from 'expo-image-manipulator';
import type { PhotoSize } from '@/services/PhotoStore';
import { deleteIfThere } from '../deleteIfThere';

/** Where expo-image-picker and expo-image-manipulator leave their files, on both phones. */
const CACHE_FOLDERS = ['ImagePicker', 'ImageManipulator'];

export function emptyPictureCaches(): void {
  for (const name of CACHE_FOLDERS) deleteIfThere(new Directory(Paths.cache, name));
}

/** Makes a JPEG from the picture's pixels alone, so without metadata, for as long as `read` takes. */
export async function readAsJpeg<T>(
  uri: string,
  size: PhotoSize,
  read: (jpeg: File) => Promise<T>,
): Promise<T> {
  const jpeg = new File(await encode(uri, size));
  try {
    return await read(jpeg);
  } finally {
    deleteIfThere(jpeg);
  }
}

async function encode(uri: string, { longSide, quality }: PhotoSize): Promise<string> {
  const context = ImageManipulator.manipulate(uri);
  let whole: ImageRef | undefined;
  let smaller: ImageRef | undefined;
  try {
    whole = await context.renderAsync();
    if (Math.max(whole.width, whole.height) > longSide) {
      context.resize(whole.width > whole.height ? { width: longSide } : { height: longSide });
      smaller = await context.renderAsync();
    }
    const saved = await (smaller ?? whole).saveAsync({
      format: SaveFormat.JPEG,
      compress: quality,
    });
    return saved.uri;
  } finally {
    // A report shrinks hundreds of photos, faster than the garbage collector frees their bitmaps.
    for (const native of [context, whole, smaller]) native?.release();
  }
}
