import { useEffect } from 'react';
import { removeDroppedFiles, removeStrayFiles } from '@/diary/photos/photoFiles';
import { tidyUp } from '@/diary/photos/tidyUp';
import { useDiary } from '@/shared/providers/DiaryContext';
import { useServices } from '@/shared/providers/ServicesContext';

/** Makes a photo's file go when its entry does, whichever write removed that. */
export function usePhotoSweep(): void {
  const diary = useDiary();
  const { photos } = useServices();

  useEffect(() => {
    tidyUp(() => removeStrayFiles(diary, photos));
    return diary.subscribe(() => tidyUp(() => removeDroppedFiles(diary, photos)));
  }, [diary, photos]);
}
