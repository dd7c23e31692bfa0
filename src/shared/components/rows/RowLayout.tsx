import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '../../atoms/Text';
import { space } from '../../theme/tokens';

interface RowLayoutProps extends PropsWithChildren {
  /** An icon, a ring or a tile. */
  lead?: ReactNode;
  title: string;
  detail?: string;
  /** A time or a short value, at the right. */
  value?: string;
  /** Cuts the title and the detail, for rows that show the user's own text. */
  maxLines?: number;
}

/** The shape of every row in a card. Its child, a chevron or a switch, comes last. */
export function RowLayout({
  lead,
  title,
  detail,
  value,
  maxLines,
  children,
}: RowLayoutProps): ReactElement {
  return (
    <View style={styles.row}>
      {lead}
      <View style={styles.words}>
        <Text isStrong numberOfLines={maxLines}>
          {title}
        </Text>
        {Boolean(detail) && (
          <Text size="caption" tone="muted" numberOfLines={maxLines}>
            {detail}
          </Text>
        )}
      </View>
      {Boolean(value) && (
        <Text size="caption" tone="muted" isFigure isTight style={styles.value}>
          {value}
        </Text>
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
  },
  words: { flex: 1 },
  value: { maxWidth: '35%', textAlign: 'right' },
});
