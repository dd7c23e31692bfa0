import { useIsFocused, useNavigation, useRouter } from 'expo-router';
import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { PickOutcome } from '@/diary/photos/addPhoto';
import { Button } from '@/shared/atoms/Button';
import { BlankSlate } from '@/shared/components/page/BlankSlate';
import { PageScroll } from '@/shared/components/page/PageScroll';
import { PushedPage } from '@/shared/components/page/PushedPage';
import { useDiary } from '@/shared/providers/DiaryContext';
import { useServices } from '@/shared/providers/ServicesContext';
import { useOverlays } from '@/shared/store/overlays';
import { takeQuickPhoto } from '../quickPhoto';

/** Stands behind the camera that the shortcut opens, and stays only to explain a problem. */
export default function QuickPhotoScreen(): ReactElement {
  const { t } = useTranslation();
  const diary = useDiary();
  const services = useServices();
  const { feedback } = services;
  const router = useRouter();
  const navigation = useNavigation();
  const isShown = useIsFocused();
  const notify = useOverlays((overlays) => overlays.notify);
  // Missing while the camera is open.
  const [outcome, setOutcome] = useState<PickOutcome>();
  const problem = outcome?.problem;

  useEffect(() => {
    if (!outcome) void takeQuickPhoto(diary, services).then(setOutcome);
  }, [diary, services, outcome]);

  const leave = useEffectEvent(({ added }: PickOutcome) => {
    if (!added) return router.back();
    feedback.tick();
    const isOverTheTabs = navigation.getState()?.index === 1;
    if (isOverTheTabs) {
      feedback.announce(t('photos.shortcut.saved'));
      router.dismissTo('/');
    } else {
      // The page underneath may be a form, which must not be closed to show the meal.
      notify(t('photos.shortcut.saved'));
      router.back();
    }
  });

  useEffect(() => {
    if (isShown && outcome && !outcome.problem) leave(outcome);
  }, [isShown, outcome]);

  const remedies = (
    <>
      {problem === 'cameraDenied' && (
        <Button label={t('photos.openSettings')} onPress={feedback.openSystemSettings} />
      )}
      <Button
        label={t('common.tryAgain')}
        look={problem === 'cameraDenied' ? 'outlined' : 'filled'}
        onPress={() => setOutcome(undefined)}
      />
    </>
  );

  return (
    <PushedPage isForm title={t('photos.shortcut.title')} footer={problem && remedies}>
      <PageScroll>
        <BlankSlate
          icon="camera-outline"
          title={problem ? t('photos.shortcut.failed') : t('photos.shortcut.now')}
          hint={problem ? t(`photos.problem.${problem}`) : t('photos.shortcut.hint')}
        />
      </PageScroll>
    </PushedPage>
  );
}
