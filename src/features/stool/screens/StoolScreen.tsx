import { Portal } from '@gorhom/portal';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip } from '@/shared/atoms/Chip';
import { TabPage } from '@/shared/components/page/TabPage';
import { useDiary } from '@/shared/providers/DiaryContext';
import { useOverlays } from '@/shared/store/overlays';
import { MovementList } from '../components/MovementList';
import { TypeGuide } from '../components/TypeGuide';
import { TypePad } from '../components/TypePad';
import { UndoToast } from '../components/UndoToast';
import { useOneTapLog } from '../hooks/useOneTapLog';
import { useTypeLink } from '../hooks/useTypeLink';

export default function StoolScreen(): ReactElement {
  const { t } = useTranslation();
  const diary = useDiary();
  const openMovement = useOverlays((overlays) => overlays.openMovement);
  const log = useOneTapLog();
  const [isGuideOpen, setIsGuideOpen] = useState(false);
  const openGuide = (): void => setIsGuideOpen(true);
  useTypeLink();

  return (
    <TabPage
      title={t('shell.tabs.stool')}
      action={
        <Chip
          icon="add"
          text={t('stool.earlier')}
          label={t('stool.earlierLabel')}
          onPress={() => openMovement({ id: diary.newId() })}
        />
      }
    >
      <TypePad onLog={log} onOpenGuide={openGuide} />
      <MovementList onOpenGuide={openGuide} />
      <UndoToast />
      {isGuideOpen && (
        <Portal>
          <TypeGuide onLog={log} onClose={() => setIsGuideOpen(false)} />
        </Portal>
      )}
    </TabPage>
  );
}
