import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { PDF_PHOTO_LIMIT } from '@/domain/report/reportPhotos';
import { Button } from '@/shared/atoms/Button';
import { Cancellable } from '@/shared/atoms/Cancellable';
import { ErrorLine } from '@/shared/atoms/ErrorLine';
import { ProgressBar } from '@/shared/atoms/ProgressBar';
import { useSlowWork } from '@/shared/hooks/useSlowWork';
import { useDiary } from '@/shared/providers/DiaryContext';
import { useServices } from '@/shared/providers/ServicesContext';
import { makePdf, type MadePdf, type PdfProgress, type PdfRequest } from '../pdf/makePdf';
import { PdfFailure, problemOf } from '../pdf/PdfFailure';

/** The rest of the bar is for laying out the pages, which reports no progress. */
const PHOTOS_SHARE = 0.8;

interface ExportControlsProps {
  request: PdfRequest;
  isDisabled: boolean;
}

/** The work ends with the component, so a share sheet never opens over another screen. */
export function ExportControls({ request, isDisabled }: ExportControlsProps): ReactElement {
  const { t } = useTranslation();
  const diary = useDiary();
  const services = useServices();
  const [made, setMade] = useState<MadePdf>();
  const { state, start, cancel } = useSlowWork<void, PdfProgress>(async (watcher) => {
    const ready = made ?? (await makePdf(diary, services, request, watcher));
    setMade(ready);
    await ready.pdf.share().catch((cause: unknown) => {
      // The phone may have emptied its cache, so the next try starts afresh.
      setMade(undefined);
      throw new PdfFailure('notShared', { cause });
    });
  });

  return (
    <>
      {state.step === 'working' && !made && (
        <Cancellable onCancel={cancel}>
          <WorkDone progress={state.progress} />
        </Cancellable>
      )}
      {state.step === 'failed' && (
        <ErrorLine
          message={t(`report.problem.${problemOf(state.error)}`, { limit: PDF_PHOTO_LIMIT })}
        />
      )}
      {made && made.missingPhotoCount > 0 && (
        <ErrorLine message={t('report.missingPhotos', { count: made.missingPhotoCount })} />
      )}
      <Button
        label={made ? t('report.share') : t('report.make')}
        isDisabled={isDisabled}
        isBusy={state.step === 'working'}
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
