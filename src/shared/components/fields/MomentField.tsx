import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';
import { momentIn, movedOnWall, wallTimeOf, type Moment, type WallTime } from '@/domain/moment';
import { Chip } from '../../atoms/Chip';
import { ChipCloud } from '../../atoms/ChipGroups';
import { ErrorLine } from '../../atoms/ErrorLine';
import { useTimeWords } from '../../hooks/useTimeWords';
import { useServices } from '../../providers/ServicesContext';
import { useNow, useRegion, useToday } from '../../store/ambient';
import { space } from '../../theme/tokens';
import { GroupHeading } from '../page/GroupHeading';
import { AgoChips } from './AgoChips';

interface MomentFieldProps {
  /** Null means now. */
  value: Moment | null;
  /** A saved entry is corrected with the picker, so it gets no "Now" or "1 h ago". */
  hasShortcuts: boolean;
  error: string | undefined;
  onChange: (value: Moment | null) => void;
}

/** When a meal or a movement happened. */
export function MomentField({
  value,
  hasShortcuts,
  error,
  onChange,
}: MomentFieldProps): ReactElement {
  const { t } = useTranslation();
  const { clock, WallTimePicker } = useServices();
  const words = useTimeWords();
  const region = useRegion();
  const today = useToday();
  const now = useNow();
  const [isPicking, setIsPicking] = useState(false);
  const [firstValue] = useState(value);
  const shown = value ?? momentIn(clock.zone, now);
  const when = words.dayAndTime(shown);

  function handleShortcut(moment: Moment | null): void {
    setIsPicking(false);
    onChange(moment);
  }

  function handleWallTime(wall: WallTime): void {
    const first = firstValue ?? momentIn(clock.zone, clock.now());
    // The same minute keeps its seconds, which say whether a meal or a movement came first.
    onChange(wall === wallTimeOf(first) ? first : movedOnWall(clock.zone, shown, wall));
  }

  function handlePick(): void {
    Keyboard.dismiss();
    setIsPicking(!isPicking);
  }

  const pickChip = (
    <Chip
      icon="time-outline"
      text={hasShortcuts ? t('time.pick') : when}
      label={`${t('time.pickLabel')}, ${when}`}
      onPress={handlePick}
    />
  );

  return (
    <View style={styles.field}>
      {hasShortcuts ? (
        <View>
          <GroupHeading title={t('time.when')} summary={when} />
          <ChipCloud>
            <AgoChips value={value} onChange={handleShortcut} />
            {pickChip}
          </ChipCloud>
        </View>
      ) : (
        <View style={styles.oneLine}>
          <GroupHeading title={t('time.when')} />
          {pickChip}
        </View>
      )}
      {isPicking && (
        <WallTimePicker
          label={t('time.dateAndTime')}
          mode="datetime"
          value={wallTimeOf(shown)}
          lastDay={today}
          region={region}
          onChange={handleWallTime}
          onClose={() => setIsPicking(false)}
        />
      )}
      <ErrorLine message={error} />
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: space.sm },
  oneLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'flex-end',
    justifyContent: 'space-between',
    paddingTop: space.sm,
  },
});
