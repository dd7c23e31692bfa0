import type { Locale } from '@/domain/food';
import type { Scene, Stage } from '../Scene';

type Steps = (stage: Stage) => Promise<void>;

const LATTE = { en: 'latte', ko: '라떼' };

function search(query: Record<Locale, string>): Steps {
  return ({ page, t, language }) =>
    page.getByLabel(t('meals.search.label')).pressSequentially(query[language]);
}

function write(text: Record<Locale, string>): Steps {
  return ({ page, t, language }) => page.getByLabel(t('editor.text')).fill(text[language]);
}

async function openLatte(stage: Stage): Promise<void> {
  await search(LATTE)(stage);
  await stage.tap(new RegExp(`^${LATTE[stage.language]}, `));
}

async function openLatestMeal(stage: Stage): Promise<void> {
  await openLatte(stage);
  await stage.tap(/\d:\d\d/);
}

async function openOptions(stage: Stage): Promise<void> {
  await openLatte(stage);
  await stage.tap(stage.t('foods.menu.open'));
}

function choose(option: 'rename' | 'merge'): Steps {
  return async (stage) => {
    await openOptions(stage);
    await stage.tap(new RegExp(`^${stage.t(`foods.menu.${option}`)}`));
  };
}

async function renameAndReopen(stage: Stage): Promise<void> {
  const { page, t, tap, language } = stage;
  await choose('rename')(stage);
  await page
    .getByLabel(t('common.foodName.label'))
    .fill({ en: 'oat latte', ko: '오트 라떼' }[language]);
  await tap(t('common.done'));
  await tap(t('foods.menu.open'));
}

export const foodsScenes: Scene[] = [
  { name: 'foods-chips', diary: 'sample', path: '/' },
  { name: 'foods-search', diary: 'sample', path: '/', steps: search({ en: 'ch', ko: 'ㄱㅊ' }) },
  {
    name: 'foods-search-nothing',
    diary: 'first',
    path: '/',
    steps: search({ en: 'durian', ko: '두리안' }),
  },
  { name: 'foods-detail', diary: 'sample', path: '/', steps: openLatte },
  { name: 'foods-missing', diary: 'empty', path: '/food/gone' },
  { name: 'foods-options', diary: 'sample', path: '/', steps: renameAndReopen },
  { name: 'foods-merge', diary: 'sample', path: '/', steps: choose('merge') },
  { name: 'foods-editor-blank', diary: 'sample', path: '/meal/new' },
  {
    name: 'foods-editor-completions',
    diary: 'sample',
    path: '/meal/new',
    steps: write({ en: 'Toast with b', ko: '밥이랑 ㄱ' }),
  },
  {
    name: 'foods-editor-correction',
    diary: 'sample',
    path: '/meal/new',
    steps: write({ en: 'Toast and a bannana', ko: '밥이랑 삼겹쌀' }),
  },
  { name: 'foods-log-again', diary: 'sample', path: '/', steps: openLatestMeal },
  { name: 'foods-all', diary: 'sample', path: '/foods' },
  { name: 'foods-all-empty', diary: 'empty', path: '/foods' },
];
