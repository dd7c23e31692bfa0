import type { Scene, Stage } from '../Scene';

const openReading = ({ tap, t }: Stage): Promise<void> => tap(t('shell.patterns.reading'));

async function runOnPhone(stage: Stage): Promise<void> {
  await openReading(stage);
  await stage.tap(stage.t('reading.run'));
}

async function chooseSixMonths(stage: Stage): Promise<void> {
  await openReading(stage);
  await stage.tap(stage.t('reading.scope.sixMonths'));
}

async function askForSixMonths(stage: Stage): Promise<void> {
  const { tap, t } = stage;
  await tap(new RegExp(`^${t('remote.sixMonthReading.title')}`));
  await tap(t('shell.tabs.patterns'));
  await chooseSixMonths(stage);
  await tap(t('reading.run'));
}

async function showPayload(stage: Stage): Promise<void> {
  await askForSixMonths(stage);
  await stage.tap(stage.t('reading.consent.show'));
}

async function runInCloud(stage: Stage): Promise<void> {
  await askForSixMonths(stage);
  await stage.tap(stage.t('reading.consent.agree'));
}

async function awaitSixMonths(stage: Stage): Promise<void> {
  await runInCloud(stage);
  await stage.page.getByText(stage.t('reading.source.sixMonths')).waitFor();
}

async function runOffline(stage: Stage): Promise<void> {
  await stage.page.evaluate(`Object.defineProperty(navigator, 'onLine', { value: false })`);
  await runInCloud(stage);
}

export const readingsScenes: Scene[] = [
  { name: 'reading-last30', diary: 'sample', path: '/patterns', steps: runOnPhone },
  { name: 'reading-too-little', diary: 'first', path: '/patterns', steps: runOnPhone },
  { name: 'reading-empty', diary: 'empty', path: '/patterns', steps: openReading },
  { name: 'reading-switched-off', diary: 'first', path: '/patterns', steps: chooseSixMonths },
  { name: 'reading-consent', diary: 'sample', path: '/settings', steps: askForSixMonths },
  { name: 'reading-payload', diary: 'sample', path: '/settings', steps: showPayload },
  { name: 'reading-six-months', diary: 'sample', path: '/settings', steps: awaitSixMonths },
  { name: 'reading-failed', diary: 'first', path: '/settings', steps: runOffline },
];
