import type { ReactNode } from 'react';

export function OpenedMovement(): ReactNode {
  return null;
}
