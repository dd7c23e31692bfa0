import type { ReactElement } from 'react';
import { DraftRecovery } from '@/features/camera/components/DraftRecovery';
import { MainTabs } from '@/features/shell/components/MainTabs';
import { OpenedMovement } from '@/features/stool/components/OpenedMovement';

export default function TabsLayout(): ReactElement {
  return (
    <>
      <MainTabs />
      <OpenedMovement />
      <DraftRecovery />
    </>
  );
}
