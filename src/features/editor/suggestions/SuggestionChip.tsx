import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Suggestion } from '@/domain/foods/suggestions';
import { Chip } from '@/shared/atoms/Chip';

interface SuggestionChipProps {
  suggestion: Suggestion;
  onPress: () => void;
}

export function SuggestionChip({ suggestion, onPress }: SuggestionChipProps): ReactElement {
  const { t } = useTranslation();
  const { name, replaces, corrects: typed } = suggestion;

  if (typed) {
    const label = t('suggestions.correct', { typed, name });
    return <Chip text={`${typed} → ${name}?`} label={label} onPress={onPress} />;
  }
  const label = t(replaces ? 'suggestions.complete' : 'suggestions.add', { name });
  return <Chip icon={replaces ? 'arrow-up' : 'add'} text={name} label={label} onPress={onPress} />;
}
