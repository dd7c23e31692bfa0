import type { Scene, Stage } from '../Scene';

const showChart = ({ tap, t }: Stage): Promise<void> => tap(t('map.view.chart'));

async function scrollDown({ page }: Stage): Promise<void> {
  await page.mouse.move(160, 400);
  await page.mouse.wheel(0, 900);
}

export const mapScenes: Scene[] = [
  { name: 'map-list', diary: 'sample', path: '/patterns' },
  { name: 'map-list-years', diary: 'years', path: '/patterns', steps: scrollDown },
  { name: 'map-chart', diary: 'sample', path: '/patterns', steps: showChart },
  { name: 'map-chart-years', diary: 'years', path: '/patterns', steps: showChart },
  {
    name: 'map-guide',
    diary: 'sample',
    path: '/patterns',
    steps: ({ tap, t }) => tap(t('map.guide.title')),
  },
  { name: 'map-first', diary: 'first', path: '/patterns' },
  { name: 'map-empty', diary: 'empty', path: '/patterns' },
];
