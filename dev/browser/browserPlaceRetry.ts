import type { PlaceRetry } from '@/services/PlaceRetry';

export function browserPlaceRetry(): PlaceRetry {
  return {};
}
