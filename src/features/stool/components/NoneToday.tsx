import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { daysBetween, type Day } from '@/domain/time';
import { DayHeading } from '@/shared/components/page/DayHeading';
import { useToday } from '@/shared/store/ambient';
import { space } from '@/shared/theme/tokens';

interface NoneTodayProps {
  lastDay: Day;
}

/** The days since the last movement, which someone constipated would otherwise count from a date. */
export function NoneToday({ lastDay }: NoneTodayProps): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
  const days = daysBetween(lastDay, today);

  if (days <= 1) return null;
  return <DayHeading day={today} summary={t('stool.noneSince', { days })} style={styles.heading} />;
}

const styles = StyleSheet.create({
  heading: { paddingTop: space.sm },
});
