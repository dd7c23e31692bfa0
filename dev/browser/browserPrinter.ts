import type { Printer } from '@/services/Printer';

export function browserPrinter(): Printer {
  return { clear: () => {} };
}
