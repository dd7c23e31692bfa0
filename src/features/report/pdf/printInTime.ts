import { CancelledError } from '@/diary/slowWork';
import { MINUTE } from '@/domain/time';
import type { Pdf, Printer, PrintJob } from '@/services/Printer';
import { PdfFailure } from './PdfFailure';

export const PRINT_TIME_LIMIT = 3 * MINUTE;

/** Gives up on a print that is cancelled or does not end, and removes its file should it come. */
export function printInTime(printer: Printer, job: PrintJob, signal: AbortSignal): Promise<Pdf> {
  return new Promise((resolve, reject) => {
    let isWanted = true;
    function giveUp(reason: Error): void {
      isWanted = false;
      reject(reason);
    }
    const timer = setTimeout(() => giveUp(new PdfFailure('timedOut')), PRINT_TIME_LIMIT);
    signal.addEventListener('abort', () => giveUp(new CancelledError()));

    printer
      .print(job)
      .then((pdf) => (isWanted ? resolve(pdf) : pdf.discard()))
      .catch(reject)
      .finally(() => clearTimeout(timer));
  });
}
