import type { HealthDay } from '@/domain/health';
import type { Period } from '@/domain/time';

export function aHealthDay(day: string, values: Partial<HealthDay>): HealthDay {
  return { day, steps: null, exerciseMin: null, sleepMin: null, weightKg: null, ...values };
}

/** It gives nothing, as a store that was refused does, until a test lets it `share` some days. */
export function fakeHealthStore() {
  let shared: HealthDay[] = [];

  return {
    kind: 'appleHealth' as const,
    askForAccess: jest.fn().mockResolvedValue(true),
    readDays: jest.fn(async ({ first, last }: Period) =>
      shared.filter(({ day }) => day >= first && day <= last),
    ),
    openSettings: jest.fn(),
    share: (...days: HealthDay[]) => void (shared = days),
  };
}
