import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { MealWithFollower } from '@/domain/follower';
import { momentOf } from '@/domain/meal';
import { useTimeWords } from '../../hooks/useTimeWords';
import { MealRow } from './MealRow';

interface DatedMealRowProps {
  meal: MealWithFollower;
}

/** A meal in a list with no day or slot headings, so it gives its own date and what followed. */
export function DatedMealRow({ meal }: DatedMealRowProps): ReactElement {
  const { t } = useTranslation();
  const words = useTimeWords();
  const { follower, eatenAt } = meal;
  const delay = follower ? t('foods.later', { span: words.span(follower.at - eatenAt) }) : '';

  return <MealRow meal={meal} detail={words.dayAndTime(momentOf(meal))} value={delay} />;
}
