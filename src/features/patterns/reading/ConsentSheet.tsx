import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { payloadLines } from '@/domain/remote/payloadLines';
import type { ReadingPayload } from '@/domain/remote/readingPayload';
import { Button } from '@/shared/atoms/Button';
import { RowCard } from '@/shared/atoms/Card';
import { Text } from '@/shared/atoms/Text';
import { IconWell } from '@/shared/components/rows/IconWell';
import { RowLayout } from '@/shared/components/rows/RowLayout';
import { Sheet } from '@/shared/components/sheet/Sheet';
import { themedStyles } from '@/shared/theme/themed';
import { radius, space } from '@/shared/theme/tokens';

interface ConsentSheetProps {
  payload: ReadingPayload;
  onAgree: () => void;
  onClose: () => void;
}

/** Asked before every six-month reading. */
export function ConsentSheet({ payload, onAgree, onClose }: ConsentSheetProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const [isShown, setIsShown] = useState(false);

  const footer = (
    <View style={styles.buttons}>
      <Button label={t('common.cancel')} look="outlined" onPress={onClose} />
      <Button label={t('reading.consent.agree')} style={styles.agree} onPress={onAgree} />
    </View>
  );

  return (
    <Sheet title={t('reading.consent.title')} footer={footer} onClose={onClose}>
      <View style={styles.content}>
        <Text tone="muted">{t('reading.consent.where')}</Text>
        <RowCard>
          <RowLayout
            lead={<IconWell icon="stats-chart-outline" />}
            title={t('reading.consent.summary', { count: payload.summary.loggedDays })}
            detail={t('reading.consent.summaryDetail')}
          />
          <RowLayout
            lead={<IconWell icon="list-outline" />}
            title={t('reading.consent.entries', { count: payload.entries.length })}
            detail={t('reading.consent.entriesDetail')}
          />
          <RowLayout
            lead={<IconWell icon="lock-closed-outline" />}
            title={t('reading.consent.kept')}
            detail={t('reading.consent.keptDetail')}
          />
        </RowCard>
        <Button
          label={isShown ? t('reading.consent.hide') : t('reading.consent.show')}
          look="outlined"
          onPress={() => setIsShown(!isShown)}
        />
        {isShown && (
          <View role="list" style={styles.payload}>
            {payloadLines(payload).map((line, index) => (
              <Text key={index} role="listitem" size="small" selectable>
                {line}
              </Text>
            ))}
          </View>
        )}
      </View>
    </Sheet>
  );
}

const useStyles = themedStyles((palette) => ({
  content: { gap: space.md },
  payload: {
    gap: space.sm,
    padding: space.md,
    borderRadius: radius.control,
    backgroundColor: palette.well,
  },
  buttons: { flexDirection: 'row', gap: space.sm },
  agree: { flex: 1 },
}));
