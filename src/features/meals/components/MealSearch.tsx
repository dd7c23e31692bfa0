import { useDeferredValue, useState, type PropsWithChildren, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';
import { TextButton } from '@/shared/atoms/TextButton';
import { SearchField } from '@/shared/components/fields/SearchField';
import { themedStyles } from '@/shared/theme/themed';
import { GUTTER, space } from '@/shared/theme/tokens';
import { FoundList } from './FoundList';

/** The search field. Its results cover the children, which so keep their place for afterwards. */
export function MealSearch({ children }: PropsWithChildren): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  // Undefined until the field is used, and again after Cancel.
  const [query, setQuery] = useState<string>();
  // A typed letter never waits for its results to be drawn.
  const shownQuery = useDeferredValue(query);

  function handleCancel(): void {
    Keyboard.dismiss();
    setQuery(undefined);
  }

  return (
    <View style={styles.fill}>
      <View style={styles.bar}>
        <View style={styles.fill}>
          <SearchField
            label={t('meals.search.label')}
            query={query ?? ''}
            onChange={setQuery}
            onFocus={() => setQuery((typed) => typed ?? '')}
          />
        </View>
        {query !== undefined && (
          <TextButton size="label" label={t('common.cancel')} onPress={handleCancel} />
        )}
      </View>
      <View style={styles.fill}>
        <View aria-hidden={shownQuery !== undefined} collapsable={false} style={styles.fill}>
          {children}
        </View>
        {shownQuery !== undefined && (
          <View style={[StyleSheet.absoluteFill, styles.results]} onTouchStart={Keyboard.dismiss}>
            <FoundList query={shownQuery} onBack={handleCancel} />
          </View>
        )}
      </View>
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  fill: { flex: 1 },
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: GUTTER,
    paddingBottom: space.xs,
  },
  results: { backgroundColor: palette.page },
}));
