import { MINUTE } from '@/domain/time';
import type { Pdf, Printer, PrintJob } from '@/services/Printer';
import { PdfFailure } from './PdfFailure';

export const PRINT_TIME_LIMIT = 3 * MINUTE;

/** Gives up on a print that does not end, and removes its file should it end after all. */
export function printInTime(printer: Printer, job: PrintJob): Promise<Pdf> {
  return new Promise((resolve, reject) => {
    let isLate = false;
    const timer = setTimeout(() => {
      isLate = true;
      reject(new PdfFailure('timedOut'));
    }, PRINT_TIME_LIMIT);

    printer
      .print(job)
      .then((pdf) => (isLate ? pdf.discard() : resolve(pdf)))
      .catch(reject)
      .finally(() => clearTimeout(timer));
  });
}
