import { useTranslation } from 'react-i18next';
import { daysBetween, livedDay } from '@/domain/time';
import { useServices } from '../providers/ServicesContext';
import { useSettings, useToday } from '../store/ambient';

/** Says that a file was made, never that it was saved: the share sheet does not tell. */
export function useLastBackupWords(): string {
  const { t } = useTranslation();
  const { clock } = useServices();
  const { lastBackupAt } = useSettings();
  const today = useToday();

  if (lastBackupAt === null) return t('backup.zip.never');
  const count = daysBetween(livedDay(lastBackupAt, clock.zone(lastBackupAt)), today);
  return count > 0 ? t('backup.zip.madeDaysAgo', { count }) : t('backup.zip.madeToday');
}
