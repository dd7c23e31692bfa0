import type { BristolType } from '@/domain/bristol';
import { plusDays } from '@/domain/time';

export const UNLOGGED = null;
export const ONLY_MEALS: BristolType[] = [];

/** Days from 1 March 2026 on, each given by the types of its movements. */
export function habitDaysOf(...days: (BristolType[] | null)[]) {
  return days.map((types, index) => ({
    day: plusDays('2026-03-01', index),
    isLogged: types !== UNLOGGED,
    types: types ?? [],
  }));
}
