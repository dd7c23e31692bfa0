import type { ReactNode } from 'react';

export function SendingFeatures(): ReactNode {
  return null;
}
