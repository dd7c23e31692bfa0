import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { healthTrends, type HealthTrend } from '@/domain/health/healthTrends';
import type { Period } from '@/domain/time';
import { RowCard } from '../../atoms/Card';
import { Footnote } from '../../atoms/Footnote';
import { useToday } from '../../store/ambient';
import { GroupHeading } from '../page/GroupHeading';
import { RowLayout } from '../rows/RowLayout';
import { spokenRow } from '../rows/spokenRow';
import { TrendMarks } from './TrendMarks';
import { useShownHealth } from './useShownHealth';

interface HealthRowsProps {
  period: Period;
}

/** A row for each metric that has data in the period, under its own heading. */
export function HealthRows({ period }: HealthRowsProps): ReactNode {
  const { t } = useTranslation();
  const { days, figureOf } = useShownHealth(period);
  const { dayCount, daysABar, trends } = healthTrends(days, period, useToday());

  function rowOf({ metric, average, daysWithData, bars, least, most }: HealthTrend): ReactElement {
    const title = t(`health.metric.${metric}`);
    const figure = figureOf(metric, average);
    const coverage =
      daysWithData < dayCount ? t('health.onDays', { days: daysWithData, total: dayCount }) : '';
    const range = t('health.range', {
      least: figureOf(metric, least),
      most: figureOf(metric, most),
    });
    const spoken = spokenRow(title, `${t('health.dailyAverage')} ${figure}`, range, coverage);

    return (
      <View key={metric} accessible role="img" aria-label={spoken}>
        <RowLayout title={title} detail={coverage ? `${figure} · ${coverage}` : figure}>
          <TrendMarks bars={bars} least={least} most={most} isLevel={metric === 'weightKg'} />
        </RowLayout>
      </View>
    );
  }

  if (trends.length === 0) return null;
  return (
    <View>
      <GroupHeading title={t('health.title')} summary={t('health.dailyAverage')} />
      <RowCard>{trends.map(rowOf)}</RowCard>
      {daysABar > 1 && <Footnote>{t('health.daysABar', { days: daysABar })}</Footnote>}
    </View>
  );
}
