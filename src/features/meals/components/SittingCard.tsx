import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Sitting } from '@/domain/sitting';
import { RowCard } from '@/shared/atoms/Card';
import { MealRow } from '@/shared/components/entries/MealRow';
import { GroupHeading } from '@/shared/components/page/GroupHeading';
import { useFollowerWords } from '@/shared/hooks/useFollowerWords';

interface SittingCardProps {
  sitting: Sitting;
}

export function SittingCard({ sitting }: SittingCardProps): ReactElement {
  const { t } = useTranslation();
  const followed = useFollowerWords(sitting.lead);

  return (
    <View>
      <GroupHeading title={t(`entry.slot.${sitting.slot}`)} summary={followed} />
      <RowCard>
        {sitting.meals.map((meal) => (
          <MealRow key={meal.id} meal={meal} />
        ))}
      </RowCard>
    </View>
  );
}
