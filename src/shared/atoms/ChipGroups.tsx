import type { PropsWithChildren, ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { GUTTER, space } from '../theme/tokens';

/** Chips that wrap, so that all are in view. */
export function ChipCloud({ children }: PropsWithChildren): ReactElement {
  return <View style={styles.cloud}>{children}</View>;
}

/** One line of chips that scrolls out to the edges of the screen. */
export function ChipStrip({ children }: PropsWithChildren): ReactElement {
  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      style={styles.strip}
      contentContainerStyle={styles.stripContent}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  cloud: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  // The vertical room keeps the chips' hit slop inside the scroll view.
  strip: { flexGrow: 0, marginHorizontal: -GUTTER, marginVertical: -space.xs },
  stripContent: { gap: space.sm, paddingHorizontal: GUTTER, paddingVertical: space.xs },
});
