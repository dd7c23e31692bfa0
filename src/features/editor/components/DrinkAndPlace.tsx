import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { isSamePosition, withoutPosition } from '@/domain/draft/draftPhotos';
import type { Meal } from '@/domain/meal';
import { RowCard } from '@/shared/atoms/Card';
import { Footnote } from '@/shared/atoms/Footnote';
import { TextField } from '@/shared/atoms/TextField';
import { GroupHeading } from '@/shared/components/page/GroupHeading';
import { SwitchRow } from '@/shared/components/rows/SwitchRow';
import { useSettings } from '@/shared/store/ambient';
import { space } from '@/shared/theme/tokens';
import type { MealForm } from '../hooks/useMealForm';

interface DrinkAndPlaceProps {
  form: MealForm;
  saved: Meal | undefined;
}

export function DrinkAndPlace({ form, saved }: DrinkAndPlaceProps): ReactElement {
  const { t } = useTranslation();
  const { placeLookup } = useSettings();
  const { lat, placeName } = form.settled;
  const hasPosition = lat !== null;
  const forget = { label: t('editor.position.forget'), onPress: () => form.edit(withoutPosition) };

  function positionNote(): string {
    if (placeName !== null) return t('editor.position.credit');
    const willLookUp = placeLookup && !isSamePosition(form.draft, saved);
    return willLookUp ? t('editor.position.toLookUp') : t('editor.position.unnamed');
  }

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
      <GroupHeading title={t('editor.place')} action={hasPosition ? forget : undefined} />
      <TextField
        label={t('editor.place')}
        placeholder={t('editor.placeHint')}
        value={form.draft.placeName}
        error={form.errors.placeName?.message}
        onChangeText={(typed) => form.set({ placeName: typed })}
      />
      {hasPosition && <Footnote>{positionNote()}</Footnote>}
    </View>
  );
}

const styles = StyleSheet.create({
  fields: { paddingTop: space.lg },
});
