import type { ReactNode } from 'react';

export function ReadingSegment(): ReactNode {
  return null;
}
