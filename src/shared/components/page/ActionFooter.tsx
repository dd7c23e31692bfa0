import type { PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { themedStyles } from '../../theme/themed';
import { GUTTER, space } from '../../theme/tokens';

/** The foot of a page or a sheet, clear of the home bar. */
export function ActionFooter({ children }: PropsWithChildren): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.footer, { paddingBottom: insets.bottom + space.md }]}>{children}</View>
  );
}

const useStyles = themedStyles((palette) => ({
  footer: {
    gap: space.md,
    paddingHorizontal: GUTTER,
    paddingTop: space.md,
    borderTopWidth: 1,
    borderColor: palette.hairline,
    backgroundColor: palette.card,
  },
}));
