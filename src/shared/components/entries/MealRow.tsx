import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { MealWithFollower } from '@/domain/follower';
import { momentOf } from '@/domain/meal';
import { Touchable } from '../../atoms/Touchable';
import { useFollowerWords } from '../../hooks/useFollowerWords';
import { useTimeWords } from '../../hooks/useTimeWords';
import { RowLayout } from '../rows/RowLayout';
import { spokenRow } from '../rows/spokenRow';
import { MealRing } from './MealRing';

interface MealRowProps {
  meal: MealWithFollower;
  /** In place of the meal's foods. */
  detail?: string;
  /** In place of its time. */
  value?: string;
}

/** A meal in any list. A tap opens its editor. */
export function MealRow({ meal, detail, value }: MealRowProps): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  const time = useTimeWords().time(momentOf(meal));
  const followed = useFollowerWords(meal);
  const foods = meal.foods.map((food) => food.name);
  const title = meal.text.trim() || foods.join(', ') || t('entry.toDescribe');
  const place = meal.placeName === null ? [] : [t('entry.atPlace', { place: meal.placeName })];
  // Such a meal says nothing on the map, which its owner would otherwise never learn.
  const lacksFoods = foods.length === 0 && meal.status === 'complete';
  const about = detail ?? (lacksFoods ? t('meals.noFoods') : foods);
  const secondLine = [about, place].flat().join(' · ');

  return (
    <Touchable
      label={spokenRow(title, detail ?? time, ...place, followed)}
      onPress={() => router.navigate({ pathname: '/meal/[id]', params: { id: meal.id } })}
    >
      <RowLayout
        lead={<MealRing meal={meal} />}
        title={title}
        detail={secondLine}
        value={value ?? time}
        maxLines={2}
      />
    </Touchable>
  );
}
