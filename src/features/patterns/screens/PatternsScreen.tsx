import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Segments } from '@/shared/atoms/Segments';
import { TabPage } from '@/shared/components/page/TabPage';
import { GUTTER, space } from '@/shared/theme/tokens';
import { HabitSegment } from '../habit/HabitSegment';
import { MapSegment } from '../map/MapSegment';
import { ReadingSegment } from '../reading/ReadingSegment';

const SEGMENTS = ['map', 'habit', 'reading'] as const;

export default function PatternsScreen(): ReactElement {
  const { t } = useTranslation();
  const [segment, setSegment] = useState<(typeof SEGMENTS)[number]>('map');

  return (
    <TabPage title={t('shell.tabs.patterns')}>
      <View style={styles.segments}>
        <Segments
          label={t('shell.tabs.patterns')}
          options={SEGMENTS}
          value={segment}
          nameOf={(name) => t(`shell.patterns.${name}`)}
          onChange={setSegment}
        />
      </View>
      {segment === 'map' && <MapSegment />}
      {segment === 'habit' && <HabitSegment />}
      {segment === 'reading' && <ReadingSegment />}
    </TabPage>
  );
}

const styles = StyleSheet.create({
  segments: { paddingHorizontal: GUTTER, paddingBottom: space.md },
});
