import type { Scene } from '../Scene';

export const foodsScenes: Scene[] = [];
