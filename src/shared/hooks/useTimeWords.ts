import { timeWords, type TimeWords } from '@/i18n/timeWords';
import { useLanguage, useRegion, useToday } from '../store/ambient';

export function useTimeWords(): TimeWords {
  return timeWords(useLanguage(), useRegion().uses24Hours, useToday());
}
