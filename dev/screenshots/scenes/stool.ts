import type { Scene } from '../Scene';

export const stoolScenes: Scene[] = [];
