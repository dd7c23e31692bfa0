import type { Scene } from '../Scene';

export const outsideScenes: Scene[] = [
  { name: 'outside-guide', diary: 'sample', path: '/shortcuts' },
  {
    name: 'outside-guide-android-end',
    diary: 'empty',
    path: '/shortcuts?system=android',
    steps: ({ page, t }) =>
      page.getByText(t('outside.android.camera.note')).scrollIntoViewIfNeeded(),
  },
  { name: 'outside-bad-entry', diary: 'first', path: '/?inbox=damaged' },
];
