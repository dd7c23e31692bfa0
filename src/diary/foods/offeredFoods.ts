import { frequentFoods } from '@/domain/foods/frequentFoods';
import { foodsBegunIn } from '@/domain/foods/likelyFoods';
import type { RankedFood } from '@/domain/foods/ranking';
import { suggestionsFor, type Suggestion, type Writing } from '@/domain/foods/suggestions';
import type { Diary } from '../Diary';
import { readEatingWith } from './earlierFoods';
import { readKnownFoods } from './knownFoods';
import { readRecentEating } from './recentEating';

export function readFrequentFoods(diary: Diary): RankedFood[] {
  return frequentFoods(readRecentEating(diary));
}

export function readSuggestions(diary: Diary, writing: Writing): Suggestion[] {
  const known = readKnownFoods(diary);
  // Only a typed word can bring back a food from before the recent days.
  const begun = foodsBegunIn(writing.text.slice(0, writing.cursor ?? 0), known);
  return suggestionsFor(writing, readEatingWith(diary, begun), known);
}
