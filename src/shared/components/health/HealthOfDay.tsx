import type { ReactNode } from 'react';
import type { Day } from '@/domain/time';

interface HealthOfDayProps {
  day: Day;
}

export function HealthOfDay(props: HealthOfDayProps): ReactNode {
  return null;
}
