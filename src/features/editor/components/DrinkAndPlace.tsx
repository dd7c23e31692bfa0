import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { RowCard } from '@/shared/atoms/Card';
import { TextField } from '@/shared/atoms/TextField';
import { GroupHeading } from '@/shared/components/page/GroupHeading';
import { SwitchRow } from '@/shared/components/rows/SwitchRow';
import { space } from '@/shared/theme/tokens';
import type { MealForm } from '../hooks/useMealForm';

interface DrinkAndPlaceProps {
  form: MealForm;
}

export function DrinkAndPlace({ form }: DrinkAndPlaceProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={styles.fields}>
      <RowCard>
        <SwitchRow
          icon="cafe-outline"
          title={t('editor.drink')}
          isOn={form.settled.isDrink}
          onChange={(isDrink) => form.set({ isDrink })}
        />
      </RowCard>
      <GroupHeading title={t('editor.place')} />
      <TextField
        label={t('editor.place')}
        placeholder={t('editor.placeHint')}
        value={form.draft.placeName}
        error={form.errors.placeName?.message}
        onChangeText={(placeName) => form.set({ placeName })}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  fields: { paddingTop: space.lg },
});
