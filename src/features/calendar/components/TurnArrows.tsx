import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { GlyphButton } from '@/shared/atoms/GlyphButton';

interface TurnArrowsProps extends PropsWithChildren {
  backLabel: string;
  onwardLabel: string;
  isAtEnd: boolean;
  onTurn: (step: 1 | -1) => void;
}

/** An arrow on each side of its child, the name of a month or a year. */
export function TurnArrows({
  backLabel,
  onwardLabel,
  isAtEnd,
  onTurn,
  children,
}: TurnArrowsProps): ReactElement {
  return (
    <View style={styles.row}>
      <GlyphButton icon="chevron-back" label={backLabel} onPress={() => onTurn(-1)} />
      {children}
      <GlyphButton
        icon="chevron-forward"
        label={onwardLabel}
        isDisabled={isAtEnd}
        onPress={() => onTurn(1)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
});
