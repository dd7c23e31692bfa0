import type { Scene } from '../Scene';

export const settingsScenes: Scene[] = [];
