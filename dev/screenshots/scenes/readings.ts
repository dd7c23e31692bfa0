import type { Scene } from '../Scene';

export const readingsScenes: Scene[] = [];
