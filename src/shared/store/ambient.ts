import { createContext } from 'react';
import { useStore, type StoreApi } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import type { Diary } from '@/diary/Diary';
import { readSettings } from '@/diary/settings';
import type { Locale } from '@/domain/food';
import { languageFor, type Settings } from '@/domain/settings';
import { livedDay, type Day, type Instant } from '@/domain/time';
import type { Region } from '@/services/Region';
import { useProvided } from '../providers/useProvided';

/** What holds for every screen at once. `AmbientProvider` keeps it fresh. */
export interface Ambient {
  settings: Settings;
  region: Region;
  language: Locale;
  now: Instant;
  today: Day;
}

export const AmbientContext = createContext<StoreApi<Ambient> | undefined>(undefined);

export function readAmbient(diary: Diary, region: Region): Ambient {
  const settings = readSettings(diary);
  const { at, utcOffset } = diary.now();
  return {
    settings,
    region,
    language: languageFor(settings, region.language),
    now: at,
    today: livedDay(at, utcOffset),
  };
}

function useAmbient<T>(select: (ambient: Ambient) => T): T {
  return useStore(useProvided(AmbientContext), useShallow(select));
}

export function useSettings(): Settings {
  return useAmbient((ambient) => ambient.settings);
}

export function useRegion(): Region {
  return useAmbient((ambient) => ambient.region);
}

export function useLanguage(): Locale {
  return useAmbient((ambient) => ambient.language);
}

/** For showing, to the minute. An event handler asks the diary's clock instead. */
export function useNow(): Instant {
  return useAmbient((ambient) => ambient.now);
}

export function useToday(): Day {
  return useAmbient((ambient) => ambient.today);
}
