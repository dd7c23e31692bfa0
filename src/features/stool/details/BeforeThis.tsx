import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { readFoodsBefore } from '@/diary/movements/readFoodsBefore';
import { needsCounts } from '@/domain/map/foodContext';
import type { Instant } from '@/domain/time';
import { Card, RowCard } from '@/shared/atoms/Card';
import { Footnote } from '@/shared/atoms/Footnote';
import { Text } from '@/shared/atoms/Text';
import { FoodStandingRow } from '@/shared/components/map/FoodStandingRow';
import { GroupHeading } from '@/shared/components/page/GroupHeading';
import { useDiaryQuery } from '@/shared/hooks/useDiaryQuery';
import { useOpenFood } from '@/shared/hooks/useOpenFood';
import { useTimeWords } from '@/shared/hooks/useTimeWords';

interface BeforeThisProps {
  at: Instant;
}

export function BeforeThis({ at }: BeforeThisProps): ReactElement {
  const { t } = useTranslation();
  const words = useTimeWords();
  const openFood = useOpenFood();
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
            {foods.map(({ stat, gap }) => (
              <FoodStandingRow
                key={stat.food.id}
                stat={stat}
                aside={t('stool.before.gap', { span: words.span(gap) })}
                hasCounts={needsCounts(stat)}
                onPress={() => openFood(stat.food.id)}
              />
            ))}
          </RowCard>
          <Footnote>{t('common.timingNotCause')}</Footnote>
        </>
      )}
    </View>
  );
}
