import type { Scene, Stage } from '../Scene';

const showChart = ({ tap, t }: Stage): Promise<void> => tap(t('map.view.chart'));

async function scrollDown({ page }: Stage): Promise<void> {
  await page.mouse.move(160, 400);
  await page.mouse.wheel(0, 900);
}

function putHardFirst({ tap, t }: Stage): Promise<void> {
  return tap(t('map.order.change', { order: t('map.order.loose') }));
}

async function tapSharedSpot(stage: Stage): Promise<void> {
  await showChart(stage);
  await stage.page.getByText(/\+\d/).first().click();
}

export const mapScenes: Scene[] = [
  { name: 'map-list', diary: 'sample', path: '/patterns' },
  { name: 'map-list-years', diary: 'years', path: '/patterns', steps: scrollDown },
  { name: 'map-list-hard', diary: 'sample', path: '/patterns', steps: putHardFirst },
  { name: 'map-chart', diary: 'sample', path: '/patterns', steps: showChart },
  { name: 'map-chart-years', diary: 'years', path: '/patterns', steps: showChart },
  { name: 'map-choice', diary: 'sample', path: '/patterns', steps: tapSharedSpot },
  {
    name: 'map-guide',
    diary: 'sample',
    path: '/patterns',
    steps: ({ tap, t }) => tap(t('map.guide.title')),
  },
  { name: 'map-first', diary: 'first', path: '/patterns' },
  { name: 'map-empty', diary: 'empty', path: '/patterns' },
];
