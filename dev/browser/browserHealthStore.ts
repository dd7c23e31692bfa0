import type { HealthStore } from '@/services/HealthStore';

export function browserHealthStore(): HealthStore {
  return {};
}
