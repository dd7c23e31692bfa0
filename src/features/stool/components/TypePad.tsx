import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { BANDS, BRISTOL_TYPES, typesIn, type BristolType } from '@/domain/bristol';
import { Card } from '@/shared/atoms/Card';
import { Text } from '@/shared/atoms/Text';
import { TextButton } from '@/shared/atoms/TextButton';
import { themedStyles } from '@/shared/theme/themed';
import { GUTTER, space } from '@/shared/theme/tokens';
import { TYPE_BUTTON_GAP, TypeButton } from './TypeButton';

interface TypePadProps {
  onLog: (type: BristolType) => void;
  onOpenGuide: () => void;
}

/** The seven buttons over their three bands. It never scrolls away, so one tap is always enough. */
export function TypePad({ onLog, onOpenGuide }: TypePadProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();

  return (
    <View style={styles.pad}>
      <Card style={styles.card}>
        <View style={styles.row}>
          {BRISTOL_TYPES.map((type) => (
            <TypeButton key={type} type={type} onPress={onLog} />
          ))}
        </View>
        <View style={styles.row}>
          {BANDS.map((band) => {
            const buttons = typesIn(band).length;
            const width = { flexGrow: buttons, flexBasis: (buttons - 1) * TYPE_BUTTON_GAP };
            return (
              <View key={band} style={[styles.band, width]}>
                <Text size="caption" tone="muted" isTight>
                  {t(`scale.band.${band}`)}
                </Text>
              </View>
            );
          })}
        </View>
      </Card>
      <View style={styles.hintLine}>
        <Text size="caption" tone="muted" isTight style={styles.hint}>
          {t('stool.oneTap')}
        </Text>
        <TextButton label={t('stool.guide.title')} onPress={onOpenGuide} />
      </View>
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  pad: { paddingHorizontal: GUTTER },
  card: { padding: space.sm, gap: space.sm },
  row: { flexDirection: 'row', gap: TYPE_BUTTON_GAP },
  band: {
    alignItems: 'center',
    paddingTop: space.xs,
    borderTopWidth: 2,
    borderColor: palette.outline,
  },
  hintLine: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.xs,
  },
  hint: { flex: 1 },
}));
