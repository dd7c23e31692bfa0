import type { Printer } from '@/services/Printer';

export function fakePrinter(): Printer {
  return { clear: () => {} };
}
