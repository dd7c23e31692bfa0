import { describedMeal } from '@/diary/meals/describedMeal';
import { saveMeal } from '@/diary/meals/writeMeals';
import { saveMovement } from '@/diary/movements/writeMovements';
import { momentIn } from '@/domain/moment';
import { bareMovement } from '@/domain/movement';
import { HOUR } from '@/domain/time';
import type { Launch } from '@/root/launch';
import { MENUS } from './menus';
import { addSamplePhotos } from './samplePhotos';
import { wideMenu } from './wideMenu';
import { writeSample } from './writeSample';

const SEED = 1;

/** What the preview's `?diary=` can ask for. Each fills a new diary. */
export const DEV_DIARIES = {
  async empty(): Promise<void> {},

  async sample({ diary, services }: Launch): Promise<void> {
    writeSample(diary(), { menu: MENUS[services.region().language], dayCount: 90, seed: SEED });
    await addSamplePhotos(diary(), services.photos);
  },

  /** One meal and one movement. */
  async first({ diary, services: { clock, newId, region } }: Launch): Promise<void> {
    const [text] = MENUS[region().language].breakfast;
    saveMeal(
      diary(),
      newId(),
      describedMeal(diary(), text, momentIn(clock.zone, clock.now() - 4 * HOUR)),
    );
    saveMovement(diary(), newId(), bareMovement(4, momentIn(clock.zone, clock.now() - HOUR)));
  },

  /** Five years and about 200 foods. */
  async years({ diary }: Launch): Promise<void> {
    writeSample(diary(), { menu: wideMenu(), dayCount: 5 * 365, seed: SEED });
  },
};

export type DevDiary = keyof typeof DEV_DIARIES;

export function isDevDiary(name: string): name is DevDiary {
  return Object.hasOwn(DEV_DIARIES, name);
}
