import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '../../atoms/Text';
import { TextButton } from '../../atoms/TextButton';
import { space } from '../../theme/tokens';

interface GroupHeadingProps {
  title: string;
  summary?: string;
  action?: { label: string; onPress: () => void };
}

/** Sits over a card or a field, with a summary or an action at its right end. */
export function GroupHeading({ title, summary, action }: GroupHeadingProps): ReactElement {
  return (
    <View style={styles.heading}>
      <Text role="heading" size="caption" tone="muted" isStrong style={styles.words}>
        {title}
      </Text>
      {summary !== undefined && (
        <Text size="caption" tone="muted" style={styles.words}>
          {summary}
        </Text>
      )}
      {action && (
        <View style={styles.action}>
          <TextButton {...action} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: space.md,
    paddingHorizontal: space.xs,
    paddingTop: space.lg,
    paddingBottom: space.sm,
  },
  words: { flexShrink: 1 },
  // The button keeps its touch area without making the heading taller.
  action: { marginVertical: -space.md },
});
