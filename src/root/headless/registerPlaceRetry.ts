import type { Launch } from '../launch';

export function registerPlaceRetry(launch: Launch): void {}
