import type { HealthDay } from '@/domain/health';
import { DAY, daysOf, type Period } from '@/domain/time';
import { seededRandom } from './seededRandom';

/** A day has the same figures however it is asked for. People walk more in summer. */
export function sampleHealth(period: Period): HealthDay[] {
  return daysOf(period).map((day) => {
    const dayNumber = Date.parse(day) / DAY;
    const random = seededRandom(dayNumber);
    const winter = Math.cos((2 * Math.PI * dayNumber) / 365.25);
    const weight = 64 + winter + Math.sin(dayNumber / 400) + random.between(-0.4, 0.4);
    return {
      day,
      steps: Math.round(random.between(5000, 13_000) - 1800 * winter),
      exerciseMin: random.chance(0.6) ? Math.round(random.between(10, 60)) : null,
      sleepMin: Math.round(random.between(340, 490)),
      weightKg: random.chance(0.5) ? Number(weight.toFixed(1)) : null,
    };
  });
}
