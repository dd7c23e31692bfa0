import type { PlaceRetry } from '@/services/PlaceRetry';

export function phonePlaceRetry(): PlaceRetry {
  return {};
}
