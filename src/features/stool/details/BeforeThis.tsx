import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { readFoodsBefore } from '@/diary/movements/readFoodsBefore';
import type { Instant } from '@/domain/time';
import { Card, RowCard } from '@/shared/atoms/Card';
import { Footnote } from '@/shared/atoms/Footnote';
import { Text } from '@/shared/atoms/Text';
import { GroupHeading } from '@/shared/components/page/GroupHeading';
import { useDiaryQuery } from '@/shared/hooks/useDiaryQuery';
import { FoodBeforeRow } from './FoodBeforeRow';

interface BeforeThisProps {
  at: Instant;
}

export function BeforeThis({ at }: BeforeThisProps): ReactElement {
  const { t } = useTranslation();
  const foods = useDiaryQuery(readFoodsBefore, at);

  return (
    <View>
      <GroupHeading title={t('stool.before.title')} summary={t('stool.before.window')} />
      {foods.length === 0 ? (
        <Card>
          <Text tone="muted">{t('stool.before.none')}</Text>
        </Card>
      ) : (
        <>
          <RowCard>
            {foods.map((food) => (
              <FoodBeforeRow key={food.stat.food.id} {...food} />
            ))}
          </RowCard>
          <Footnote>{t('common.timingNotCause')}</Footnote>
        </>
      )}
    </View>
  );
}
