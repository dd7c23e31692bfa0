import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/shared/atoms/Button';
import { ErrorLine } from '@/shared/atoms/ErrorLine';
import { ProgressBar } from '@/shared/atoms/ProgressBar';
import { faultWords } from '../faultWords';
import type { SlowWork } from '../hooks/useSlowWork';

interface WorkFooterProps {
  work: SlowWork<unknown>;
  action: string;
  working: string;
  failed: string;
}

/** The button that starts slow work, which gives way to its progress and Cancel. */
export function WorkFooter({ work, action, working, failed }: WorkFooterProps): ReactElement {
  const { t } = useTranslation();
  const { state, start, cancel } = work;

  if (state.step === 'working') {
    return (
      <>
        <ProgressBar label={working} share={state.share} />
        <Button label={t('common.cancel')} look="outlined" onPress={cancel} />
      </>
    );
  }
  return (
    <>
      {state.step === 'failed' && <ErrorLine message={faultWords(t, state.error) ?? failed} />}
      <Button label={action} onPress={start} />
    </>
  );
}
