import type { ComponentProps, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { GroupHeading } from '@/shared/components/page/GroupHeading';
import { useIsShortScreen } from '@/shared/hooks/useIsShortScreen';
import { space } from '@/shared/theme/tokens';

/** Heads what has to fit between the text and the keyboard. A short screen gets only a gap. */
export function ChipsHeading(props: ComponentProps<typeof GroupHeading>): ReactElement {
  const isShort = useIsShortScreen();
  return isShort ? <View style={styles.gap} /> : <GroupHeading {...props} />;
}

const styles = StyleSheet.create({
  gap: { height: space.sm },
});
