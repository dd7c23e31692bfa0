import type { Scene } from '../Scene';

export const mapScenes: Scene[] = [];
