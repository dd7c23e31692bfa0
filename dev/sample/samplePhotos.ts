import type { Diary } from '@/diary/Diary';
import type { PhotoStore } from '@/services/PhotoStore';

export async function addSamplePhotos(diary: Diary, photos: PhotoStore): Promise<void> {}
