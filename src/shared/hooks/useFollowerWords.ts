import { useTranslation } from 'react-i18next';
import { isAwaitingFollower, type MealWithFollower } from '@/domain/follower';
import { useNow } from '../store/ambient';
import { useTimeWords } from './useTimeWords';

/** What followed a meal: "Type 6 · 3 h later", "Nothing yet" or "None within 48 h". */
export function useFollowerWords({ eatenAt, follower }: MealWithFollower): string {
  const { t } = useTranslation();
  const words = useTimeWords();
  const now = useNow();

  if (follower)
    return t('entry.followedBy', {
      type: follower.bristol,
      span: words.span(follower.at - eatenAt),
    });
  return isAwaitingFollower(eatenAt, now) ? t('entry.nothingYet') : t('entry.noFollower');
}
