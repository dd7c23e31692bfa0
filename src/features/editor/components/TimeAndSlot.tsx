import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { photoMomentOf } from '@/domain/draft/mealDraft';
import { SLOTS, type Meal } from '@/domain/meal';
import { Segments } from '@/shared/atoms/Segments';
import { MomentField } from '@/shared/components/fields/MomentField';
import { space } from '@/shared/theme/tokens';
import type { MealForm } from '../hooks/useMealForm';

interface TimeAndSlotProps {
  form: MealForm;
  saved: Meal | undefined;
}

export function TimeAndSlot({ form, saved }: TimeAndSlotProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={styles.fields}>
      <MomentField
        value={photoMomentOf(form.draft) ?? form.draft.moment}
        hasShortcuts={!saved}
        error={form.errors.moment?.message}
        onChange={(moment) => form.set({ moment, isTimeChosen: true })}
      />
      <Segments
        label={t('editor.slot')}
        options={SLOTS}
        value={form.settled.slot}
        nameOf={(slot) => t(`entry.slot.${slot}`)}
        onChange={(slot) => form.set({ slot })}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  fields: { gap: space.md },
});
