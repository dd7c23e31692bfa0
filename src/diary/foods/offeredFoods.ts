import { frequentFoods } from '@/domain/foods/frequentFoods';
import type { RankedFood } from '@/domain/foods/ranking';
import { suggestionsFor, type Suggestion, type Writing } from '@/domain/foods/suggestions';
import type { Diary } from '../Diary';
import { readLoggedFoods } from './loggedFoods';
import { readRecentEating } from './recentEating';

export function readFrequentFoods(diary: Diary): RankedFood[] {
  return frequentFoods(readRecentEating(diary));
}

export function readSuggestions(diary: Diary, writing: Writing): Suggestion[] {
  const recent = readRecentEating(diary);
  // Only a typed word can bring back a food from before the recent days.
  const foods = writing.cursor === undefined ? recent.foods : readLoggedFoods(diary);
  return suggestionsFor(writing, { meals: recent.meals, foods });
}
