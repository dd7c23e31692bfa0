import type { ReactElement } from 'react';
import { View } from 'react-native';
import { themedStyles } from '../theme/themed';
import { radius, space } from '../theme/tokens';
import { Text } from './Text';

interface ProgressBarProps {
  label: string;
  /** From 0 to 1. */
  share: number;
}

export function ProgressBar({ label, share }: ProgressBarProps): ReactElement {
  const styles = useStyles();
  const percent = Math.round(share * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.progress}
    >
      <Text size="caption" tone="muted" isFigure>
        {label}
      </Text>
      <View style={styles.track}>
        <View style={[styles.done, { width: `${percent}%` }]} />
      </View>
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  progress: { gap: space.sm },
  track: { height: 6, borderRadius: radius.pill, backgroundColor: palette.hairline },
  done: { height: '100%', borderRadius: radius.pill, backgroundColor: palette.ink },
}));
