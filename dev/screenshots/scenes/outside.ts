import type { Scene } from '../Scene';

export const outsideScenes: Scene[] = [];
