import type { Widgets } from '@/services/Widgets';

export function phoneWidgets(): Widgets {
  return { clear: () => {} };
}
