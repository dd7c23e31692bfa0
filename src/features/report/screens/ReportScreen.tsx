import { useIsFocused } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { readLoggedPeriod } from '@/diary/days';
import { readReportContents } from '@/diary/report/readReportContents';
import {
  PERIOD_PRESETS,
  periodFault,
  presetPeriod,
  wholeDiaryPeriod,
  YEAR_LIMIT,
  type PeriodPreset,
} from '@/domain/report/reportPeriod';
import type { PhotoChoice } from '@/domain/report/reportPhotos';
import { daysBetween, type Period } from '@/domain/time';
import { ErrorLine } from '@/shared/atoms/ErrorLine';
import { Footnote } from '@/shared/atoms/Footnote';
import { Segments } from '@/shared/atoms/Segments';
import { GroupHeading } from '@/shared/components/page/GroupHeading';
import { PageScroll } from '@/shared/components/page/PageScroll';
import { PushedPage } from '@/shared/components/page/PushedPage';
import { useDiaryQuery } from '@/shared/hooks/useDiaryQuery';
import { useRegion, useToday } from '@/shared/store/ambient';
import { space } from '@/shared/theme/tokens';
import { ContentsCard } from '../components/ContentsCard';
import { ExportControls } from '../components/ExportControls';
import { NothingToPrint } from '../components/NothingToPrint';
import { PeriodDates } from '../components/PeriodDates';
import { PhotoSwitches } from '../components/PhotoSwitches';

export default function ReportScreen(): ReactElement {
  const { t } = useTranslation();
  const region = useRegion();
  const isShown = useIsFocused();
  const logged = useDiaryQuery(readLoggedPeriod);
  const wholeDiary = wholeDiaryPeriod(logged, useToday());
  const [chosen, setChosen] = useState<PeriodPreset | Period>('month');
  const [photoChoice, setPhotoChoice] = useState<PhotoChoice>({ meal: true, movement: false });

  const isPreset = typeof chosen === 'string';
  const period = isPreset ? presetPeriod(chosen, wholeDiary) : chosen;
  const dayCount = daysBetween(period.first, period.last) + 1;
  const fault = periodFault(period);
  const contents = useDiaryQuery(readReportContents, period);
  const isEmpty = contents.mealCount + contents.movementCount === 0;
  const canPrint = !fault && !isEmpty;
  const request = { period, photoChoice, region };
  // A new choice, a new entry or a visit to another screen starts afresh, so no stale PDF is shared.
  const exportKey = JSON.stringify([request, contents, isShown]);

  return (
    <PushedPage
      title={t('settings.report')}
      footer={<ExportControls key={exportKey} request={request} isDisabled={!canPrint} />}
    >
      <PageScroll>
        <GroupHeading
          title={t('report.period')}
          summary={fault ? undefined : t('report.dayCount', { count: dayCount })}
        />
        <View style={styles.period}>
          <Segments
            label={t('report.period')}
            options={[...PERIOD_PRESETS, 'custom']}
            value={isPreset ? chosen : 'custom'}
            nameOf={(option) => t(`report.preset.${option}`)}
            onChange={(option) => setChosen(option === 'custom' ? period : option)}
          />
          <PeriodDates period={period} lastDay={wholeDiary.last} onChange={setChosen} />
          <ErrorLine message={fault && t(`report.fault.${fault}`, { limit: YEAR_LIMIT })} />
        </View>
        {!fault && isEmpty && (
          <NothingToPrint isDiaryEmpty={!logged} onWholeDiary={() => setChosen('all')} />
        )}
        {canPrint && (
          <>
            <ContentsCard contents={contents} />
            <PhotoSwitches
              counts={contents.photoCounts}
              choice={photoChoice}
              onChange={setPhotoChoice}
            />
            <Footnote>{t('report.privacy')}</Footnote>
          </>
        )}
      </PageScroll>
    </PushedPage>
  );
}

const styles = StyleSheet.create({
  period: { gap: space.md },
});
