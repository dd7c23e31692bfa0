import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ReadingScope } from '@/domain/reading';
import { Icon, type IconName } from '@/shared/atoms/Icon';
import { Text } from '@/shared/atoms/Text';
import { space } from '@/shared/theme/tokens';

export const SCOPE_ICONS: Record<ReadingScope, IconName> = {
  last30: 'lock-closed-outline',
  sixMonths: 'cloud-outline',
};

interface QuietLineProps {
  icon: IconName;
  text: string;
}

export function QuietLine({ icon, text }: QuietLineProps): ReactElement {
  return (
    <View style={styles.line}>
      <Icon name={icon} size={16} tone="muted" />
      <Text size="caption" tone="muted" style={styles.text}>
        {text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexShrink: 1, flexDirection: 'row', gap: space.sm },
  text: { flexShrink: 1 },
});
