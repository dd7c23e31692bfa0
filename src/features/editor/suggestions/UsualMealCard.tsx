import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { BLANK_DRAFT, withMealAgain } from '@/domain/draft/mealDraft';
import type { Meal } from '@/domain/meal';
import { Icon } from '@/shared/atoms/Icon';
import { Text } from '@/shared/atoms/Text';
import { Touchable } from '@/shared/atoms/Touchable';
import { spokenRow } from '@/shared/components/rows/spokenRow';
import { useTimeWords } from '@/shared/hooks/useTimeWords';
import { themedStyles } from '@/shared/theme/themed';
import { radius, space } from '@/shared/theme/tokens';

/** Leaves the edge of the next card in view on the narrowest phone. */
const MOST_WIDTH = 272;

interface UsualMealCardProps {
  meal: Meal;
  count: number;
  onFill: () => void;
  onLog: () => void;
}

/** Its words fill the form, and its button saves the meal at once. */
export function UsualMealCard({ meal, count, onFill, onLog }: UsualMealCardProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { text } = withMealAgain(BLANK_DRAFT, meal);
  const facts = [t('suggestions.again.times', { count }), useTimeWords().day(meal.day)];

  return (
    <View style={styles.card}>
      <Touchable
        label={spokenRow(t('suggestions.again.fill', { text }), ...facts)}
        style={styles.words}
        onPress={onFill}
      >
        <Text isStrong numberOfLines={2}>
          {text}
        </Text>
        <Text size="caption" tone="muted">
          {facts.join(' · ')}
        </Text>
      </Touchable>
      <Touchable
        label={t('suggestions.again.logLabel', { text })}
        style={styles.log}
        onPress={onLog}
      >
        <Icon name="checkmark" />
        <Text size="small" isStrong isTight>
          {t('suggestions.again.log')}
        </Text>
      </Touchable>
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  card: {
    maxWidth: MOST_WIDTH,
    flexDirection: 'row',
    alignItems: 'center',
    paddingRight: space.sm,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: palette.hairline,
    backgroundColor: palette.card,
  },
  words: {
    flexShrink: 1,
    alignSelf: 'stretch',
    justifyContent: 'center',
    padding: space.md,
    paddingLeft: space.lg,
  },
  log: {
    minWidth: 48,
    minHeight: 48,
    alignItems: 'center',
    justifyContent: 'center',
    padding: space.xs,
    borderRadius: radius.control,
    backgroundColor: palette.well,
  },
}));
