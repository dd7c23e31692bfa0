import type { TFunction } from 'i18next';
import { isAwaitingFollower, type MealWithFollower } from '@/domain/follower';
import type { Instant } from '@/domain/time';
import type { TimeWords } from './timeWords';

/** What followed a meal: "Type 6 · 3 h later", "Nothing yet" or "None within 48 h". */
export function followerWords(
  t: TFunction,
  { span }: TimeWords,
  { eatenAt, follower }: MealWithFollower,
  now: Instant,
): string {
  if (!follower)
    return t(isAwaitingFollower(eatenAt, now) ? 'entry.nothingYet' : 'entry.noFollower');
  return t('entry.followedBy', { type: follower.bristol, span: span(follower.at - eatenAt) });
}
