import type { HealthDay } from '@/domain/health';
import type { Zone } from '@/domain/moment';
import type { Period } from '@/domain/time';

/** The phone's health store. The app only ever reads it. */
export interface HealthStore {
  kind: 'appleHealth' | 'healthConnect';
  /** Shows the phone's own question, if it has not been answered. False when there is no store. */
  askForAccess: () => Promise<boolean>;
  /**
   * The days that have any data, oldest first. It never asks. A refused metric comes back as no
   * data, since iOS does not let an app tell the two apart.
   */
  readDays: (period: Period, zone: Zone) => Promise<HealthDay[]>;
  openSettings: () => void;
}
