import type { TFunction } from 'i18next';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { BRISTOL_TYPES } from '@/domain/bristol';
import { usualDelay } from '@/domain/map/foodContext';
import type { FoodMap, FoodStat } from '@/domain/map/foodMap';
import { loosePercent } from '@/i18n/mapWords';
import type { TimeWords } from '@/i18n/timeWords';
import { Card } from '../../atoms/Card';
import { Text } from '../../atoms/Text';
import { useTimeWords } from '../../hooks/useTimeWords';
import { space } from '../../theme/tokens';
import { LeadFigure } from '../page/LeadFigure';
import { CompanionNote } from './CompanionNote';
import { StandingBadge } from './StandingBadge';
import { TypeAxis } from './TypeAxis';
import { TypeDots } from './TypeDots';

interface FoodEvidenceProps {
  map: FoodMap;
  foodId: string;
}

/** What followed one food, and how much weight that can bear. */
export function FoodEvidence({ map, foodId }: FoodEvidenceProps): ReactNode {
  const { t } = useTranslation();
  const words = useTimeWords();
  const stat = map.stats.get(foodId);
  if (!stat) return null;

  const spokenDots = BRISTOL_TYPES.map((type) =>
    t('map.row.typeCount', { type, times: stat.typeCounts[type] }),
  );
  return (
    <Card>
      <LeadFigure
        caption={t('map.evidence.caption', { loose: stat.loose, count: stat.followed })}
        figure={loosePercent(stat)}
        unit={t('map.evidence.unit', { percent: loosePercent(map.overall) })}
      >
        <StandingBadge stat={stat} />
      </LeadFigure>
      <View accessible role="img" aria-label={spokenDots.join(', ')} style={styles.strip}>
        <TypeAxis />
        <TypeDots stat={stat} />
      </View>
      <Text>{sentencesOn(stat, t, words).join(' ')}</Text>
      <CompanionNote map={map} stat={stat} />
    </Card>
  );
}

function sentencesOn(stat: FoodStat, t: TFunction, words: TimeWords): string[] {
  const { standing, evidence, hard, followed } = stat;
  const verdict = t(
    `map.evidence.${standing === 'oftenLoose' ? (evidence ?? 'couldBeChance') : standing}`,
  );
  const delay = usualDelay(stat);
  if (delay === undefined) return [t('map.evidence.noneFollowed'), verdict];

  const wait = t(evidence ? 'map.evidence.looseDelay' : 'map.evidence.delay', {
    span: words.span(delay),
  });
  return hard === 0 ? [verdict, wait] : [verdict, wait, t('map.evidence.hard', { hard, followed })];
}

const styles = StyleSheet.create({
  strip: { gap: space.sm },
});
