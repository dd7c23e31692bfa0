import { DAY } from '@/domain/time';
import { spokenType } from '@/i18n/stoolWords';
import type { Scene, Stage } from '../Scene';

function logType6({ tap, t }: Stage): Promise<void> {
  return tap(spokenType(t, 6));
}

async function openDetails(stage: Stage): Promise<void> {
  await logType6(stage);
  await stage.tap(stage.t('stool.toast.details'));
}

async function fillInDetails(stage: Stage): Promise<void> {
  const { tap, t } = stage;
  await openDetails(stage);
  await tap(t('scale.colour.brown'));
  await tap(t('scale.symptom.urgency'));
}

async function reportBlood(stage: Stage): Promise<void> {
  const { page, tap, t, language } = stage;
  await openDetails(stage);
  await tap(t('stool.details.moreSymptomsLabel'));
  await tap(t('scale.symptom.blood'));
  await page
    .getByLabel(t('stool.field.typedSymptom'))
    .fill({ en: 'Headache', ko: '두통' }[language]);
  await tap(t('stool.details.addSymptom'));
  await scrollToHeading(stage, t('stool.field.symptoms'));
}

async function showBeforeThis(stage: Stage): Promise<void> {
  await stage.tap(new RegExp(`^${spokenType(stage.t, 6)}, `));
  await scrollToHeading(stage, stage.t('stool.before.title'));
}

async function scrollToHeading({ page }: Stage, name: string): Promise<void> {
  const heading = page.getByRole('heading', { name, exact: true });
  // Hovering waits until the sheet has stopped rising.
  await heading.hover();
  await heading.evaluate((element) => element.scrollIntoView());
}

async function saveWithoutAType({ tap, t }: Stage): Promise<void> {
  await tap(t('stool.earlierLabel'));
  await tap(t('common.save'));
}

export const stoolScenes: Scene[] = [
  { name: 'stool-logged', diary: 'sample', path: '/stool', steps: logType6 },
  {
    name: 'stool-days-later',
    diary: 'sample',
    path: '/stool',
    steps: ({ page }) => page.clock.fastForward(3 * DAY),
  },
  { name: 'stool-empty', diary: 'empty', path: '/stool' },
  {
    name: 'stool-guide',
    diary: 'empty',
    path: '/stool',
    steps: ({ tap, t }) => tap(t('stool.guide.title')),
  },
  { name: 'stool-details', diary: 'sample', path: '/stool', steps: fillInDetails },
  { name: 'stool-symptoms', diary: 'first', path: '/stool', steps: reportBlood },
  { name: 'stool-before-this', diary: 'sample', path: '/stool', steps: showBeforeThis },
  { name: 'stool-no-type-error', diary: 'empty', path: '/stool', steps: saveWithoutAType },
  { name: 'stool-link', diary: 'first', path: '/stool?type=3' },
];
