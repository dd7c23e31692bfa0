import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { movedToDay } from '@/domain/moment';
import type { Day } from '@/domain/time';
import { DashedButton } from '@/shared/atoms/DashedButton';
import { useDiary } from '@/shared/providers/DiaryContext';
import { useToday } from '@/shared/store/ambient';
import { useOverlays } from '@/shared/store/overlays';
import { space } from '@/shared/theme/tokens';

interface AddOnDayProps {
  day: Day;
}

/** An entry for today starts at "Now", and one for an earlier day at this time on that day. */
export function AddOnDay({ day }: AddOnDayProps): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  const diary = useDiary();
  const isToday = day === useToday();
  const openMovement = useOverlays((overlays) => overlays.openMovement);

  function handleMeal(): void {
    router.navigate({ pathname: '/meal/new', params: { day } });
  }

  function handleMovement(): void {
    const start = isToday ? diary.now() : movedToDay(diary.clock.zone, diary.now(), day);
    openMovement({ id: diary.newId(), start });
  }

  return (
    <View style={styles.buttons}>
      <DashedButton icon="restaurant-outline" label={t('common.addMeal')} onPress={handleMeal} />
      <DashedButton
        icon="water-outline"
        label={t('calendar.addMovement')}
        onPress={handleMovement}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm, paddingTop: space.sm },
});
