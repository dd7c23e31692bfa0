import type { Diary } from '@/diary/Diary';
import { readReport } from '@/diary/report/readReport';
import { CancelledError, type Watcher } from '@/diary/slowWork';
import { paperIn } from '@/domain/report/paper';
import { chosenPhotoFiles, PDF_PHOTO_LIMIT, type PhotoChoice } from '@/domain/report/reportPhotos';
import type { Period } from '@/domain/time';
import type { Pdf, Printer } from '@/services/Printer';
import type { Region } from '@/services/Region';
import type { Services } from '@/services/Services';
import { reportHtml } from '../document/reportHtml';
import { PdfFailure } from './PdfFailure';
import { printInTime } from './printInTime';
import { shrinkPhotos } from './shrinkPhotos';

/** Android's web view takes a page as a base64 URL, and drops one that is longer than 20 MiB. */
const HTML_BYTE_LIMIT = 15_000_000;

/** With less than this free, a failure is put down to the disk. */
const WORKING_BYTES = 50_000_000;

export interface PdfRequest {
  period: Period;
  photoChoice: PhotoChoice;
  region: Pick<Region, 'country' | 'uses24Hours'>;
}

export interface PdfProgress {
  photosDone: number;
  photoCount: number;
}

export interface MadePdf {
  pdf: Pdf;
  missingPhotoCount: number;
}

/** Throws, and leaves no file, once it is cancelled or the diary is erased. */
export async function makePdf(
  diary: Diary,
  services: Pick<Services, 'photos' | 'printer'>,
  { period, photoChoice, region }: PdfRequest,
  { signal: cancelled, onProgress }: Watcher<PdfProgress>,
): Promise<MadePdf> {
  const { printer } = services;
  const signal = AbortSignal.any([cancelled, diary.untilErased()]);
  const report = readReport(diary, period);
  const photoFiles = chosenPhotoFiles(report, photoChoice);
  const photoCount = photoFiles.length;
  if (photoCount > PDF_PHOTO_LIMIT) throw new PdfFailure('tooManyPhotos');

  const photos = await shrinkPhotos(services.photos, photoFiles, {
    signal,
    onProgress: (photosDone) => onProgress({ photosDone, photoCount }),
    onFailure: (cause) => failIfDiskIsFull(printer, cause),
  });
  if (signal.aborted) throw new CancelledError();

  onProgress({ photosDone: photoCount, photoCount });
  const paper = paperIn(region.country);
  const html = reportHtml(report, {
    photos,
    paper,
    now: diary.now(),
    uses24Hours: region.uses24Hours,
  });
  if (new TextEncoder().encode(html).length > HTML_BYTE_LIMIT) throw new PdfFailure('tooLong');

  const fileName = `Afterfork-${period.first}-to-${period.last}.pdf`;
  const job = { html, paper, fileName };
  const pdf = await printInTime(printer, job, signal).catch((cause: unknown) => {
    if (!signal.aborted) failIfDiskIsFull(printer, cause);
    throw cause;
  });
  return { pdf, missingPhotoCount: [...photos.values()].filter((jpeg) => jpeg === null).length };
}

function failIfDiskIsFull(printer: Printer, cause: unknown): void {
  if (printer.freeBytes() < WORKING_BYTES) throw new PdfFailure('noSpace', { cause });
}
