import type { Scene } from '../Scene';

export const historyScenes: Scene[] = [];
