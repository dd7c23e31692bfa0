import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { PDF_PHOTO_LIMIT } from '@/domain/report/reportPhotos';
import { Button } from '@/shared/atoms/Button';
import { Cancellable } from '@/shared/atoms/Cancellable';
import { ErrorLine } from '@/shared/atoms/ErrorLine';
import { ProgressBar } from '@/shared/atoms/ProgressBar';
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
        <Cancellable onCancel={cancel}>
          <WorkDone progress={state.progress} />
        </Cancellable>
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
