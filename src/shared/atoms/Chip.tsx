import type { ReactElement } from 'react';
import { themedStyles } from '../theme/themed';
import { radius, space } from '../theme/tokens';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

export const CHIP_HEIGHT = 38;

interface ChipProps {
  text: string;
  /** What a screen reader says, where the text alone would not do. */
  label?: string;
  icon?: IconName;
  count?: number;
  /** Leave it out for a chip that acts rather than chooses. */
  isSelected?: boolean;
  onPress: () => void;
}

/** For none or several answers, or a short action. Exactly one answer is `Segments`. */
export function Chip({ text, label, icon, count, isSelected, onPress }: ChipProps): ReactElement {
  const styles = useStyles();
  const tone = isSelected ? 'onInk' : 'ink';

  return (
    <Touchable
      label={label ?? text}
      role={isSelected === undefined ? 'button' : 'checkbox'}
      aria-checked={isSelected}
      hitSlop={space.xs}
      style={[styles.chip, isSelected && styles.selected]}
      onPress={onPress}
    >
      {icon && <Icon name={icon} size={16} tone={tone} />}
      <Text tone={tone} isStrong={isSelected} numberOfLines={1} style={styles.text}>
        {text}
      </Text>
      {count !== undefined && (
        <Text tone="muted" isFigure>
          {count}
        </Text>
      )}
    </Touchable>
  );
}

const useStyles = themedStyles((palette) => ({
  chip: {
    minHeight: CHIP_HEIGHT,
    maxWidth: 280,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingHorizontal: space.md,
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: palette.outline,
    backgroundColor: palette.card,
  },
  selected: { borderColor: palette.ink, backgroundColor: palette.ink },
  text: { flexShrink: 1 },
}));
