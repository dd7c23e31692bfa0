import type { ReactNode } from 'react';

export function DraftRecovery(): ReactNode {
  return null;
}
