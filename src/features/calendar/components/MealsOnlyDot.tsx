import type { ReactElement } from 'react';
import { View } from 'react-native';
import { themedStyles } from '@/shared/theme/themed';
import { radius } from '@/shared/theme/tokens';

/** A day with meals and no movement is no gap: for someone constipated it is the bad day. */
export function MealsOnlyDot(): ReactElement {
  return <View style={useStyles().dot} />;
}

const useStyles = themedStyles((palette) => ({
  dot: { width: 6, height: 6, borderRadius: radius.pill, backgroundColor: palette.ink },
}));
