import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { TYPED_SYMPTOM_LIMIT } from '@/domain/movement';
import { everySymptomOffered, firstSymptomsOffered, withSymptomToggled } from '@/domain/symptoms';
import { symptomName } from '@/i18n/stoolWords';
import { Chip } from '@/shared/atoms/Chip';
import { ChipCloud } from '@/shared/atoms/ChipGroups';
import { GlyphButton } from '@/shared/atoms/GlyphButton';
import { TextField } from '@/shared/atoms/TextField';
import { GroupHeading } from '@/shared/components/page/GroupHeading';
import { space, TOUCH_SIZE } from '@/shared/theme/tokens';
import type { MovementForm } from './useMovementForm';

interface SymptomFieldProps {
  form: MovementForm;
}

export function SymptomField({ form }: SymptomFieldProps): ReactElement {
  const { t } = useTranslation();
  const { symptoms } = form.draft;
  const [isExpanded, setIsExpanded] = useState(false);
  // These keep their chips when they are switched off, so that a slip can be put right.
  const [openedWith] = useState(symptoms);
  const offer = isExpanded ? everySymptomOffered : firstSymptomsOffered;

  return (
    <View>
      <GroupHeading title={t('stool.field.symptoms')} />
      <ChipCloud>
        {offer(form.recentSymptoms, [...openedWith, ...symptoms]).map((symptom) => (
          <Chip
            key={symptom}
            text={symptomName(t, symptom)}
            isSelected={symptoms.includes(symptom)}
            onPress={() => form.set({ symptoms: withSymptomToggled(symptoms, symptom) })}
          />
        ))}
        {!isExpanded && (
          <Chip
            icon="add"
            text={t('stool.details.moreSymptoms')}
            label={t('stool.details.moreSymptomsLabel')}
            onPress={() => setIsExpanded(true)}
          />
        )}
      </ChipCloud>
      {isExpanded && <TypedSymptom form={form} />}
    </View>
  );
}

function TypedSymptom({ form }: SymptomFieldProps): ReactElement {
  const { t } = useTranslation();
  const typed = form.draft.typedSymptom;
  const isTooLong = typed.length > TYPED_SYMPTOM_LIMIT;

  function handleAdd(): void {
    if (!isTooLong) form.set({ symptoms: form.settled.symptoms, typedSymptom: '' });
  }

  return (
    <View style={styles.typed}>
      <TextField
        enterKeyHint="done"
        label={t('stool.field.typedSymptom')}
        placeholder={t('stool.field.typedSymptom')}
        value={typed}
        error={isTooLong ? t('stool.details.symptomTooLong') : undefined}
        style={styles.input}
        onChangeText={(typedSymptom) => form.set({ typedSymptom })}
        onSubmitEditing={handleAdd}
      />
      <GlyphButton
        icon="add"
        label={t('stool.details.addSymptom')}
        isDisabled={isTooLong || typed.trim() === ''}
        style={styles.add}
        onPress={handleAdd}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  typed: { marginTop: space.sm },
  input: { paddingRight: TOUCH_SIZE },
  add: { position: 'absolute', top: 2, right: 2 },
});
