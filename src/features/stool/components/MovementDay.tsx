import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Movement } from '@/domain/movement';
import type { Day } from '@/domain/time';
import { RowCard } from '@/shared/atoms/Card';
import { MovementRow } from '@/shared/components/entries/MovementRow';
import { DayHeading } from '@/shared/components/page/DayHeading';
import { space } from '@/shared/theme/tokens';

interface MovementDayProps {
  day: Day;
  movements: readonly Movement[];
}

export function MovementDay({ day, movements }: MovementDayProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={styles.day}>
      <DayHeading
        day={day}
        summary={t('stool.movements', { count: movements.length })}
        style={styles.heading}
      />
      <RowCard>
        {movements.map((movement) => (
          <MovementRow key={movement.id} movement={movement} />
        ))}
      </RowCard>
    </View>
  );
}

const styles = StyleSheet.create({
  day: { paddingBottom: space.lg },
  heading: { paddingTop: space.sm },
});
