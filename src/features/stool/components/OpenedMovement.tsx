import { Portal } from '@gorhom/portal';
import type { ReactNode } from 'react';
import { useOverlays } from '@/shared/store/overlays';
import { MovementDetails } from '../details/MovementDetails';

/** Shows Stool Details over whichever tab asked for it. */
export function OpenedMovement(): ReactNode {
  const opened = useOverlays((overlays) => overlays.movement);

  if (!opened) return null;
  return (
    <Portal>
      <MovementDetails key={opened.id} opened={opened} />
    </Portal>
  );
}
