import type { Scene } from '../Scene';

export const settingsScenes: Scene[] = [
  { name: 'settings', diary: 'sample', path: '/settings' },
  {
    name: 'settings-end',
    diary: 'empty',
    path: '/settings',
    steps: ({ page, t }) => page.getByText(t('settings.disclaimer')).scrollIntoViewIfNeeded(),
  },
  { name: 'settings-privacy', diary: 'empty', path: '/privacy' },
  { name: 'settings-licences', diary: 'empty', path: '/licences' },
];
