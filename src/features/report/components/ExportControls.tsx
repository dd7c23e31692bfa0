import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { PDF_PHOTO_LIMIT } from '@/domain/report/reportPhotos';
import { Button } from '@/shared/atoms/Button';
import { ErrorLine } from '@/shared/atoms/ErrorLine';
import { ProgressBar } from '@/shared/atoms/ProgressBar';
import { TextButton } from '@/shared/atoms/TextButton';
import { space } from '@/shared/theme/tokens';
import { usePdfExport } from '../hooks/usePdfExport';
import type { PdfProgress, PdfRequest } from '../pdf/makePdf';

/** The rest of the bar is for laying out the pages, which reports no progress. */
const PHOTOS_SHARE = 0.8;

interface ExportControlsProps {
  request: PdfRequest;
  isDisabled: boolean;
}

export function ExportControls({ request, isDisabled }: ExportControlsProps): ReactElement {
  const { t } = useTranslation();
  const { state, start, cancel } = usePdfExport(request);
  const made = 'made' in state ? state.made : undefined;

  return (
    <>
      {state.step === 'making' && (
        <View style={styles.making}>
          <View style={styles.bar}>
            <WorkDone progress={state.progress} />
          </View>
          <TextButton label={t('common.cancel')} onPress={cancel} />
        </View>
      )}
      {state.step === 'failed' && (
        <ErrorLine message={t(`report.problem.${state.problem}`, { limit: PDF_PHOTO_LIMIT })} />
      )}
      {made && made.missingPhotoCount > 0 && (
        <ErrorLine message={t('report.missingPhotos', { count: made.missingPhotoCount })} />
      )}
      <Button
        label={made ? t('report.share') : t('report.make')}
        isDisabled={isDisabled}
        isBusy={state.step === 'making' || state.step === 'sharing'}
        onPress={start}
      />
    </>
  );
}

interface WorkDoneProps {
  progress: PdfProgress | undefined;
}

function WorkDone({ progress }: WorkDoneProps): ReactElement {
  const { t } = useTranslation();
  if (!progress) return <ProgressBar label={t('report.gathering')} share={0} />;

  const { photosDone, photoCount } = progress;
  return photosDone < photoCount ? (
    <ProgressBar
      label={t('report.addingPhoto', { number: photosDone + 1, total: photoCount })}
      share={(PHOTOS_SHARE * photosDone) / photoCount}
    />
  ) : (
    <ProgressBar label={t('report.layingOut')} share={PHOTOS_SHARE} />
  );
}

const styles = StyleSheet.create({
  making: { flexDirection: 'row', alignItems: 'center', gap: space.lg },
  bar: { flex: 1 },
});
