import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { BristolType } from '@/domain/bristol';
import { Text } from '../../atoms/Text';
import { radius } from '../../theme/tokens';
import { TYPE_COLOURS } from '../../theme/typeColours';
import { BristolDrawing } from './BristolDrawing';

interface TypeMarkProps {
  type: BristolType;
}

/** A type's drawing on its colour, to lead a row. */
export function TypeTile({ type }: TypeMarkProps): ReactElement {
  const { fill, mark } = TYPE_COLOURS[type];
  return (
    <View style={[styles.mark, styles.tile, { backgroundColor: fill }]}>
      <BristolDrawing type={type} width={28} colour={mark} />
    </View>
  );
}

/** A type's digit on its colour, for a legend or a toast. */
export function TypeDisc({ type }: TypeMarkProps): ReactElement {
  const { fill, mark } = TYPE_COLOURS[type];
  return (
    <View style={[styles.mark, styles.disc, { backgroundColor: fill }]}>
      <Text size="caption" isStrong isTight style={{ color: mark }}>
        {type}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  mark: { alignItems: 'center', justifyContent: 'center' },
  tile: { width: 44, height: 44, borderRadius: radius.control },
  disc: { width: 24, height: 24, borderRadius: radius.pill },
});
