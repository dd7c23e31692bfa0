import type { Widgets } from '@/services/Widgets';

export function browserWidgets(): Widgets {
  return { clear: () => {} };
}
