import { createContext, type ReactNode } from 'react';

export interface SheetParts {
  title: string;
  subtitle?: string;
  /** The main action, which stays above the keyboard. */
  footer?: ReactNode;
  /** Called for the cross, the backdrop, a pull down and Android's back. */
  onClose: () => void;
}

/** The library takes the head and the foot as components, so their content comes this way. */
export const SheetContext = createContext<SheetParts | undefined>(undefined);
