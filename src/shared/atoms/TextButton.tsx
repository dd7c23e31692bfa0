import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { TOUCH_SIZE } from '../theme/tokens';
import { Text, type Tone } from './Text';
import { Touchable } from './Touchable';

interface TextButtonProps {
  label: string;
  size?: 'caption' | 'label';
  tone?: Tone;
  onPress: () => void;
}

/** A lesser action, at the end of a heading or in a toast. */
export function TextButton({
  label,
  size = 'caption',
  tone,
  onPress,
}: TextButtonProps): ReactElement {
  return (
    <Touchable label={label} style={styles.button} onPress={onPress}>
      <Text size={size} tone={tone} isStrong>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minWidth: TOUCH_SIZE,
    minHeight: TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
