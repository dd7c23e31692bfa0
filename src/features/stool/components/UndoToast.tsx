import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated, { FadeInDown } from 'react-native-reanimated';
import { consistencyName } from '@/i18n/stoolWords';
import { Text } from '@/shared/atoms/Text';
import { TextButton } from '@/shared/atoms/TextButton';
import { TypeDisc } from '@/shared/components/bristol/TypeMarks';
import { useTimeWords } from '@/shared/hooks/useTimeWords';
import { useOverlays } from '@/shared/store/overlays';
import { themedStyles } from '@/shared/theme/themed';
import { radius, space } from '@/shared/theme/tokens';
import { useMovementWrites } from '../hooks/useMovementWrites';
import { useTapGuard } from '../hooks/useTapGuard';
import { useUndoable } from '../hooks/useUndoable';

/** The room that the list leaves at its end, enough for a toast of two lines in large text. */
export const TOAST_CLEARANCE = 120;

export function UndoToast(): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const words = useTimeWords();
  const openMovement = useOverlays((overlays) => overlays.openMovement);
  const { remove } = useMovementWrites();
  const unlessRepeated = useTapGuard();
  const movement = useUndoable();

  if (!movement) return null;
  return (
    <Animated.View key={movement.id} entering={FadeInDown} style={styles.toast}>
      <View accessible style={styles.message}>
        <TypeDisc type={movement.bristol} />
        <Text tone="onInk" isTight style={styles.words}>
          {t('stool.toast.logged', {
            consistency: consistencyName(t, movement.bristol),
            time: words.time(movement),
          })}
        </Text>
      </View>
      <View style={styles.actions}>
        <TextButton
          label={t('stool.toast.details')}
          size="label"
          tone="onInk"
          onPress={() => openMovement({ id: movement.id })}
        />
        <TextButton
          label={t('stool.toast.undo')}
          size="label"
          tone="onInk"
          onPress={() => unlessRepeated(() => remove(movement))}
        />
      </View>
    </Animated.View>
  );
}

const useStyles = themedStyles((palette) => ({
  // In large text the buttons wrap under the message and stay whole.
  toast: {
    position: 'absolute',
    left: space.md,
    right: space.md,
    bottom: space.md,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    columnGap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.xs,
    borderRadius: radius.card,
    backgroundColor: palette.ink,
  },
  message: {
    flexGrow: 1,
    flexBasis: '50%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingVertical: space.sm,
  },
  words: { flexShrink: 1 },
  actions: {
    // Under a pixel of slack, without which Android's rounding can wrap Undo onto its own line.
    flexGrow: 0.001,
    flexShrink: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    justifyContent: 'flex-end',
    columnGap: space.lg,
  },
}));
