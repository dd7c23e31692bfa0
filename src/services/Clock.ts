import type { Zone } from '@/domain/moment';
import type { Instant } from '@/domain/time';

export interface Clock {
  now: () => Instant;
  /** The phone's time zone. */
  zone: Zone;
}
