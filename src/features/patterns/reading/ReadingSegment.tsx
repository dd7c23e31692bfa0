import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { readKeptReadings } from '@/diary/readings/keptReadings';
import { BlankSlate } from '@/shared/components/page/BlankSlate';
import { pageStyles } from '@/shared/components/page/PageScroll';
import { useDiaryQuery } from '@/shared/hooks/useDiaryQuery';
import { KeptReading } from './KeptReading';
import { RunCard } from './RunCard';

export function ReadingSegment(): ReactElement {
  const { t } = useTranslation();
  const readings = useDiaryQuery(readKeptReadings);

  return (
    <FlashList
      data={readings}
      keyExtractor={(reading) => reading.id}
      renderItem={({ item }) => <KeptReading reading={item} />}
      // Holding the old readings in place would push a new one above the top edge.
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={pageStyles.content}
      ListHeaderComponent={RunCard}
      ListEmptyComponent={
        <BlankSlate
          icon="reader-outline"
          title={t('reading.empty.title')}
          hint={t('reading.empty.hint')}
        />
      }
    />
  );
}
