import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { ReadingScope } from '@/domain/reading';
import { ErrorLine } from '@/shared/atoms/ErrorLine';
import { Footnote } from '@/shared/atoms/Footnote';
import { QuietLine, SCOPE_ICONS } from './QuietLine';
import type { Obstacle } from './useObstacle';
import type { CloudStatus } from './useReadingRuns';

interface RunNoteProps {
  scope: ReadingScope;
  status: CloudStatus;
  obstacle: Obstacle | undefined;
}

/** The line over Run: where the reading is made, how it is going, or why it cannot run. */
export function RunNote({ scope, status, obstacle }: RunNoteProps): ReactElement {
  const { t } = useTranslation();

  if (status === 'running')
    return <QuietLine icon="time-outline" text={t('reading.runningHint')} />;
  if (obstacle)
    return <QuietLine icon="information-circle-outline" text={t(`reading.obstacle.${obstacle}`)} />;
  if (status === 'failed')
    return (
      <View>
        <ErrorLine message={t('reading.failed')} />
        <Footnote>{t('reading.failedHint')}</Footnote>
      </View>
    );
  return <QuietLine icon={SCOPE_ICONS[scope]} text={t(`reading.where.${scope}`)} />;
}
