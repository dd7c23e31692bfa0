import type { TFunction } from 'i18next';
import { BackupError } from '@/domain/backup/BackupError';
import { JSON_BYTE_LIMIT, MEGABYTE, PHOTO_FILE_BYTE_LIMIT } from '@/domain/backup/format';

/** What is wrong with the file. Gives nothing for an error of the phone's, such as a full disk. */
export function faultWords(t: TFunction, error: unknown): string | undefined {
  if (!(error instanceof BackupError)) return undefined;
  return t(`backup.faults.${error.fault}`, {
    path: error.path,
    jsonLimit: JSON_BYTE_LIMIT / MEGABYTE,
    photoLimit: PHOTO_FILE_BYTE_LIMIT / MEGABYTE,
  });
}
