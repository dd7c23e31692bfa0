import type { Scene, Stage } from '../Scene';

const switchOn = ({ tap, t }: Stage): Promise<void> =>
  tap(new RegExp(`^${t('health.appleHealth.name')}`));

async function scrollToHealth({ page, t }: Stage): Promise<void> {
  await page
    .getByRole('heading', { name: t('health.title'), exact: true })
    .evaluate((heading) => heading.scrollIntoView());
}

/** Switches health on in Settings, taps each label, and brings the Health group into view. */
function through(labels: (t: Stage['t']) => string[]): Scene['steps'] {
  return async (stage) => {
    await switchOn(stage);
    for (const label of labels(stage.t)) await stage.tap(label);
    await scrollToHealth(stage);
  };
}

const stay = through(() => []);
const toHabit = (t: Stage['t']): string[] => [t('shell.tabs.patterns'), t('shell.patterns.habit')];

export const healthScenes: Scene[] = [
  { name: 'health-rows', diary: 'sample', path: '/settings', steps: through(toHabit) },
  {
    name: 'health-rows-years',
    diary: 'years',
    path: '/settings',
    steps: through((t) => [...toHabit(t), t('habit.range.all')]),
  },
  {
    name: 'health-day',
    diary: 'first',
    path: '/settings',
    steps: through((t) => [t('shell.tabs.calendar')]),
  },
  { name: 'health-refused', diary: 'empty', path: '/settings?health=refused', steps: stay },
  { name: 'health-no-store', diary: 'empty', path: '/settings?health=missing', steps: stay },
];
