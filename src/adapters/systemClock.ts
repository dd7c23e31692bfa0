import type { Clock } from '@/services/Clock';

export const systemClock: Clock = {
  now: () => Date.now(),
  zone: (at) => -new Date(at).getTimezoneOffset(),
};
