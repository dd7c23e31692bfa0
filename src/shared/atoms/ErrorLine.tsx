import { useEffect, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useServices } from '../providers/ServicesContext';
import { space } from '../theme/tokens';
import { Icon } from './Icon';
import { Text } from './Text';

interface ErrorLineProps {
  message: string | undefined;
}

/** What went wrong, beside the field or button that it concerns. */
export function ErrorLine({ message }: ErrorLineProps): ReactNode {
  const { feedback } = useServices();

  useEffect(() => {
    if (message) feedback.announce(message);
  }, [feedback, message]);

  if (!message) return null;
  return (
    <View accessible role="alert" style={styles.line}>
      <Icon name="alert-circle" size={18} />
      <Text size="caption" isStrong style={styles.message}>
        {message}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', gap: space.xs, paddingHorizontal: space.xs },
  message: { flex: 1 },
});
