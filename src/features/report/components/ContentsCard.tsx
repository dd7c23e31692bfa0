import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { ReportContents } from '@/diary/report/readReportContents';
import { paperIn } from '@/domain/report/paper';
import { Card } from '@/shared/atoms/Card';
import { Text } from '@/shared/atoms/Text';
import { GroupHeading } from '@/shared/components/page/GroupHeading';
import { useRegion } from '@/shared/store/ambient';
import { space } from '@/shared/theme/tokens';
import { PageSketch } from './PageSketch';

interface ContentsCardProps {
  contents: ReportContents;
}

export function ContentsCard({ contents }: ContentsCardProps): ReactElement {
  const { t } = useTranslation();
  const paper = paperIn(useRegion().country);

  return (
    <>
      <GroupHeading
        title={t('report.contents')}
        summary={t('report.format', { paper: paper.name })}
      />
      <Card style={styles.card}>
        <PageSketch typeCounts={contents.typeCounts} />
        <View accessible style={styles.words}>
          <Text size="heading" isStrong>
            {t('report.movementCount', { count: contents.movementCount })}
          </Text>
          <Text size="heading" isStrong>
            {t('report.mealCount', { count: contents.mealCount })}
          </Text>
          <Text size="caption" tone="muted" style={styles.outline}>
            {t('report.outline')}
          </Text>
        </View>
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: space.lg },
  words: { flex: 1 },
  outline: { marginTop: space.xs },
});
