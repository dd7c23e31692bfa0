import type { ReactElement } from 'react';
import { View } from 'react-native';
import { BRISTOL_TYPES, type BristolType } from '@/domain/bristol';
import type { FoodStat } from '@/domain/map/foodMap';
import { Text } from '../../atoms/Text';
import { themedStyles } from '../../theme/themed';
import { radius } from '../../theme/tokens';
import { TYPE_COLOURS } from '../../theme/typeColours';

const SMALLEST_DOT = 22;
const LARGEST_DOT = 36;

interface TypeDotsProps {
  stat: FoodStat;
}

/** The types that followed a food. A dot grows with its share, and holds its count. */
export function TypeDots({ stat }: TypeDotsProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.strip}>
      <View style={styles.line} />
      {BRISTOL_TYPES.map((type) => (
        <View key={type} style={styles.step}>
          <CountDot type={type} count={stat.typeCounts[type]} total={stat.followed} />
        </View>
      ))}
    </View>
  );
}

interface CountDotProps {
  type: BristolType;
  count: number;
  total: number;
}

function CountDot({ type, count, total }: CountDotProps): ReactElement {
  const styles = useStyles();
  if (count === 0) return <View style={styles.none} />;

  const { fill, mark } = TYPE_COLOURS[type];
  const size = SMALLEST_DOT + (LARGEST_DOT - SMALLEST_DOT) * Math.min(1, (2 * count) / total);
  return (
    <View style={[styles.dot, { minWidth: size, height: size, backgroundColor: fill }]}>
      <Text
        size="small"
        isStrong
        allowFontScaling={false}
        numberOfLines={1}
        style={{ color: mark }}
      >
        {/* The sign keeps a small count from being read as a type. A large one needs the room. */}
        {count < 100 ? `×${count}` : count}
      </Text>
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  strip: { height: LARGEST_DOT, flexDirection: 'row', alignItems: 'center' },
  line: { position: 'absolute', left: 0, right: 0, height: 1, backgroundColor: palette.hairline },
  step: { flex: 1, alignItems: 'center' },
  none: { width: 5, height: 5, borderRadius: radius.pill, backgroundColor: palette.outline },
  dot: {
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 2,
    borderRadius: radius.pill,
  },
}));
