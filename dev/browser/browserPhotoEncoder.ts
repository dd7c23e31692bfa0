import type { PhotoSize } from '@/services/PhotoStore';

/** Draws the picture on a canvas, which leaves its metadata behind, and gives a `data:` address. */
export async function jpegAddressOf(picture: Blob, size: PhotoSize): Promise<string> {
  const bitmap = await createImageBitmap(picture);
  const scale = Math.min(1, size.longSide / Math.max(bitmap.width, bitmap.height));
  const canvas = document.createElement('canvas');
  canvas.width = Math.ceil(bitmap.width * scale);
  canvas.height = Math.ceil(bitmap.height * scale);
  canvas.getContext('2d')?.drawImage(bitmap, 0, 0, canvas.width, canvas.height);
  bitmap.close();
  return canvas.toDataURL('image/jpeg', size.quality);
}
