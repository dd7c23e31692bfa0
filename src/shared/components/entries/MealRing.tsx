import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { MealWithFollower } from '@/domain/follower';
import { Icon } from '../../atoms/Icon';
import { Text } from '../../atoms/Text';
import { themedStyles } from '../../theme/themed';
import { radius, space } from '../../theme/tokens';
import { TYPE_COLOURS } from '../../theme/typeColours';
import { StoredPicture } from '../photos/StoredPicture';

interface MealRingProps {
  meal: MealWithFollower;
}

/** The meal is never tinted: its ring and arrow take the colour of what followed. */
export function MealRing({ meal }: MealRingProps): ReactElement {
  const styles = useStyles();
  const photo = meal.photos.at(0);
  const type = meal.follower?.bristol;
  const colours = type && TYPE_COLOURS[type];

  return (
    <View style={[styles.ring, colours && { borderColor: colours.fill }]}>
      <View style={styles.inside}>
        <Icon name={meal.isDrink ? 'cafe-outline' : 'restaurant-outline'} size={18} tone="muted" />
        {photo && <StoredPicture photo={photo} />}
      </View>
      {colours && (
        <View style={[styles.arrow, { backgroundColor: colours.fill }]}>
          <Text size="small" isStrong allowFontScaling={false} style={{ color: colours.mark }}>
            →{type}
          </Text>
        </View>
      )}
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  ring: {
    width: 44,
    height: 44,
    padding: 2,
    borderRadius: radius.pill,
    borderWidth: 2,
    borderColor: palette.outline,
  },
  inside: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radius.pill,
    backgroundColor: palette.well,
  },
  arrow: {
    position: 'absolute',
    right: -8,
    bottom: -7,
    paddingHorizontal: space.xs,
    borderRadius: radius.pill,
    borderWidth: 1.5,
    borderColor: palette.card,
  },
}));
