import type { Widgets } from '@/services/Widgets';

/** A browser has no Home screen. `?system=android` gives Android's guide in place of the iPhone's. */
export function browserWidgets(): Widgets {
  const isAndroid = new URLSearchParams(location.search).get('system') === 'android';
  return { system: isAndroid ? 'android' : 'ios', show: () => {}, clear: () => {} };
}
