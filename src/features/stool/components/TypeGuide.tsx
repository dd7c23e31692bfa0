import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { BANDS, typesIn, type BristolType } from '@/domain/bristol';
import { spokenType, typeDescription, typeTitle } from '@/i18n/stoolWords';
import { RowCard } from '@/shared/atoms/Card';
import { Footnote } from '@/shared/atoms/Footnote';
import { Touchable } from '@/shared/atoms/Touchable';
import { TypeTile } from '@/shared/components/bristol/TypeMarks';
import { GroupHeading } from '@/shared/components/page/GroupHeading';
import { RowLayout } from '@/shared/components/rows/RowLayout';
import { spokenRow } from '@/shared/components/rows/spokenRow';
import { Sheet } from '@/shared/components/sheet/Sheet';
import { space } from '@/shared/theme/tokens';

interface TypeGuideProps {
  onLog: (type: BristolType) => void;
  onClose: () => void;
}

/** The scale in plain words, for someone who has never seen it. */
export function TypeGuide({ onLog, onClose }: TypeGuideProps): ReactElement {
  const { t } = useTranslation();

  function handlePress(type: BristolType): void {
    onLog(type);
    onClose();
  }

  return (
    <Sheet title={t('stool.guide.title')} subtitle={t('stool.guide.subtitle')} onClose={onClose}>
      <View style={styles.bands}>
        {BANDS.map((band) => (
          <View key={band}>
            <GroupHeading title={t(`scale.band.${band}`)} />
            <RowCard>
              {typesIn(band).map((type) => (
                <Touchable
                  key={type}
                  label={spokenRow(spokenType(t, type), typeDescription(t, type))}
                  onPress={() => handlePress(type)}
                >
                  <RowLayout
                    lead={<TypeTile type={type} />}
                    title={typeTitle(t, type)}
                    detail={typeDescription(t, type)}
                  />
                </Touchable>
              ))}
            </RowCard>
          </View>
        ))}
      </View>
      <Footnote>{t('stool.guide.about')}</Footnote>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  // The sheet's head already leaves the room that the first heading brings.
  bands: { marginTop: -space.lg },
});
