import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Svg, { Rect } from 'react-native-svg';
import { worstType } from '@/domain/bristol';
import { countBands } from '@/domain/habit/countBands';
import type { HabitDay } from '@/domain/habit/habitDays';
import { monthAround, weeksCovering } from '@/domain/month';
import { WEEKDAYS } from '@/domain/time';
import { dayInPattern } from '@/i18n/timeWords';
import { Text } from '@/shared/atoms/Text';
import { Touchable } from '@/shared/atoms/Touchable';
import { useLanguage, useRegion } from '@/shared/store/ambient';
import { themedStyles, usePalette } from '@/shared/theme/themed';
import { radius, space } from '@/shared/theme/tokens';
import { TYPE_COLOURS } from '@/shared/theme/typeColours';

const MOST_WEEKS = 6;

/** One unit of the drawing is a day's place. */
const TILE = { width: 0.84, height: 0.84, rx: 0.24 };

interface MonthThumbnailProps {
  /** Every day of one month. */
  days: HabitDay[];
  isOpen: boolean;
  isToCome: boolean;
  onPress: () => void;
}

export function MonthThumbnail({
  days,
  isOpen,
  isToCome,
  onPress,
}: MonthThumbnailProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const palette = usePalette();
  const language = useLanguage();
  const month = monthAround(days[0].day);
  const weeks = weeksCovering(month, useRegion().firstWeekday);
  const worstOf = new Map(days.map(({ day, types }) => [day, worstType(types)]));
  const tiles = weeks
    .flatMap((week, y) => week.map((day, x) => ({ day, x, y, type: worstOf.get(day) })))
    .filter(({ day }) => worstOf.has(day));

  return (
    <Touchable
      label={t('calendar.year.spokenMonth', {
        month: dayInPattern(month.first, t('calendar.monthPattern'), language),
        ...countBands(tiles.flatMap(({ type }) => type ?? [])),
      })}
      aria-selected={isOpen}
      disabled={isToCome}
      style={[styles.month, isOpen && styles.open]}
      onPress={onPress}
    >
      <Text size="caption" isStrong>
        {dayInPattern(month.first, 'MMM', language)}
      </Text>
      <View style={styles.drawing}>
        <Svg width="100%" height="100%" viewBox={`0 0 ${WEEKDAYS.length} ${MOST_WEEKS}`}>
          {tiles.map(({ day, x, y, type }) => (
            <Rect
              key={day}
              x={x}
              y={y}
              {...TILE}
              fill={type ? TYPE_COLOURS[type].fill : palette.hairline}
            />
          ))}
        </Svg>
      </View>
    </Touchable>
  );
}

const useStyles = themedStyles((palette) => ({
  month: {
    width: '33.3%',
    gap: space.xs,
    padding: space.sm,
    borderRadius: radius.control,
    borderWidth: 2,
    borderColor: 'transparent',
  },
  open: { borderColor: palette.ink },
  drawing: { aspectRatio: WEEKDAYS.length / MOST_WEEKS },
}));
