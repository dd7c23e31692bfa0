import type { Launch } from '../launch';

export function registerWidgetTaps(launch: Launch): void {}
