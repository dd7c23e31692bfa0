import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { RestorePreview } from '@/diary/backup/restoreDiary';
import { momentIn } from '@/domain/moment';
import { ErrorLine } from '@/shared/atoms/ErrorLine';
import { Text } from '@/shared/atoms/Text';
import { spokenRow } from '@/shared/components/rows/spokenRow';
import { useTimeWords } from '@/shared/hooks/useTimeWords';
import { useServices } from '@/shared/providers/ServicesContext';
import { useLanguage } from '@/shared/store/ambient';
import { space } from '@/shared/theme/tokens';
import { TallyCard } from './TallyCard';

interface PreviewCardProps {
  preview: RestorePreview;
}

export function PreviewCard({ preview }: PreviewCardProps): ReactElement {
  const { t } = useTranslation();
  const { clock } = useServices();
  const language = useLanguage();
  const words = useTimeWords();
  const { period, missingPhotos } = preview;

  const facts = [
    { name: 'madeAt', value: words.dayAndTime(momentIn(clock.zone, preview.exportedAt)) },
    { name: 'firstEntry', value: period && words.day(period.first) },
    { name: 'lastEntry', value: period && words.day(period.last) },
    { name: 'knownEntries', value: preview.knownEntries.toLocaleString(language) },
    { name: 'newEntries', value: preview.newEntries.toLocaleString(language) },
  ] as const;
  const lines = facts
    .filter((fact) => fact.value !== undefined)
    .map(({ name, value }) => ({ label: t(`backup.restore.${name}`), value }));

  return (
    <TallyCard tally={preview.held}>
      {lines.map(({ label, value }) => (
        <View key={label} accessible aria-label={spokenRow(label, value)} style={styles.line}>
          <Text tone="muted">{label}</Text>
          <Text isStrong>{value}</Text>
        </View>
      ))}
      {missingPhotos > 0 && (
        <ErrorLine message={t('backup.restore.missingPhotos', { count: missingPhotos })} />
      )}
    </TallyCard>
  );
}

const styles = StyleSheet.create({
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: space.md,
  },
});
