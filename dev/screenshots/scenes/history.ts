import type { DevDiary } from '../../sample/devDiaries';
import type { Scene, Stage } from '../Scene';

type Step = (stage: Stage) => Promise<void>;

const previousMonth: Step = ({ tap, t }) => tap(t('calendar.previousMonth'));
const wholeDiary: Step = ({ tap, t }) => tap(t('habit.range.all'));
const ring: Step = ({ tap, t }) => tap(t('habit.view.ring'));

async function slideRight({ page: { mouse } }: Stage): Promise<void> {
  await mouse.move(120, 360);
  await mouse.down();
  await mouse.move(313, 360, { steps: 6 });
  await mouse.up();
}

/** The scenes are set in January, so the month before is in last year. */
async function lastYear(stage: Stage): Promise<void> {
  await previousMonth(stage);
  await stage.tap(new RegExp(stage.t('calendar.year.open')));
}

function lastDays(days: number): Step {
  return ({ tap, t }) => tap(t('habit.range.days', { days }));
}

function habitScene(name: string, diary: DevDiary, ...steps: Step[]): Scene {
  return {
    name,
    diary,
    path: '/patterns',
    async steps(stage) {
      await stage.tap(stage.t('shell.patterns.habit'));
      for (const step of steps) await step(stage);
    },
  };
}

export const historyScenes: Scene[] = [
  { name: 'calendar-month', diary: 'sample', path: '/calendar' },
  { name: 'calendar-earlier', diary: 'sample', path: '/calendar', steps: previousMonth },
  { name: 'calendar-year', diary: 'years', path: '/calendar', steps: lastYear },
  { name: 'calendar-first', diary: 'first', path: '/calendar' },
  { name: 'calendar-empty', diary: 'empty', path: '/calendar' },
  habitScene('habit-line', 'sample'),
  habitScene('habit-day', 'sample', lastDays(30), slideRight),
  habitScene('habit-months', 'years', lastDays(180)),
  habitScene('habit-years', 'years', wholeDiary),
  habitScene('habit-ring', 'sample', ring),
  habitScene('habit-first-line', 'first'),
  habitScene('habit-first-ring', 'first', wholeDiary, ring),
  habitScene('habit-empty', 'empty'),
];
