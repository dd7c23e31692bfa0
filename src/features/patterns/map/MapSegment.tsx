import type { ReactNode } from 'react';

export function MapSegment(): ReactNode {
  return null;
}
