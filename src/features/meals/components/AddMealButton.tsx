import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Icon } from '@/shared/atoms/Icon';
import { Touchable } from '@/shared/atoms/Touchable';
import { themedStyles } from '@/shared/theme/themed';
import { GUTTER, radius } from '@/shared/theme/tokens';

const SIZE = 56;

/** The room that a list leaves at its end, so that its last row can scroll clear of the button. */
export const ADD_BUTTON_CLEARANCE = SIZE + 2 * GUTTER;

export function AddMealButton(): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  const styles = useStyles();

  return (
    <Touchable
      label={t('common.addMeal')}
      style={styles.button}
      onPress={() => router.navigate('/meal/new')}
    >
      <Icon name="add" size={28} tone="onInk" />
    </Touchable>
  );
}

const useStyles = themedStyles((palette) => ({
  button: {
    position: 'absolute',
    right: GUTTER,
    bottom: GUTTER,
    width: SIZE,
    height: SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.card,
    backgroundColor: palette.ink,
  },
}));
