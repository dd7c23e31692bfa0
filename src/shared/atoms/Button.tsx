import type { ReactElement } from 'react';
import { ActivityIndicator, type StyleProp, type ViewStyle } from 'react-native';
import { themedStyles, usePalette } from '../theme/themed';
import { radius, space } from '../theme/tokens';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ButtonProps {
  label: string;
  /** A screen has one filled button: its main action. */
  look?: 'filled' | 'outlined';
  isDisabled?: boolean;
  isBusy?: boolean;
  style?: StyleProp<ViewStyle>;
  onPress: () => void;
}

export function Button({
  label,
  look = 'filled',
  isDisabled,
  isBusy,
  style,
  onPress,
}: ButtonProps): ReactElement {
  const styles = useStyles();
  const palette = usePalette();
  const tone = look === 'filled' ? 'onInk' : 'ink';

  return (
    <Touchable
      label={label}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      style={[styles.button, styles[look], style]}
      onPress={onPress}
    >
      {isBusy && <ActivityIndicator aria-hidden color={palette[tone]} />}
      <Text size="body" isStrong tone={tone} style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = themedStyles((palette) => ({
  button: {
    minHeight: 48,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    paddingHorizontal: space.xl,
    paddingVertical: space.sm,
    borderRadius: radius.control,
  },
  filled: { backgroundColor: palette.ink },
  outlined: { backgroundColor: palette.card, borderWidth: 1, borderColor: palette.outline },
  label: { flexShrink: 1, textAlign: 'center' },
}));
