import type { Scene } from '../Scene';

export const backupScenes: Scene[] = [];
