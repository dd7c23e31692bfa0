import { useTranslation } from 'react-i18next';
import type { MealWithFollower } from '@/domain/follower';
import { followerWords } from '@/i18n/followerWords';
import { useNow } from '../store/ambient';
import { useTimeWords } from './useTimeWords';

export function useFollowerWords(meal: MealWithFollower): string {
  const { t } = useTranslation();
  return followerWords(t, useTimeWords(), meal, useNow());
}
