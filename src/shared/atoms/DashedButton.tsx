import type { ReactElement } from 'react';
import { themedStyles } from '../theme/themed';
import { radius, space } from '../theme/tokens';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface DashedButtonProps {
  icon: IconName;
  label: string;
  onPress: () => void;
}

/** The empty place of something that can be added. Several in a row share its width. */
export function DashedButton({ icon, label, onPress }: DashedButtonProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable label={label} style={styles.button} onPress={onPress}>
      <Icon name={icon} tone="muted" />
      <Text tone="muted" style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = themedStyles((palette) => ({
  button: {
    flexGrow: 1,
    minWidth: '45%',
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    padding: space.sm,
    borderRadius: radius.control,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: palette.outline,
  },
  label: { flexShrink: 1 },
}));
