import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { BRISTOL_TYPES } from '@/domain/bristol';
import { Text } from '../../atoms/Text';
import { TYPE_COLOURS } from '../../theme/typeColours';

/** The fixed 1–7 scale that every `TypeDots` lines up with. */
export function TypeAxis(): ReactElement {
  return (
    <View aria-hidden style={styles.axis}>
      {BRISTOL_TYPES.map((type) => (
        <View key={type} style={[styles.step, { borderColor: TYPE_COLOURS[type].fill }]}>
          <Text size="small" tone="muted" isStrong isTight>
            {type}
          </Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  axis: { flexDirection: 'row' },
  step: {
    flex: 1,
    alignItems: 'center',
    marginHorizontal: 1,
    paddingBottom: 2,
    borderBottomWidth: 4,
  },
});
