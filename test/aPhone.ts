import type { Region } from '@/services/Region';
import { aDiary } from './aDiary';
import { fakeFileExchange } from './fakes/fakeFileExchange';
import { fakeHealthStore } from './fakes/fakeHealthStore';
import { fakeInbox } from './fakes/fakeInbox';
import { fakePhotoLabeller } from './fakes/fakePhotoLabeller';
import { fakePhotoPicker } from './fakes/fakePhotoPicker';
import { fakePhotoStore } from './fakes/fakePhotoStore';
import { fakePlaceRetry } from './fakes/fakePlaceRetry';
import { fakePrinter } from './fakes/fakePrinter';
import { fakeRemote } from './fakes/fakeRemote';
import { FakeWallTimePicker } from './fakes/FakeWallTimePicker';
import { fakeWidgets } from './fakes/fakeWidgets';

const BRITAIN: Region = {
  language: 'en',
  country: 'GB',
  uses24Hours: true,
  firstWeekday: 1,
  usesPounds: false,
};

interface PhoneOptions {
  now?: string;
  zone?: string;
  region?: Partial<Region>;
}

/** A fresh install: a real diary, with fakes for the device. Its user says yes to a confirm. */
export async function aPhone({ region, ...time }: PhoneOptions = {}) {
  const { diary, database, clock } = await aDiary(time);
  const services = {
    version: '1.0.0',
    database: () => database,
    clock,
    newId: diary.newId,
    region: () => ({ ...BRITAIN, ...region }),
    feedback: {
      confirm: jest.fn().mockResolvedValue(true),
      tick: jest.fn(),
      announce: jest.fn(),
      openSystemSettings: jest.fn(),
    },
    WallTimePicker: FakeWallTimePicker,
    photos: fakePhotoStore(),
    photoPicker: fakePhotoPicker(),
    photoLabeller: fakePhotoLabeller(),
    printer: fakePrinter(),
    files: fakeFileExchange(),
    inbox: fakeInbox(),
    widgets: fakeWidgets(),
    health: fakeHealthStore(),
    placeRetry: fakePlaceRetry(),
    remote: fakeRemote(),
  };
  return { diary, database, clock, services };
}

export type Phone = Awaited<ReturnType<typeof aPhone>>;
