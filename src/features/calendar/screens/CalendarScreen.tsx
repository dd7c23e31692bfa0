import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { readLoggedPeriod } from '@/diary/days';
import { readHabitDays } from '@/diary/patterns/readHabitDays';
import { latestDay } from '@/domain/habit/habitRange';
import { monthAround } from '@/domain/month';
import type { Day } from '@/domain/time';
import { howTheDayWent } from '@/i18n/dayWords';
import { Chip } from '@/shared/atoms/Chip';
import { DayTimeline } from '@/shared/components/entries/DayTimeline';
import { HealthOfDay } from '@/shared/components/health/HealthOfDay';
import { DayHeading } from '@/shared/components/page/DayHeading';
import { PageScroll } from '@/shared/components/page/PageScroll';
import { TabPage } from '@/shared/components/page/TabPage';
import { useDiaryQuery } from '@/shared/hooks/useDiaryQuery';
import { useToday } from '@/shared/store/ambient';
import { AddOnDay } from '../components/AddOnDay';
import { MonthCard } from '../components/MonthCard';

export default function CalendarScreen(): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  // Unset while today is open, so that the calendar moves on at midnight.
  const [otherDay, setOtherDay] = useState<Day>();
  const openDay = otherDay ?? today;
  const days = useDiaryQuery(readHabitDays, monthAround(openDay));
  const logged = useDiaryQuery(readLoggedPeriod);
  const opened = days.find(({ day }) => day === openDay);

  const handleOpen = (day: Day): void => setOtherDay(day === today ? undefined : day);
  const backToToday = openDay !== today && (
    <Chip
      text={t('time.today')}
      label={t('calendar.backToToday')}
      onPress={() => handleOpen(today)}
    />
  );

  return (
    <TabPage title={t('shell.tabs.calendar')} action={backToToday}>
      <PageScroll>
        <MonthCard
          days={days}
          openDay={openDay}
          lastDay={latestDay(today, logged)}
          onOpen={handleOpen}
        />
        <DayHeading day={openDay} summary={opened && howTheDayWent(t, opened)} />
        <DayTimeline day={openDay} />
        {openDay <= today && <AddOnDay day={openDay} />}
        <HealthOfDay day={openDay} />
      </PageScroll>
    </TabPage>
  );
}
