import { useStore } from 'zustand';
import type { HabitRange } from '@/domain/habit/habitRange';
import { useDiary } from '@/shared/providers/DiaryContext';
import { storePerDiary } from '@/shared/store/storePerDiary';

interface PatternChoices {
  mapView: 'list' | 'chart';
  mapOrder: 'loose' | 'hard';
  habitRange: HabitRange;
  habitView: 'line' | 'ring';
}

const choicesOf = storePerDiary<PatternChoices>({
  mapView: 'list',
  mapOrder: 'loose',
  habitRange: 'twoWeeks',
  habitView: 'line',
});

/** A segment that is out of view is unmounted, so what was chosen in it is kept here. */
export function usePatternChoices(): [PatternChoices, (change: Partial<PatternChoices>) => void] {
  const store = choicesOf(useDiary());
  return [useStore(store), store.setState];
}
