import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { BRISTOL_TYPES, type BristolType } from '@/domain/bristol';
import { ErrorLine } from '@/shared/atoms/ErrorLine';
import { space } from '@/shared/theme/tokens';
import { TYPE_BUTTON_GAP, TypeButton } from '../components/TypeButton';

interface TypeFieldProps {
  value: BristolType | undefined;
  error: string | undefined;
  onChange: (type: BristolType) => void;
}

export function TypeField({ value, error, onChange }: TypeFieldProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={styles.field}>
      <View role="radiogroup" aria-label={t('stool.field.bristol')} style={styles.types}>
        {BRISTOL_TYPES.map((type) => (
          <TypeButton key={type} type={type} isChosen={type === value} onPress={onChange} />
        ))}
      </View>
      <ErrorLine message={error} />
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: space.sm },
  types: { flexDirection: 'row', gap: TYPE_BUTTON_GAP },
});
