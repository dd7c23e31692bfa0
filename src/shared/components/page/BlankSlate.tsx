import type { PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '../../atoms/Button';
import { Icon, type IconName } from '../../atoms/Icon';
import { Text } from '../../atoms/Text';
import { themedStyles } from '../../theme/themed';
import { radius, space } from '../../theme/tokens';

interface BlankSlateProps extends PropsWithChildren {
  icon: IconName;
  title: string;
  hint?: string;
  /** The one next step. */
  action?: { label: string; onPress: () => void };
}

/** Stands where a list or a chart has nothing to show yet. */
export function BlankSlate({ icon, title, hint, action, children }: BlankSlateProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.slate}>
      <View style={styles.disc}>
        <Icon name={icon} size={28} tone="muted" />
      </View>
      <Text role="heading" size="heading" isStrong style={styles.words}>
        {title}
      </Text>
      {hint !== undefined && (
        <Text tone="muted" style={styles.words}>
          {hint}
        </Text>
      )}
      {children}
      {action && <Button {...action} style={styles.action} />}
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  slate: {
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.xxl,
  },
  disc: {
    width: 64,
    height: 64,
    alignItems: 'center',
    justifyContent: 'center',
    marginBottom: space.sm,
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: palette.hairline,
    backgroundColor: palette.card,
  },
  words: { maxWidth: 320, textAlign: 'center' },
  action: { marginTop: space.md },
}));
