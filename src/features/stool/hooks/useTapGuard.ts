import { useRef } from 'react';
import { DOUBLE_TAP_MS } from '@/domain/doubleTap';
import { useServices } from '@/shared/providers/ServicesContext';

/**
 * Runs an action, unless it succeeded less than half a second ago: a thumb that bounces must not
 * log or undo twice.
 */
export function useTapGuard(): (action: () => boolean) => void {
  const { clock } = useServices();
  const lastDone = useRef(-Infinity);

  return (action) => {
    // The distance counts either way, since the phone's clock can be set back.
    if (Math.abs(clock.now() - lastDone.current) < DOUBLE_TAP_MS) return;
    if (action()) lastDone.current = clock.now();
  };
}
