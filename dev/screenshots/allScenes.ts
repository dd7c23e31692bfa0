import type { Scene } from './Scene';
import { backupScenes } from './scenes/backup';
import { foodsScenes } from './scenes/foods';
import { healthScenes } from './scenes/health';
import { historyScenes } from './scenes/history';
import { mapScenes } from './scenes/map';
import { mealsScenes } from './scenes/meals';
import { outsideScenes } from './scenes/outside';
import { photosScenes } from './scenes/photos';
import { readingsScenes } from './scenes/readings';
import { reportScenes } from './scenes/report';
import { settingsScenes } from './scenes/settings';
import { stoolScenes } from './scenes/stool';

export const ALL_SCENES: Scene[] = [
  ...mealsScenes,
  ...stoolScenes,
  ...foodsScenes,
  ...mapScenes,
  ...historyScenes,
  ...photosScenes,
  ...reportScenes,
  ...backupScenes,
  ...readingsScenes,
  ...outsideScenes,
  ...healthScenes,
  ...settingsScenes,
];
