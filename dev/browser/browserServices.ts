import { systemClock } from '@/adapters/systemClock';
import type { Database } from '@/services/Database';
import type { Services } from '@/services/Services';
import { version } from '../../package.json';
import { standInRemote } from '../standIns/standInRemote';
import { browserFileExchange } from './browserFileExchange';
import { browserHealthStore } from './browserHealthStore';
import { browserInbox } from './browserInbox';
import { browserPhotoLabeller } from './browserPhotoLabeller';
import { browserPhotoPicker } from './browserPhotoPicker';
import { browserPhotoStore } from './browserPhotoStore';
import { browserPlaceRetry } from './browserPlaceRetry';
import { browserPrinter } from './browserPrinter';
import { browserRegion } from './browserRegion';
import { BrowserWallTimePicker } from './BrowserWallTimePicker';
import { browserWidgets } from './browserWidgets';

export async function browserServices(database: Database): Promise<Services> {
  return {
    version,
    database: () => database,
    clock: systemClock,
    newId: () => crypto.randomUUID(),
    region: browserRegion,
    feedback: {
      confirm: async ({ title, message }) => window.confirm(`${title}\n${message}`),
      // A browser has no haptics or system settings, and its screen readers speak alerts unasked.
      tick: () => {},
      announce: () => {},
      openSystemSettings: () => {},
    },
    WallTimePicker: BrowserWallTimePicker,
    photos: await browserPhotoStore(),
    photoPicker: browserPhotoPicker(),
    photoLabeller: browserPhotoLabeller(),
    printer: browserPrinter(),
    files: browserFileExchange(),
    inbox: browserInbox(),
    widgets: browserWidgets(),
    health: browserHealthStore(),
    placeRetry: browserPlaceRetry(),
    remote: standInRemote(),
  };
}
