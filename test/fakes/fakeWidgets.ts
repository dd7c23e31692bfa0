import type { Widgets } from '@/services/Widgets';

export function fakeWidgets(): Widgets {
  return { clear: () => {} };
}
