import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { FoodStat } from '@/domain/map/foodMap';
import { Text } from '../../atoms/Text';
import { themedStyles } from '../../theme/themed';
import { radius, space } from '../../theme/tokens';
import { VERDICT_COLOURS } from './verdictColours';

interface StandingBadgeProps {
  stat: Pick<FoodStat, 'standing' | 'evidence'>;
}

/** A food's place on the map. "Often loose" is filled when consistent, and otherwise outlined. */
export function StandingBadge({ stat: { standing, evidence } }: StandingBadgeProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const isFilled = evidence === 'consistent' || standing === 'fineSoFar';
  const { fill, mark } = standing === 'fineSoFar' ? VERDICT_COLOURS.fine : VERDICT_COLOURS.loose;

  return (
    <View
      style={[
        styles.badge,
        isFilled && { backgroundColor: fill, borderColor: fill },
        evidence === 'couldBeChance' && styles.outlined,
      ]}
    >
      <Text size="small" isStrong isTight style={isFilled && { color: mark }}>
        {t(`verdict.standing.${standing}`)}
      </Text>
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  badge: {
    paddingHorizontal: space.sm,
    paddingVertical: 3,
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: palette.well,
    backgroundColor: palette.well,
  },
  outlined: { borderColor: VERDICT_COLOURS.looseLine },
}));
