import type { ReactNode } from 'react';

export function HealthAccess(): ReactNode {
  return null;
}
