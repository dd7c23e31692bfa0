import Constants from 'expo-constants';
import { randomUUID } from 'expo-crypto';
import type { Services } from '@/services/Services';
import { phoneFileExchange } from './files/phoneFileExchange';
import { phoneHealthStore } from './health/phoneHealthStore';
import { phoneInbox } from './outside/phoneInbox';
import { phoneWidgets } from './outside/phoneWidgets';
import { phoneDatabase } from './phoneDatabase';
import { phoneFeedback } from './phoneFeedback';
import { phoneRegion } from './phoneRegion';
import { phonePhotoLabeller } from './photos/phonePhotoLabeller';
import { phonePhotoPicker } from './photos/phonePhotoPicker';
import { phonePhotoStore } from './photos/phonePhotoStore';
import { PhoneWallTimePicker } from './picker/PhoneWallTimePicker';
import { phonePlaceRetry } from './places/phonePlaceRetry';
import { remoteServices } from './remote/remoteServices';
import { phonePrinter } from './report/phonePrinter';
import { systemClock } from './systemClock';

export function phoneServices(): Services {
  const serverUrl = process.env.EXPO_PUBLIC_SERVER_URL;

  return {
    version: Constants.expoConfig?.version ?? '',
    database: phoneDatabase('diary.db'),
    clock: systemClock,
    newId: randomUUID,
    region: phoneRegion,
    feedback: phoneFeedback,
    WallTimePicker: PhoneWallTimePicker,
    photos: phonePhotoStore('photos'),
    photoPicker: phonePhotoPicker(),
    photoLabeller: phonePhotoLabeller(),
    printer: phonePrinter(),
    files: phoneFileExchange(),
    inbox: phoneInbox(),
    widgets: phoneWidgets(),
    health: phoneHealthStore(),
    placeRetry: phonePlaceRetry(),
    remote: serverUrl ? remoteServices(serverUrl) : undefined,
  };
}
