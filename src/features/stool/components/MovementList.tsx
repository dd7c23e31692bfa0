import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useScrollToTop } from 'expo-router';
import { useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { readMovementPage } from '@/diary/movements/readMovements';
import { CardSlice } from '@/shared/atoms/Card';
import { MovementRow } from '@/shared/components/entries/MovementRow';
import { BlankSlate } from '@/shared/components/page/BlankSlate';
import { DayHeading } from '@/shared/components/page/DayHeading';
import { useDiaryPages } from '@/shared/hooks/useDiaryPages';
import { GUTTER, space } from '@/shared/theme/tokens';
import { movementListItems, type MovementListItem } from '../movementListItems';
import { TOAST_CLEARANCE } from './UndoToast';

interface MovementListProps {
  onOpenGuide: () => void;
}

export function MovementList({ onOpenGuide }: MovementListProps): ReactElement {
  const { t } = useTranslation();
  const { entries, readMore } = useDiaryPages(readMovementPage);
  const list = useRef<FlashListRef<MovementListItem>>(null);
  useScrollToTop(list);

  return (
    <FlashList
      ref={list}
      data={movementListItems(entries)}
      keyExtractor={(item) => item.key}
      getItemType={(item) => item.kind}
      renderItem={({ item, index }) =>
        item.kind === 'day' ? (
          <DayHeading
            day={item.day}
            summary={t('stool.movements', { count: item.count })}
            style={index === 0 && styles.firstHeading}
          />
        ) : (
          <CardSlice isFirst={item.isFirst} isLast={item.isLast}>
            <MovementRow movement={item.movement} />
          </CardSlice>
        )
      }
      // Holding the old rows in place would leave a new movement above the top edge.
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={styles.content}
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
  firstHeading: { paddingTop: space.sm },
});
