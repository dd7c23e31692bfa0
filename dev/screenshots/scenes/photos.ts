import { join } from 'node:path';
import sharp from 'sharp';
import type { Scene, Stage } from '../Scene';

const NOT_A_PICTURE = Buffer.from('not a picture');
const A_JPEG = { name: 'photo.jpg', mimeType: 'image/jpeg' };

function takenLastNight(picture: string): Promise<Buffer> {
  return sharp(join('dev/sample/pictures', `${picture}.jpg`))
    .withExif({ IFD2: { DateTimeOriginal: '2027:01:20 19:30:00' } })
    .toBuffer();
}

async function choose({ page, tap, t }: Stage, buffer: Buffer): Promise<void> {
  const chooser = page.waitForEvent('filechooser');
  await tap(t('photos.library'));
  await (await chooser).setFiles({ ...A_JPEG, buffer });
  await page.getByLabel(t('photos.adding')).waitFor({ state: 'detached' });
  await page
    .getByRole('heading', { name: t('photos.title'), exact: true })
    .evaluate((heading) => heading.scrollIntoView({ block: 'start' }));
}

const choosing =
  (...pictures: string[]) =>
  async (stage: Stage): Promise<void> => {
    for (const picture of pictures) await choose(stage, await takenLastNight(picture));
  };

async function shootByShortcut({ page, tap, t }: Stage, buffer: Buffer): Promise<void> {
  const chooser = page.waitForEvent('filechooser');
  await page.goto(new URL('/camera', page.url()).href);
  await page.getByRole('heading', { name: t('photos.shortcut.title') }).waitFor();
  // The browser may want a click before it opens its chooser.
  const isOpen = await Promise.race([chooser, page.waitForTimeout(3000)]);
  if (!isOpen) await tap(t('common.tryAgain'));
  await (await chooser).setFiles({ ...A_JPEG, buffer });
  await page.getByText(t('photos.shortcut.now')).waitFor({ state: 'detached' });
}

function openMealToDescribe({ tap, t }: Stage): Promise<void> {
  return tap(new RegExp(`^${t('meals.toDescribe', { count: 1 })}`));
}

export const photosScenes: Scene[] = [
  { name: 'photos-to-describe', diary: 'sample', path: '/', steps: openMealToDescribe },
  {
    name: 'photos-full-screen',
    diary: 'sample',
    path: '/',
    async steps(stage) {
      await openMealToDescribe(stage);
      await stage.tap(stage.t('photos.view', { number: 1 }));
    },
  },
  { name: 'photos-chosen', diary: 'empty', path: '/meal/new', steps: choosing('pancakes') },
  {
    name: 'photos-several',
    diary: 'empty',
    path: '/meal/new',
    steps: choosing('pancakes', 'latte', 'yogurt'),
  },
  {
    name: 'photos-unreadable',
    diary: 'empty',
    path: '/meal/new',
    steps: (stage) => choose(stage, NOT_A_PICTURE),
  },
  {
    name: 'photos-stool',
    diary: 'first',
    path: '/stool',
    async steps(stage) {
      await stage.tap(/\d:\d\d/);
      await choosing('latte')(stage);
    },
  },
  {
    name: 'photos-camera-saved',
    diary: 'sample',
    path: '/',
    steps: async (stage) => shootByShortcut(stage, await takenLastNight('bibimbap')),
  },
  {
    name: 'photos-camera-failed',
    diary: 'empty',
    path: '/',
    steps: (stage) => shootByShortcut(stage, NOT_A_PICTURE),
  },
];
