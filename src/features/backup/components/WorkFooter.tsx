import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/shared/atoms/Button';
import { Cancellable } from '@/shared/atoms/Cancellable';
import { ErrorLine } from '@/shared/atoms/ErrorLine';
import { ProgressBar } from '@/shared/atoms/ProgressBar';
import { faultWords } from '../faultWords';
import type { SlowWork } from '@/shared/hooks/useSlowWork';

interface WorkFooterProps {
  work: SlowWork<unknown>;
  action: string;
  working: string;
  failed: string;
}

/** The button that starts slow work, under its progress or what went wrong. */
export function WorkFooter({ work, action, working, failed }: WorkFooterProps): ReactElement {
  const { t } = useTranslation();
  const { state, start, cancel } = work;

  return (
    <>
      {state.step === 'working' && (
        <Cancellable onCancel={cancel}>
          <ProgressBar label={working} share={state.progress ?? 0} />
        </Cancellable>
      )}
      {state.step === 'failed' && <ErrorLine message={faultWords(t, state.error) ?? failed} />}
      <Button label={action} isBusy={state.step === 'working'} onPress={start} />
    </>
  );
}
