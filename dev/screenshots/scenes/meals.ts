import type { Scene, Stage } from '../Scene';

const SENTENCES = {
  en: 'Two eggs on toast, no butter, and a large oat latte',
  ko: '김밥이랑 라면 먹고 아아 한 잔, 단무지는 빼고',
};

async function typeAMeal({ page, t, language }: Stage): Promise<void> {
  await page.getByLabel(t('editor.text')).fill(SENTENCES[language]);
}

export const mealsScenes: Scene[] = [
  { name: 'meals', diary: 'sample', path: '/' },
  { name: 'meals-empty', diary: 'empty', path: '/' },
  { name: 'editor', diary: 'sample', path: '/meal/new', steps: typeAMeal },
  {
    name: 'editor-blank-error',
    diary: 'empty',
    path: '/meal/new',
    steps: ({ tap, t }) => tap(t('common.save')),
  },
  { name: 'editor-earlier-day', diary: 'sample', path: '/meal/new?day=2027-01-18' },
  { name: 'editor-saved-meal', diary: 'sample', path: '/', steps: ({ tap }) => tap(/\d:\d\d/) },
  {
    name: 'editor-add-food',
    diary: 'empty',
    path: '/meal/new',
    steps: ({ tap, t }) => tap(t('editor.foods.addLabel')),
  },
  { name: 'bad-link', diary: 'empty', path: '/nowhere' },
];
