import { createContext } from 'react';
import type { Services } from '@/services/Services';
import { useProvided } from './useProvided';

export const ServicesContext = createContext<Services | undefined>(undefined);

export function useServices(): Services {
  return useProvided(ServicesContext);
}
