import type { Report, ReportEntry } from './buildReport';

/** Whether the photos of each kind of entry go into the PDF. */
export type PhotoChoice = Record<ReportEntry['kind'], boolean>;

/** More than these cannot be shrunk to fit the PDF and still show anything. */
export const PDF_PHOTO_LIMIT = 2000;

export function photoFilesOf(entry: ReportEntry): string[] {
  const { photos } = entry.kind === 'meal' ? entry.meal : entry.movement;
  return photos.map((photo) => photo.fileName);
}

export function chosenPhotoFiles(report: Report, choice: PhotoChoice): string[] {
  return report.days
    .flatMap((day) => day.entries)
    .filter((entry) => choice[entry.kind])
    .flatMap(photoFilesOf);
}
