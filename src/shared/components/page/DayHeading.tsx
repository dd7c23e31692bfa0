import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import type { Day } from '@/domain/time';
import { Text } from '../../atoms/Text';
import { useTimeWords } from '../../hooks/useTimeWords';
import { space } from '../../theme/tokens';

interface DayHeadingProps {
  day: Day;
  summary?: string;
  style?: StyleProp<ViewStyle>;
}

export function DayHeading({ day, summary, style }: DayHeadingProps): ReactElement {
  const words = useTimeWords();
  return (
    <View style={[styles.heading, style]}>
      <Text role="heading" size="heading" isStrong>
        {words.day(day)}
      </Text>
      {summary !== undefined && <Text tone="muted">{summary}</Text>}
    </View>
  );
}

const styles = StyleSheet.create({
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: space.sm,
    paddingHorizontal: space.xs,
    paddingTop: space.xl,
    paddingBottom: space.sm,
  },
});
