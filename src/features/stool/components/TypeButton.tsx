import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { BristolType } from '@/domain/bristol';
import { spokenType, typeDescription } from '@/i18n/stoolWords';
import { Text } from '@/shared/atoms/Text';
import { Touchable } from '@/shared/atoms/Touchable';
import { BristolDrawing } from '@/shared/components/bristol/BristolDrawing';
import { usePalette } from '@/shared/theme/themed';
import { radius, space } from '@/shared/theme/tokens';
import { TYPE_COLOURS } from '@/shared/theme/typeColours';

/** Leaves each of the seven 36 points on a phone that is 320 wide. */
export const TYPE_BUTTON_GAP = 3;

interface TypeButtonProps {
  type: BristolType;
  /** Leave it out for a button that logs rather than chooses. */
  isChosen?: boolean;
  onPress: (type: BristolType) => void;
}

export function TypeButton({ type, isChosen, onPress }: TypeButtonProps): ReactElement {
  const { t } = useTranslation();
  const palette = usePalette();
  const isChoice = isChosen !== undefined;
  const isQuiet = isChoice && !isChosen;
  const { fill, mark } = isQuiet ? { fill: palette.well, mark: palette.muted } : TYPE_COLOURS[type];

  return (
    <Touchable
      role={isChoice ? 'radio' : 'button'}
      label={spokenType(t, type)}
      accessibilityHint={typeDescription(t, type)}
      aria-checked={isChosen}
      style={[styles.button, !isChoice && styles.tall, { backgroundColor: fill }]}
      onPress={() => onPress(type)}
    >
      <BristolDrawing type={type} width={28} colour={mark} />
      <Text size="heading" isStrong isTight isFigure style={{ color: mark }}>
        {type}
      </Text>
      {isQuiet && <View style={[styles.hem, { backgroundColor: TYPE_COLOURS[type].fill }]} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flex: 1,
    minHeight: 68,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radius.control,
  },
  tall: { minHeight: 88, gap: space.sm },
  hem: { position: 'absolute', left: 0, right: 0, bottom: 0, height: space.xs },
});
