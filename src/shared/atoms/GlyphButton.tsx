import type { ReactElement } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { radius, TOUCH_SIZE } from '../theme/tokens';
import { Icon, type IconName } from './Icon';
import type { Tone } from './Text';
import { Touchable } from './Touchable';

interface GlyphButtonProps {
  icon: IconName;
  label: string;
  tone?: Tone;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
  onPress: () => void;
}

/** For actions that everyone knows by their icon: back, close, more. */
export function GlyphButton({
  icon,
  label,
  tone,
  isDisabled,
  style,
  onPress,
}: GlyphButtonProps): ReactElement {
  return (
    <Touchable label={label} disabled={isDisabled} style={[styles.button, style]} onPress={onPress}>
      <Icon name={icon} size={22} tone={tone} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: TOUCH_SIZE,
    height: TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.control,
  },
});
