import type { ComponentProps, ReactElement } from 'react';
import { ScrollView } from 'react-native';
import { themedStyles } from '../../theme/themed';
import { GUTTER } from '../../theme/tokens';
import { BlankSlate } from './BlankSlate';

/** A whole screen that says why the app cannot go on as usual. It needs no diary and no router. */
export function TroublePage(props: ComponentProps<typeof BlankSlate>): ReactElement {
  const styles = useStyles();
  return (
    <ScrollView style={styles.page} contentContainerStyle={styles.content}>
      <BlankSlate {...props} />
    </ScrollView>
  );
}

const useStyles = themedStyles((palette) => ({
  page: { backgroundColor: palette.page },
  content: { flexGrow: 1, justifyContent: 'center', padding: GUTTER },
}));
