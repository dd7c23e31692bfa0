import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { space } from '../theme/tokens';
import { Text } from './Text';

/** A quiet line under a card. */
export function Footnote({ children }: PropsWithChildren): ReactElement {
  return (
    <Text size="caption" tone="muted" style={styles.note}>
      {children}
    </Text>
  );
}

const styles = StyleSheet.create({
  note: { paddingHorizontal: space.xs, paddingTop: space.sm },
});
