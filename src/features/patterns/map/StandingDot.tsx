import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { FoodStat } from '@/domain/map/foodMap';
import { DOT_RADIUS } from '@/domain/map/scatter';
import { Text } from '@/shared/atoms/Text';
import { VERDICT_COLOURS } from '@/shared/components/map/verdictColours';
import { themedStyles } from '@/shared/theme/themed';
import { radius, space } from '@/shared/theme/tokens';

const COLOURED = [
  { standing: 'oftenLoose', evidence: 'consistent' },
  { standing: 'oftenLoose', evidence: 'couldBeChance' },
  { standing: 'fineSoFar', evidence: undefined },
] as const;

interface StandingDotProps {
  stat: Pick<FoodStat, 'standing' | 'evidence'>;
}

/** The Chart's twin of `StandingBadge`. */
export function StandingDot({ stat: { standing, evidence } }: StandingDotProps): ReactElement {
  const styles = useStyles();
  return (
    <View
      style={[
        styles.dot,
        evidence && styles[evidence],
        standing === 'fineSoFar' && styles.fineSoFar,
      ]}
    />
  );
}

/** Hidden from a screen reader, which hears these words on each dot. */
export function DotLegend(): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View aria-hidden style={styles.legend}>
      {COLOURED.map((stat) => (
        <View key={stat.evidence ?? stat.standing} style={styles.meaning}>
          <StandingDot stat={stat} />
          <Text size="small">
            {t(
              stat.evidence
                ? `verdict.evidence.${stat.evidence}`
                : `verdict.standing.${stat.standing}`,
            )}
          </Text>
        </View>
      ))}
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  legend: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: space.md,
    rowGap: space.xs,
  },
  meaning: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
  dot: {
    width: 2 * DOT_RADIUS,
    height: 2 * DOT_RADIUS,
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: palette.muted,
    backgroundColor: palette.outline,
  },
  consistent: { borderWidth: 0, backgroundColor: VERDICT_COLOURS.looseLine },
  couldBeChance: {
    borderWidth: 2,
    borderColor: VERDICT_COLOURS.looseLine,
    backgroundColor: palette.card,
  },
  fineSoFar: { borderColor: VERDICT_COLOURS.fineLine, backgroundColor: VERDICT_COLOURS.fine.fill },
}));
