import type { Scene } from '../Scene';

export const healthScenes: Scene[] = [];
