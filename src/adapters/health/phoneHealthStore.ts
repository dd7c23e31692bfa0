import type { HealthStore } from '@/services/HealthStore';

export function phoneHealthStore(): HealthStore {
  return {};
}
