import type { ReactElement } from 'react';
import { View } from 'react-native';
import { themedStyles } from '../theme/themed';
import { radius, space } from '../theme/tokens';
import { Text } from './Text';
import { Touchable } from './Touchable';

const INSET = 3;

interface SegmentsProps<T extends string> {
  /** The question, for a screen reader. */
  label: string;
  options: readonly T[];
  value: T;
  /** For a switch in the corner of a card. */
  isSmall?: boolean;
  nameOf: (option: T) => string;
  onChange: (option: T) => void;
}

/** Exactly one answer out of a few. */
export function Segments<T extends string>({
  label,
  options,
  value,
  isSmall,
  nameOf,
  onChange,
}: SegmentsProps<T>): ReactElement {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={[styles.track, isSmall && styles.oneLine]}>
      {options.map((option) => {
        const isChosen = option === value;
        return (
          <Touchable
            key={option}
            role="radio"
            label={nameOf(option)}
            aria-checked={isChosen}
            hitSlop={{ top: space.xs, bottom: space.xs }}
            style={[styles.segment, isSmall && styles.small, isChosen && styles.chosen]}
            onPress={() => onChange(option)}
          >
            <Text
              size={isSmall ? 'caption' : 'label'}
              tone={isChosen ? 'onInk' : 'muted'}
              isStrong={isChosen}
              isTight
            >
              {nameOf(option)}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  // Large text wraps the segments onto a second line instead of cutting their names.
  track: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    padding: INSET,
    borderRadius: radius.control,
    borderWidth: 1,
    borderColor: palette.outline,
    backgroundColor: palette.card,
  },
  oneLine: { flexWrap: 'nowrap' },
  segment: {
    flexGrow: 1,
    minHeight: 36,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: space.sm,
    borderRadius: radius.control - INSET,
  },
  // On a phone, segments that may grow would stretch their track across the card.
  small: { minWidth: 56, flexGrow: 0 },
  chosen: { backgroundColor: palette.ink },
}));
