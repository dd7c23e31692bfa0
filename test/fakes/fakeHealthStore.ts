import type { HealthStore } from '@/services/HealthStore';

export function fakeHealthStore(): HealthStore {
  return {};
}
