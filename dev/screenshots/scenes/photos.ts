import type { Scene } from '../Scene';

export const photosScenes: Scene[] = [];
