import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { removeReading } from '@/diary/readings/keptReadings';
import { momentIn } from '@/domain/moment';
import { readingSections, type Reading } from '@/domain/reading';
import { Card } from '@/shared/atoms/Card';
import { Footnote } from '@/shared/atoms/Footnote';
import { GlyphButton } from '@/shared/atoms/GlyphButton';
import { Text } from '@/shared/atoms/Text';
import { GroupHeading } from '@/shared/components/page/GroupHeading';
import { useDiaryWrite } from '@/shared/hooks/useDiaryWrite';
import { useTimeWords } from '@/shared/hooks/useTimeWords';
import { useServices } from '@/shared/providers/ServicesContext';
import { themedStyles } from '@/shared/theme/themed';
import { space } from '@/shared/theme/tokens';
import { QuietLine, SCOPE_ICONS } from './QuietLine';

interface KeptReadingProps {
  reading: Reading;
}

export function KeptReading({ reading }: KeptReadingProps): ReactElement {
  const { t } = useTranslation();
  const { clock, feedback } = useServices();
  const styles = useStyles();
  const write = useDiaryWrite();
  const when = useTimeWords().dayAndTime(momentIn(clock.zone, reading.createdAt));

  async function handleDelete(): Promise<void> {
    const isSure = await feedback.confirm(t('reading.deleteQuestion', { returnObjects: true }));
    if (isSure) write((diary) => removeReading(diary, reading.id));
  }

  return (
    <View>
      <GroupHeading title={when} summary={t('reading.entries', { count: reading.entryCount })} />
      <Card>
        {readingSections(reading.text).map(({ heading, paragraphs }, index) => (
          <View key={index} style={styles.section}>
            {heading !== undefined && (
              <Text role="heading" isStrong>
                {heading}
              </Text>
            )}
            <View style={styles.paragraphs}>
              {paragraphs.map((paragraph, position) => (
                <Text key={position} selectable>
                  {paragraph}
                </Text>
              ))}
            </View>
          </View>
        ))}
        <View style={styles.foot}>
          <QuietLine
            icon={SCOPE_ICONS[reading.scope]}
            text={t(`reading.source.${reading.scope}`)}
          />
          <GlyphButton
            icon="trash-outline"
            label={t('reading.deleteLabel', { when })}
            tone="muted"
            style={styles.delete}
            onPress={handleDelete}
          />
        </View>
      </Card>
      <Footnote>{t('reading.disclaimer')}</Footnote>
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  section: { gap: space.xs },
  paragraphs: { gap: space.sm },
  foot: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    marginBottom: -space.md,
    paddingTop: space.xs,
    borderTopWidth: 1,
    borderColor: palette.hairline,
  },
  delete: { marginRight: -space.md },
}));
