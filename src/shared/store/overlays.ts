import { createContext } from 'react';
import { createStore, useStore, type StoreApi } from 'zustand';
import type { MovementInput } from '@/domain/movement';
import { useProvided } from '../providers/useProvided';

export interface MovementToOpen {
  /** An id that the diary does not have yet opens a new movement. */
  id: string;
  /** Unsaved values to begin with. */
  start?: Partial<MovementInput>;
}

/** What any screen can put over the others. */
interface Overlays {
  notice: string | undefined;
  movement: MovementToOpen | undefined;
  /** Shows a message until it is dismissed. A form shows its errors by the field instead. */
  notify: (message: string) => void;
  dismissNotice: () => void;
  /** Opens Stool Details over the tabs. */
  openMovement: (movement: MovementToOpen) => void;
  closeMovement: () => void;
}

export const OverlaysContext = createContext<StoreApi<Overlays> | undefined>(undefined);

export function createOverlays(): StoreApi<Overlays> {
  return createStore<Overlays>((set) => ({
    notice: undefined,
    movement: undefined,
    notify: (notice) => set({ notice }),
    dismissNotice: () => set({ notice: undefined }),
    openMovement: (movement) => set({ movement }),
    closeMovement: () => set({ movement: undefined }),
  }));
}

export function useOverlays<T>(select: (overlays: Overlays) => T): T {
  return useStore(useProvided(OverlaysContext), select);
}
