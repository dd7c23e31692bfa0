import { Portal } from '@gorhom/portal';
import { useRouter } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { readSixMonths, type SixMonths } from '@/diary/readings/entriesToRead';
import { READING_SCOPES, type ReadingScope } from '@/domain/reading';
import { Button } from '@/shared/atoms/Button';
import { Card } from '@/shared/atoms/Card';
import { Segments } from '@/shared/atoms/Segments';
import { useDiary } from '@/shared/providers/DiaryContext';
import { useToday } from '@/shared/store/ambient';
import { ConsentSheet } from './ConsentSheet';
import { RunNote } from './RunNote';
import { useObstacle } from './useObstacle';
import { useReadingRuns } from './useReadingRuns';

export function RunCard(): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  const diary = useDiary();
  const today = useToday();
  const { cloudStatus, runOnPhone, runInCloud, cancel } = useReadingRuns();
  const [scope, setScope] = useState<ReadingScope>(cloudStatus === 'idle' ? 'last30' : 'sixMonths');
  const [toAgreeTo, setToAgreeTo] = useState<SixMonths>();
  const obstacle = useObstacle(scope);
  const status = scope === 'sixMonths' ? cloudStatus : 'idle';
  const isRunning = status === 'running';

  function handleScope(chosen: ReadingScope): void {
    if (status === 'failed') cancel();
    setScope(chosen);
  }

  function handleRun(): void {
    if (scope === 'last30') runOnPhone();
    else setToAgreeTo(readSixMonths(diary, today));
  }

  function handleAgree(agreed: SixMonths): void {
    setToAgreeTo(undefined);
    void runInCloud(agreed);
  }

  return (
    <Card>
      <Segments
        label={t('reading.scopeLabel')}
        options={READING_SCOPES}
        value={scope}
        nameOf={(option) => t(`reading.scope.${option}`)}
        onChange={handleScope}
      />
      <RunNote scope={scope} status={status} obstacle={obstacle} />
      <Button
        label={isRunning ? t('reading.running') : t('reading.run')}
        isBusy={isRunning}
        isDisabled={obstacle !== undefined}
        onPress={handleRun}
      />
      {isRunning && <Button label={t('common.cancel')} look="outlined" onPress={cancel} />}
      {obstacle === 'switchedOff' && (
        <Button
          label={t('reading.openSettings')}
          look="outlined"
          onPress={() => router.navigate('/settings')}
        />
      )}
      {obstacle === 'noEntries' && (
        <Button
          label={t('common.addMeal')}
          look="outlined"
          onPress={() => router.navigate('/meal/new')}
        />
      )}
      {toAgreeTo && (
        <Portal>
          <ConsentSheet
            payload={toAgreeTo.payload}
            onAgree={() => handleAgree(toAgreeTo)}
            onClose={() => setToAgreeTo(undefined)}
          />
        </Portal>
      )}
    </Card>
  );
}
