import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { HEALTH_METRICS, type HealthMetric } from '@/domain/health';
import type { Day } from '@/domain/time';
import { Card } from '../../atoms/Card';
import type { IconName } from '../../atoms/Icon';
import { Text } from '../../atoms/Text';
import { space } from '../../theme/tokens';
import { GroupHeading } from '../page/GroupHeading';
import { IconWell } from '../rows/IconWell';
import { spokenRow } from '../rows/spokenRow';
import { useShownHealth } from './useShownHealth';

const ICONS: Record<HealthMetric, IconName> = {
  steps: 'footsteps-outline',
  exerciseMin: 'bicycle-outline',
  sleepMin: 'moon-outline',
  weightKg: 'scale-outline',
};

interface HealthOfDayProps {
  day: Day;
}

/** The day's figures under their own heading, or nothing if it has none. */
export function HealthOfDay({ day }: HealthOfDayProps): ReactNode {
  const { t } = useTranslation();
  const { days, figureOf } = useShownHealth({ first: day, last: day });
  const tiles = HEALTH_METRICS.flatMap((metric) => {
    const value = days.at(0)?.[metric];
    if (!value) return [];
    return { metric, name: t(`health.metric.${metric}`), figure: figureOf(metric, value) };
  });

  if (tiles.length === 0) return null;
  return (
    <View>
      <GroupHeading title={t('health.title')} />
      <Card>
        <View style={styles.tiles}>
          {tiles.map(({ metric, name, figure }) => (
            <View key={metric} accessible aria-label={spokenRow(name, figure)} style={styles.tile}>
              <IconWell icon={ICONS[metric]} />
              <View style={styles.words}>
                <Text size="caption" tone="muted">
                  {name}
                </Text>
                <Text isStrong>{figure}</Text>
              </View>
            </View>
          ))}
        </View>
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: space.md },
  // Two to a line, or one when large text needs the room.
  tile: {
    minWidth: '47%',
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
  },
  words: { flexShrink: 1 },
});
