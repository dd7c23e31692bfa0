import type { ReactNode } from 'react';
import type { Meal } from '@/domain/meal';

interface LogAgainButtonProps {
  meal: Meal;
}

export function LogAgainButton(props: LogAgainButtonProps): ReactNode {
  return null;
}
