import type { Printer } from '@/services/Printer';

export function phonePrinter(): Printer {
  return { clear: () => {} };
}
