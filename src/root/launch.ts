import { Diary } from '@/diary/Diary';
import type { Services } from '@/services/Services';

/** One run of the app. Screens, widget taps and background tasks share its one diary. */
export interface Launch {
  services: Services;
  /** Opens the diary on the first call, and throws for as long as that fails. */
  diary: () => Diary;
}

export function launchWith(services: Services): Launch {
  let diary: Diary | undefined;
  return {
    services,
    diary: () => (diary ??= new Diary(services.database(), services.clock, services.newId)),
  };
}
