import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Text } from '../../atoms/Text';
import { themedStyles } from '../../theme/themed';
import { GUTTER, space } from '../../theme/tokens';

interface TabPageProps extends PropsWithChildren {
  title: string;
  /** A button at the end of the title's line. */
  action?: ReactNode;
}

/** A tab's large title over its content, which brings its own scrolling and gutter. */
export function TabPage({ title, action, children }: TabPageProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.page, { paddingTop: insets.top }]}>
      <View style={styles.head}>
        <Text role="heading" size="title" isStrong isTight style={styles.title}>
          {title}
        </Text>
        {action}
      </View>
      {children}
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  page: { flex: 1, backgroundColor: palette.page },
  head: { flexDirection: 'row', alignItems: 'center', paddingHorizontal: GUTTER },
  title: { flex: 1, paddingVertical: space.md },
}));
