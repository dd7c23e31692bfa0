import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { companionOf } from '@/domain/map/foodContext';
import type { FoodMap, FoodStat } from '@/domain/map/foodMap';
import { Text } from '../../atoms/Text';
import { themedStyles } from '../../theme/themed';
import { radius, space } from '../../theme/tokens';

interface CompanionNoteProps {
  map: FoodMap;
  stat: FoodStat;
}

/** Warns that a food may only look bad for the company it keeps. */
export function CompanionNote({ map, stat }: CompanionNoteProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const companion = companionOf(map, stat);
  if (!companion) return null;

  const { food, sharedMeals, without } = companion;
  return (
    <View style={styles.note}>
      <Text isStrong>{t('map.evidence.together', { name: food.name })}</Text>
      <Text size="caption" tone="muted">
        {t('map.evidence.shared', { shared: sharedMeals, followed: stat.followed })}{' '}
        {without ? t('map.evidence.without', { ...without }) : t('map.evidence.tooFewApart')}
      </Text>
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  note: { padding: space.md, borderRadius: radius.control, backgroundColor: palette.well },
}));
