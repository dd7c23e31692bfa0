import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { withFoodRenamed } from '@/domain/draft/draftFoods';
import { spellingOffer } from '@/domain/parser/spellingOffer';
import { Chip } from '@/shared/atoms/Chip';
import type { MealForm } from '../hooks/useMealForm';

interface SpellingOffersProps {
  form: MealForm;
}

/** A near miss is only ever offered: beet is not beef. */
export function SpellingOffers({ form }: SpellingOffersProps): ReactNode {
  const { t } = useTranslation();

  return form.draft.foods.map(({ name: typed }) => {
    const offered = spellingOffer(typed, form.knownFoods);
    if (offered === undefined) return null;
    return (
      <Chip
        key={typed}
        icon="sparkles-outline"
        text={t('editor.foods.didYouMean', { typed, offered })}
        label={t('editor.foods.didYouMeanLabel', { typed, offered })}
        onPress={() => form.edit((draft) => withFoodRenamed(draft, typed, offered))}
      />
    );
  });
}
