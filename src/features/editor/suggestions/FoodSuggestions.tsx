import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { readSuggestions } from '@/diary/foods/offeredFoods';
import type { Suggestion } from '@/domain/foods/suggestions';
import { withSuggestion } from '@/domain/foods/withSuggestion';
import { CHIP_HEIGHT } from '@/shared/atoms/Chip';
import { ChipStrip } from '@/shared/atoms/ChipGroups';
import { Text } from '@/shared/atoms/Text';
import { useDiaryQuery } from '@/shared/hooks/useDiaryQuery';
import { space } from '@/shared/theme/tokens';
import { ChipsHeading } from '../components/ChipsHeading';
import type { MealForm } from '../hooks/useMealForm';
import { SuggestionChip } from './SuggestionChip';
import { useTypingCursor } from './useTypingCursor';

interface FoodSuggestionsProps {
  form: MealForm;
}

/** One line of chips, which keeps its height whatever it holds so that the form stays still. */
export function FoodSuggestions({ form }: FoodSuggestionsProps): ReactElement {
  const { t } = useTranslation();
  const { text, slot, foods, removedFoods } = form.settled;
  const { cursor, expectText } = useTypingCursor(text);
  const suggestions = useDiaryQuery(readSuggestions, { text, slot, foods, removedFoods, cursor });

  function handleChoose(suggestion: Suggestion): void {
    const draft = withSuggestion(form.draft, suggestion, form.knownFoods);
    expectText(draft.text);
    form.set(draft);
  }

  function title(): string {
    const first = suggestions.at(0);
    if (!first) return t('suggestions.title');
    if (first.replaces) return t('suggestions.completions');
    if (first.corrects) return t('suggestions.corrections');
    return foods.length > 0 ? t('suggestions.more') : t(`suggestions.inSlot.${slot}`);
  }

  return (
    <View>
      <ChipsHeading title={title()} />
      {/* New chips get a new strip, which starts at its likeliest end. */}
      <ChipStrip key={suggestions.map(({ name }) => name).join()}>
        {suggestions.map((suggestion) => (
          <SuggestionChip
            key={suggestion.name}
            suggestion={suggestion}
            onPress={() => handleChoose(suggestion)}
          />
        ))}
        {suggestions.length === 0 && (
          <View style={styles.none}>
            <Text tone="muted">
              {form.knownFoods.length === 0 ? t('suggestions.noneYet') : t('suggestions.none')}
            </Text>
          </View>
        )}
      </ChipStrip>
    </View>
  );
}

const styles = StyleSheet.create({
  none: { minHeight: CHIP_HEIGHT, justifyContent: 'center', paddingHorizontal: space.xs },
});
