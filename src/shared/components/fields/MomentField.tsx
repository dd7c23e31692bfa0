import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';
import { momentIn, movedOnWall, wallTimeOf, type Moment } from '@/domain/moment';
import { HOUR, MINUTE, type Instant } from '@/domain/time';
import { Chip } from '../../atoms/Chip';
import { ChipCloud } from '../../atoms/ChipGroups';
import { ErrorLine } from '../../atoms/ErrorLine';
import { useTimeWords } from '../../hooks/useTimeWords';
import { useServices } from '../../providers/ServicesContext';
import { useNow, useRegion, useToday } from '../../store/ambient';
import { space } from '../../theme/tokens';
import { GroupHeading } from '../page/GroupHeading';

const SHORTCUTS = [0, 30 * MINUTE, HOUR];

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
  const [lastShortcut, setLastShortcut] = useState<{ ago: number; at: Instant }>();
  const chosenAgo = lastShortcut?.at === value?.at ? lastShortcut?.ago : undefined;
  const shown = value ?? momentIn(clock.zone, now);
  const when = words.dayAndTime(shown);

  function handleShortcut(ago: number): void {
    const at = clock.now() - ago;
    setIsPicking(false);
    setLastShortcut({ ago, at });
    onChange(ago === 0 ? null : momentIn(clock.zone, at));
  }

  function handlePick(): void {
    Keyboard.dismiss();
    setIsPicking(!isPicking);
  }

  return (
    <View>
      <GroupHeading title={t('time.when')} summary={hasShortcuts ? when : undefined} />
      <View style={styles.controls}>
        <ChipCloud>
          {hasShortcuts &&
            SHORTCUTS.map((ago) => (
              <Chip
                key={ago}
                text={ago === 0 ? t('time.now') : t('time.ago', { span: words.span(ago) })}
                isSelected={ago === 0 ? value === null : ago === chosenAgo}
                onPress={() => handleShortcut(ago)}
              />
            ))}
          <Chip
            icon="time-outline"
            text={hasShortcuts ? t('time.pick') : when}
            label={`${t('time.pickLabel')}, ${when}`}
            onPress={handlePick}
          />
        </ChipCloud>
        {isPicking && (
          <WallTimePicker
            label={t('time.dateAndTime')}
            mode="datetime"
            value={wallTimeOf(shown)}
            lastDay={today}
            region={region}
            onChange={(wall) => onChange(movedOnWall(clock.zone, shown, wall))}
            onClose={() => setIsPicking(false)}
          />
        )}
        <ErrorLine message={error} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  controls: { gap: space.sm },
});
