/** The phone's way to run the queued place lookups once it is online, with the app closed. */
export interface PlaceRetry {
  /** Call it as the app starts, before anything is scheduled. */
  define: (work: () => Promise<void>) => void;
  /** Never rejects: where the phone refuses, the next launch does the work. */
  setScheduled: (isScheduled: boolean) => Promise<void>;
}
