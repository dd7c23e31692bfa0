import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import Animated, { FadeIn } from 'react-native-reanimated';
import { CHIP_HEIGHT } from '@/shared/atoms/Chip';
import { Icon } from '@/shared/atoms/Icon';
import { Text } from '@/shared/atoms/Text';
import { Touchable } from '@/shared/atoms/Touchable';
import { themedStyles } from '@/shared/theme/themed';
import { radius, space } from '@/shared/theme/tokens';

const HIT_SLOP = { top: space.xs, bottom: space.xs, right: space.sm };

interface FoodChipProps {
  name: string;
  onRename: () => void;
  onRemove: () => void;
}

/** A food of the meal. Its name renames it, and its cross removes it. */
export function FoodChip({ name, onRename, onRemove }: FoodChipProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();

  return (
    <Animated.View entering={FadeIn} hitSlop={HIT_SLOP} style={styles.chip}>
      <Touchable
        label={t('editor.foods.rename', { name })}
        hitSlop={space.xs}
        style={styles.name}
        onPress={onRename}
      >
        <Text tone="onInk" isStrong numberOfLines={1}>
          {name}
        </Text>
      </Touchable>
      <Touchable
        label={t('editor.foods.remove', { name })}
        hitSlop={HIT_SLOP}
        style={styles.cross}
        onPress={onRemove}
      >
        <Icon name="close" size={16} tone="onInk" />
      </Touchable>
    </Animated.View>
  );
}

const useStyles = themedStyles((palette) => ({
  chip: {
    minHeight: CHIP_HEIGHT,
    maxWidth: '100%',
    flexDirection: 'row',
    borderRadius: radius.pill,
    backgroundColor: palette.ink,
  },
  name: { flexShrink: 1, justifyContent: 'center', paddingLeft: space.lg },
  cross: { justifyContent: 'center', paddingLeft: space.sm, paddingRight: space.md },
}));
