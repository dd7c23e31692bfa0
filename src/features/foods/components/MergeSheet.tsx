import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { readListedFoods } from '@/diary/foods/loggedFoods';
import type { Food } from '@/domain/food';
import { RowCard } from '@/shared/atoms/Card';
import { SearchField } from '@/shared/components/fields/SearchField';
import { BlankSlate } from '@/shared/components/page/BlankSlate';
import { MenuRow } from '@/shared/components/rows/MenuRow';
import { Sheet } from '@/shared/components/sheet/Sheet';
import { useDiaryQuery } from '@/shared/hooks/useDiaryQuery';
import { space } from '@/shared/theme/tokens';
import { mergeCandidates } from '../mergeCandidates';

interface MergeSheetProps {
  food: Food;
  onChoose: (other: Food) => void;
  onClose: () => void;
}

export function MergeSheet({ food, onChoose, onClose }: MergeSheetProps): ReactElement {
  const { t } = useTranslation();
  const { height } = useWindowDimensions();
  const [query, setQuery] = useState('');
  const all = useDiaryQuery(readListedFoods);
  const candidates = mergeCandidates(food, all, query);
  const nothing =
    all.length > 1
      ? { title: t('foods.noMatch.title', { query: query.trim() }), hint: t('foods.noMatch.hint') }
      : { title: t('foods.merge.noOther') };

  return (
    <Sheet
      title={t('foods.merge.title', { name: food.name })}
      subtitle={t('foods.merge.subtitle')}
      onClose={onClose}
    >
      {/* The sheet stays at its full height, or the field would move with every letter. */}
      <View style={[styles.content, { minHeight: height }]}>
        <SearchField label={t('foods.search')} query={query} onChange={setQuery} />
        {candidates.length === 0 ? (
          <BlankSlate icon="search-outline" {...nothing} />
        ) : (
          <RowCard>
            {candidates.map(({ food: other }) => (
              <MenuRow
                key={other.id}
                title={other.name}
                value={t('foods.mealCount', { count: other.mealCount })}
                onPress={() => onChoose(other)}
              />
            ))}
          </RowCard>
        )}
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  content: { gap: space.md },
});
