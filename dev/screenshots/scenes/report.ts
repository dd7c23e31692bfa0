import type { Period } from '@/domain/time';
import type { Scene, Stage } from '../Scene';

async function pick({ page, tap, t }: Stage, end: keyof Period, day: string): Promise<void> {
  const name = t(`report.end.${end}`);
  await tap(new RegExp(`^${name},`));
  await page.getByLabel(name, { exact: true }).fill(day);
}

/** The page is kept from loading, so that the work stands still for the picture. */
async function startAndStall({ page, tap, t }: Stage): Promise<void> {
  await page.evaluate(() =>
    document.addEventListener('load', (event) => event.stopPropagation(), true),
  );
  await tap(t('report.make'));
  await page.getByLabel(t('report.layingOut')).waitFor();
}

export const reportScenes: Scene[] = [
  { name: 'report', diary: 'sample', path: '/report' },
  { name: 'report-empty', diary: 'empty', path: '/report' },
  { name: 'report-making', diary: 'sample', path: '/report', steps: startAndStall },
  {
    name: 'report-dates-error',
    diary: 'first',
    path: '/report',
    steps: (stage) => pick(stage, 'last', '2026-11-01'),
  },
];
