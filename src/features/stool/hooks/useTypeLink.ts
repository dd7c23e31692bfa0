import { useLocalSearchParams, useNavigation } from 'expo-router';
import type { NavigationProp } from 'expo-router/react-navigation';
import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { typeFromText } from '@/domain/bristol';
import { useConfirmDiscard } from '@/shared/hooks/useConfirmDiscard';
import { useDiary } from '@/shared/providers/DiaryContext';
import { useOverlays } from '@/shared/store/overlays';

type LinkParams = { type?: string | string[] };

/** `/stool?type=6` opens Details with that type. Any app can fire a link, so it never saves. */
export function useTypeLink(): void {
  const { t } = useTranslation();
  const { type } = useLocalSearchParams<LinkParams>();
  const navigation = useNavigation<NavigationProp<{ stool: LinkParams }>>();
  const diary = useDiary();
  const confirmDiscard = useConfirmDiscard();
  const isDetailsOpen = useOverlays((overlays) => overlays.movement !== undefined);
  const openMovement = useOverlays((overlays) => overlays.openMovement);
  const notify = useOverlays((overlays) => overlays.notify);

  const follow = useEffectEvent(async (text: string) => {
    const bristol = typeFromText(text);
    if (!bristol) return notify(t('stool.badLink'));
    if (isDetailsOpen && !(await confirmDiscard())) return;
    openMovement({ id: diary.newId(), start: { bristol } });
  });

  useEffect(() => {
    if (type === undefined) return;
    // A tab keeps its parameters, so the same link would otherwise work only once.
    navigation.setParams({ type: undefined });
    void follow(String(type));
  }, [navigation, type]);
}
