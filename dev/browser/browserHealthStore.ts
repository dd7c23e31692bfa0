import type { HealthStore } from '@/services/HealthStore';
import { sampleHealth } from '../sample/sampleHealth';

/**
 * Sample days, once the switch in Settings is on. With `?health=refused` it gives none until its
 * system settings are opened, and with `?health=missing` the phone has no store.
 */
export function browserHealthStore(): HealthStore {
  const asked = new URLSearchParams(location.search).get('health');
  let isRefused = asked === 'refused';

  return {
    kind: 'appleHealth',
    askForAccess: async () => asked !== 'missing',
    readDays: async (period) => (isRefused ? [] : sampleHealth(period)),
    openSettings: () => void (isRefused = false),
  };
}
