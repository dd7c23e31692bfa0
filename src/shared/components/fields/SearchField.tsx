import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { FOOD_NAME_LIMIT } from '@/domain/food';
import { GlyphButton } from '../../atoms/GlyphButton';
import { Icon } from '../../atoms/Icon';
import { TextField } from '../../atoms/TextField';
import { TOUCH_SIZE } from '../../theme/tokens';

interface SearchFieldProps {
  label: string;
  query: string;
  onChange: (query: string) => void;
  onFocus?: () => void;
}

export function SearchField({ label, query, onChange, onFocus }: SearchFieldProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={styles.field} onFocus={onFocus}>
      <TextField
        role="searchbox"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        maxLength={FOOD_NAME_LIMIT}
        label={label}
        placeholder={label}
        value={query}
        style={[styles.input, query !== '' && styles.clearable]}
        onChangeText={onChange}
      />
      <View style={styles.lens}>
        <Icon name="search-outline" tone="muted" />
      </View>
      {query !== '' && (
        <GlyphButton
          icon="close-circle"
          tone="muted"
          label={t('foods.clearSearch')}
          style={styles.clear}
          onPress={() => onChange('')}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { justifyContent: 'center' },
  input: { paddingLeft: TOUCH_SIZE },
  clearable: { paddingRight: TOUCH_SIZE },
  lens: { position: 'absolute', width: TOUCH_SIZE, alignItems: 'center', pointerEvents: 'none' },
  clear: { position: 'absolute', right: 0 },
});
