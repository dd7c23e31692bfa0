import type { Scene } from '../Scene';

export const reportScenes: Scene[] = [];
