import { useState, type PropsWithChildren, type ReactElement } from 'react';
import { Diary } from '@/diary/Diary';
import { NewerDiaryError } from '@/diary/migrate';
import { i18nFor } from '@/i18n/i18nFor';
import { TroublePage } from '@/shared/components/page/TroublePage';
import { DiaryContext } from '@/shared/providers/DiaryContext';
import type { Launch } from './launch';

interface DiaryGateProps extends PropsWithChildren {
  launch: Launch;
}

/** A diary that cannot be opened is never replaced: the app says why, and stops there. */
export function DiaryGate({ launch, children }: DiaryGateProps): ReactElement {
  const [outcome, setOutcome] = useState(() => tryToOpen(launch));
  if (outcome instanceof Diary) return <DiaryContext value={outcome}>{children}</DiaryContext>;

  const { t } = i18nFor(launch.services.region().language);
  return (
    <TroublePage
      icon="alert-circle-outline"
      title={t(`shell.${outcome}.title`)}
      hint={t(`shell.${outcome}.hint`)}
      action={{ label: t('common.tryAgain'), onPress: () => setOutcome(tryToOpen(launch)) }}
    />
  );
}

function tryToOpen(launch: Launch): Diary | 'newer' | 'unopened' {
  try {
    return launch.diary();
  } catch (error) {
    return error instanceof NewerDiaryError ? 'newer' : 'unopened';
  }
}
