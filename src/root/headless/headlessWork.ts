import type { Launch } from '../launch';
import { registerPlaceRetry } from './registerPlaceRetry';
import { registerWidgetTaps } from './registerWidgetTaps';

/** The phone can start the app for these with no screen, so an entry point registers them first. */
export function registerHeadlessWork(launch: Launch): void {
  registerPlaceRetry(launch);
  registerWidgetTaps(launch);
}
