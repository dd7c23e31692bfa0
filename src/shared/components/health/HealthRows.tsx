import type { ReactNode } from 'react';
import type { Period } from '@/domain/time';

interface HealthRowsProps {
  period: Period;
}

export function HealthRows(props: HealthRowsProps): ReactNode {
  return null;
}
