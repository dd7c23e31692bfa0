import type { Clock } from './Clock';
import type { Database } from './Database';
import type { Feedback } from './Feedback';
import type { FileExchange } from './FileExchange';
import type { HealthStore } from './HealthStore';
import type { Inbox } from './Inbox';
import type { PhotoLabeller } from './PhotoLabeller';
import type { PhotoPicker } from './PhotoPicker';
import type { PhotoReadService } from './PhotoReadService';
import type { PhotoStore } from './PhotoStore';
import type { PlaceRetry } from './PlaceRetry';
import type { PlaceService } from './PlaceService';
import type { Printer } from './Printer';
import type { ReadingService } from './ReadingService';
import type { Region } from './Region';
import type { WallTimePicker } from './WallTimePicker';
import type { Widgets } from './Widgets';

/** The only three things that can send anything off the phone. */
export interface RemoteServices {
  place: PlaceService;
  reading: ReadingService;
  photoRead: PhotoReadService;
}

/** Everything outside the app's own code. An entry point builds one and hands it in. */
export interface Services {
  version: string;
  /** Gives the same connection every time, and throws when it cannot be opened. */
  database: () => Database;
  clock: Clock;
  newId: () => string;
  region: () => Region;
  feedback: Feedback;
  WallTimePicker: WallTimePicker;
  photos: PhotoStore;
  photoPicker: PhotoPicker;
  photoLabeller: PhotoLabeller;
  printer: Printer;
  files: FileExchange;
  inbox: Inbox;
  widgets: Widgets;
  health: HealthStore;
  placeRetry: PlaceRetry;
  /** Missing in a build that was given no server. */
  remote: RemoteServices | undefined;
}
