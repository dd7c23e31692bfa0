import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { worstType } from '@/domain/bristol';
import type { HabitDay } from '@/domain/habit/habitDays';
import { howTheDayWent } from '@/i18n/dayWords';
import { Text } from '@/shared/atoms/Text';
import { Touchable } from '@/shared/atoms/Touchable';
import { spokenRow } from '@/shared/components/rows/spokenRow';
import { useTimeWords } from '@/shared/hooks/useTimeWords';
import { useToday } from '@/shared/store/ambient';
import { themedStyles, usePalette } from '@/shared/theme/themed';
import { radius, space } from '@/shared/theme/tokens';
import { TYPE_COLOURS } from '@/shared/theme/typeColours';
import { MealsOnlyDot } from './MealsOnlyDot';

/** Parts the days, and is still theirs to touch. */
const MARGIN = 2;
const RING_REACH = 3;

interface DayCellProps {
  habitDay: HabitDay;
  isOpen: boolean;
  isToCome: boolean;
  onPress: () => void;
}

export function DayCell({ habitDay, isOpen, isToCome, onPress }: DayCellProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const palette = usePalette();
  const { day, isLogged, types } = habitDay;
  const date = useTimeWords().date(day);
  const isToday = day === useToday();
  const type = worstType(types);
  const colours = type && TYPE_COLOURS[type];
  const mark = colours?.mark ?? (isLogged ? palette.ink : palette.muted);

  return (
    <Touchable
      label={spokenRow(
        date,
        howTheDayWent(t, habitDay),
        isToday ? t('calendar.isToday') : undefined,
      )}
      aria-selected={isOpen}
      disabled={isToCome}
      hitSlop={MARGIN}
      style={[styles.cell, colours && { backgroundColor: colours.fill }]}
      onPress={onPress}
    >
      {!colours && !isOpen && <View style={styles.emptyTile} />}
      {isOpen && <View style={styles.ring} />}
      <View style={isToday && styles.today}>
        <Text isStrong isTight isFigure style={{ color: isToday ? palette.onInk : mark }}>
          {Number(day.slice(-2))}
        </Text>
      </View>
      <View style={styles.reading}>
        {type && (
          <Text size="small" isTight style={{ color: mark }}>
            {t('calendar.shortType', { type })}
          </Text>
        )}
        {!type && isLogged && <MealsOnlyDot />}
      </View>
    </Touchable>
  );
}

const useStyles = themedStyles((palette) => ({
  cell: {
    flexGrow: 1,
    alignItems: 'center',
    paddingVertical: space.xs,
    margin: MARGIN,
    borderRadius: radius.control,
  },
  emptyTile: {
    position: 'absolute',
    inset: 0,
    borderRadius: radius.control,
    borderWidth: 1,
    borderColor: palette.hairline,
  },
  ring: {
    position: 'absolute',
    inset: -RING_REACH,
    borderRadius: radius.control + RING_REACH,
    borderWidth: 2,
    borderColor: palette.ink,
  },
  today: {
    minWidth: 28,
    alignItems: 'center',
    borderRadius: radius.pill,
    backgroundColor: palette.ink,
  },
  reading: { flexGrow: 1, minHeight: space.lg, justifyContent: 'center' },
}));
