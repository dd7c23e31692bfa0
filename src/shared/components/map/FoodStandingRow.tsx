import type { PropsWithChildren, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { FoodStat } from '@/domain/map/foodMap';
import { countsLine } from '@/i18n/mapWords';
import { Text } from '../../atoms/Text';
import { Touchable } from '../../atoms/Touchable';
import { space } from '../../theme/tokens';
import { spokenRow } from '../rows/spokenRow';
import { StandingBadge } from './StandingBadge';

interface FoodStandingRowProps extends PropsWithChildren {
  stat: FoodStat;
  /** A few words after the name. */
  aside?: string;
  hasCounts?: boolean;
  onPress: () => void;
}

/** A food with its badge and its counts. Its child stands between the two lines. */
export function FoodStandingRow({
  stat,
  aside,
  hasCounts = true,
  onPress,
  children,
}: FoodStandingRowProps): ReactElement {
  const { t } = useTranslation();
  const { name } = stat.food;
  const counts = hasCounts ? countsLine(t, stat) : undefined;

  return (
    <Touchable
      label={spokenRow(name, aside, t(`verdict.standing.${stat.standing}`), counts)}
      style={styles.row}
      onPress={onPress}
    >
      <View style={styles.line}>
        <Text size="body" isStrong numberOfLines={2} style={styles.name}>
          {name}
        </Text>
        <View style={styles.line}>
          {aside !== undefined && (
            <Text size="caption" tone="muted">
              {aside}
            </Text>
          )}
          <View style={styles.badge}>
            <StandingBadge stat={stat} />
          </View>
        </View>
      </View>
      {children}
      {counts !== undefined && (
        <Text size="caption" tone="muted">
          {counts}
        </Text>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { gap: space.xs, paddingHorizontal: space.lg, paddingVertical: space.md },
  // After a long name, or in large text, the rest moves down instead of breaking the name.
  line: {
    flexGrow: 1,
    // Not flexShrink: a phone never wraps the one child that both grows and shrinks.
    maxWidth: '100%',
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: space.sm,
  },
  name: { maxWidth: '100%' },
  badge: { marginLeft: 'auto' },
});
