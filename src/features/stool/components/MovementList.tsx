import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useScrollToTop } from 'expo-router';
import { useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { readMovementPage } from '@/diary/movements/readMovements';
import { groupedBy } from '@/domain/collections';
import type { Movement } from '@/domain/movement';
import type { Day } from '@/domain/time';
import { BlankSlate } from '@/shared/components/page/BlankSlate';
import { useDiaryPages } from '@/shared/hooks/useDiaryPages';
import { GUTTER } from '@/shared/theme/tokens';
import { MovementDay } from './MovementDay';
import { NoneToday } from './NoneToday';
import { TOAST_CLEARANCE } from './UndoToast';

interface MovementListProps {
  onOpenGuide: () => void;
}

export function MovementList({ onOpenGuide }: MovementListProps): ReactElement {
  const { t } = useTranslation();
  const { entries, readMore } = useDiaryPages(readMovementPage);
  const list = useRef<FlashListRef<[Day, Movement[]]>>(null);
  useScrollToTop(list);

  return (
    <FlashList
      ref={list}
      data={[...groupedBy(entries, (movement) => movement.day)]}
      keyExtractor={([day]) => day}
      renderItem={({ item: [day, movements] }) => <MovementDay day={day} movements={movements} />}
      // Holding the old rows in place would leave a new movement above the top edge.
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={styles.content}
      ListHeaderComponent={entries.length > 0 ? <NoneToday lastDay={entries[0].day} /> : null}
      ListEmptyComponent={
        <BlankSlate
          icon="water-outline"
          title={t('stool.empty.title')}
          hint={t('stool.empty.hint')}
          action={{ label: t('stool.empty.action'), onPress: onOpenGuide }}
        />
      }
      onEndReached={readMore}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: GUTTER, paddingBottom: TOAST_CLEARANCE },
});
