import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Icon, type IconName } from '../../atoms/Icon';
import { themedStyles } from '../../theme/themed';
import { radius } from '../../theme/tokens';

interface IconWellProps {
  icon: IconName;
}

export function IconWell({ icon }: IconWellProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.well}>
      <Icon name={icon} size={18} />
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  well: {
    width: 34,
    height: 34,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.control,
    backgroundColor: palette.well,
  },
}));
