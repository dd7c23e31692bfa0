import type { PropsWithChildren, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Tally } from '@/domain/backup/diaryCopy';
import { Card } from '@/shared/atoms/Card';
import { Text } from '@/shared/atoms/Text';
import { useLanguage } from '@/shared/store/ambient';
import { themedStyles } from '@/shared/theme/themed';
import { space } from '@/shared/theme/tokens';

const KINDS = ['meals', 'movements', 'photos'] as const;

interface TallyCardProps extends PropsWithChildren {
  tally: Tally;
}

/** Three large figures for what a diary or a file holds. Its children go under a hairline. */
export function TallyCard({ tally, children }: TallyCardProps): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const styles = useStyles();
  const columns = KINDS.map((kind) => ({
    figure: tally[kind].toLocaleString(language),
    unit: t(`backup.tally.${kind}`, { count: tally[kind] }),
  }));

  return (
    <Card>
      <View style={styles.columns}>
        {columns.map((column) => (
          <View
            key={column.unit}
            accessible
            aria-label={t('backup.tally.spoken', column)}
            style={styles.column}
          >
            <Text size="title" isStrong isTight>
              {column.figure}
            </Text>
            <Text size="caption" tone="muted">
              {column.unit}
            </Text>
          </View>
        ))}
      </View>
      {children && <View style={styles.more}>{children}</View>}
    </Card>
  );
}

const useStyles = themedStyles((palette) => ({
  columns: { flexDirection: 'row', flexWrap: 'wrap', gap: space.md },
  column: { flexGrow: 1, minWidth: 64 },
  more: { gap: space.sm, paddingTop: space.md, borderTopWidth: 1, borderColor: palette.hairline },
}));
