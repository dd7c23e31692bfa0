import type { PlaceRetry } from '@/services/PlaceRetry';

export function fakePlaceRetry(): PlaceRetry {
  return {};
}
