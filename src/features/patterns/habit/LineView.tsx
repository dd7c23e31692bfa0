import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { habitFigures, type HabitDay } from '@/domain/habit/habitDays';
import type { Day } from '@/domain/time';
import { Card } from '@/shared/atoms/Card';
import { Text } from '@/shared/atoms/Text';
import { LeadFigure } from '@/shared/components/page/LeadFigure';
import { useToday } from '@/shared/store/ambient';
import { LineChart } from './LineChart';
import { TouchedDay } from './TouchedDay';

interface LineViewProps {
  days: HabitDay[];
  viewSwitch: ReactElement;
}

export function LineView({ days, viewSwitch }: LineViewProps): ReactElement {
  const { t } = useTranslation();
  const [touchedDay, setTouchedDay] = useState<Day>();
  const touched = days.find(({ day }) => day === touchedDay);
  const { dayCount, loggedDayCount, perLoggedDay } = habitFigures(days);
  const today = useToday();
  // Today is not over, and counting it would add a day after every breakfast.
  const { loggedDaysWithNone } = habitFigures(days.filter(({ day }) => day < today));

  return (
    <View>
      <Card>
        <LeadFigure
          caption={t('habit.daysLogged', { logged: loggedDayCount, count: dayCount })}
          figure={perLoggedDay.toFixed(1)}
          unit={t('habit.aDay')}
        >
          {viewSwitch}
        </LeadFigure>
        <LineChart days={days} touched={touched} onTouch={setTouchedDay} />
        {loggedDaysWithNone > 0 && (
          <Text size="caption">{t('habit.daysWithNone', { count: loggedDaysWithNone })}</Text>
        )}
      </Card>
      {touched && <TouchedDay days={days} touched={touched} onStep={setTouchedDay} />}
    </View>
  );
}
