import type { ReactNode } from 'react';

export function HabitSegment(): ReactNode {
  return null;
}
