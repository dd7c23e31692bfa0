import { getCalendars, getLocales } from 'expo-localization';
import { phoneRegion } from './phoneRegion';

jest.mock('expo-localization', () => ({ getLocales: jest.fn(), getCalendars: jest.fn() }));

function regionOf({ languages = ['en'], measurementSystem = 'metric', ...calendar }) {
  getLocales.mockReturnValue(
    languages.map((languageCode) => ({ languageCode, regionCode: 'CA', measurementSystem })),
  );
  getCalendars.mockReturnValue([{ uses24hourClock: null, firstWeekday: null, ...calendar }]);
  return phoneRegion();
}

it('takes the first of the phone’s languages that the app has', () => {
  expect(regionOf({ languages: ['fr', 'ko', 'en'] }).language).toBe('ko');
});

it('speaks English on a phone with neither language', () => {
  expect(regionOf({ languages: ['fr'] }).language).toBe('en');
});

it.each([
  ['Sunday', 1, 0],
  ['Monday', 2, 1],
  ['Saturday', 7, 6],
])('starts the week on %s where the phone does', (_name, firstWeekday, ours) => {
  expect(regionOf({ firstWeekday }).firstWeekday).toBe(ours);
});

it('follows a 12-hour clock', () => {
  expect(regionOf({ uses24hourClock: false }).uses24Hours).toBe(false);
});

it.each([
  ['us', true],
  ['uk', false],
  ['metric', false],
])('with %s measures, weighs in pounds: %s', (measurementSystem, usesPounds) => {
  expect(regionOf({ measurementSystem }).usesPounds).toBe(usesPounds);
});
