import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { readLoggedFoods } from '@/diary/foods/loggedFoods';
import { readSuggestions } from '@/diary/foods/offeredFoods';
import type { Suggestion } from '@/domain/foods/suggestions';
import { withSuggestion } from '@/domain/foods/withSuggestion';
import { Chip, CHIP_HEIGHT } from '@/shared/atoms/Chip';
import { ChipStrip } from '@/shared/atoms/ChipGroups';
import { Text } from '@/shared/atoms/Text';
import { GroupHeading } from '@/shared/components/page/GroupHeading';
import { useDiaryQuery } from '@/shared/hooks/useDiaryQuery';
import { useIsShortScreen } from '@/shared/hooks/useIsShortScreen';
import { useDiary } from '@/shared/providers/DiaryContext';
import { space } from '@/shared/theme/tokens';
import type { MealForm } from '../hooks/useMealForm';
import { useTypingCursor } from './useTypingCursor';

interface FoodSuggestionsProps {
  form: MealForm;
}

/** One line of chips, which keeps its height whatever it holds so that the form stays still. */
export function FoodSuggestions({ form }: FoodSuggestionsProps): ReactNode {
  const { t } = useTranslation();
  const diary = useDiary();
  const isShort = useIsShortScreen();
  const { text, slot, foods, removedFoods } = form.settled;
  const { cursor, expectText } = useTypingCursor(text);
  const suggestions = useDiaryQuery(readSuggestions, { text, slot, foods, removedFoods, cursor });

  useEffect(() => {
    // Read ahead while the keyboard rises, so that the first letter does not wait for it.
    readLoggedFoods(diary);
  }, [diary]);

  function handleChoose(suggestion: Suggestion): void {
    const draft = withSuggestion(form.draft, suggestion, form.knownFoods);
    expectText(draft.text);
    form.set(draft);
  }

  function title(): string {
    if (suggestions.at(0)?.replaces) return t('suggestions.completions');
    return foods.length > 0 ? t('suggestions.more') : t(`suggestions.inSlot.${slot}`);
  }

  if (form.knownFoods.length === 0) return null;
  return (
    <View style={isShort && styles.headless}>
      {!isShort && <GroupHeading title={title()} />}
      {/* New chips get a new strip, which starts at its likeliest end. */}
      <ChipStrip key={suggestions.map(({ name }) => name).join()}>
        {suggestions.map((suggestion) => (
          <Chip
            key={suggestion.name}
            icon={suggestion.replaces ? 'arrow-up' : 'add'}
            text={suggestion.name}
            label={t(suggestion.replaces ? 'suggestions.complete' : 'suggestions.add', {
              name: suggestion.name,
            })}
            onPress={() => handleChoose(suggestion)}
          />
        ))}
        {suggestions.length === 0 && (
          <View style={styles.none}>
            <Text tone="muted">{t('suggestions.none')}</Text>
          </View>
        )}
      </ChipStrip>
    </View>
  );
}

const styles = StyleSheet.create({
  headless: { paddingTop: space.sm },
  none: { minHeight: CHIP_HEIGHT, justifyContent: 'center', paddingHorizontal: space.xs },
});
