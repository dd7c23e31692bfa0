import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useRef } from 'react';
import { useConfirmDiscard } from '@/shared/hooks/useConfirmDiscard';

/** Asks before unsaved changes are left behind. Gives the way out for a form that is done. */
export function useLeaveGuard(hasChanges: boolean): () => void {
  const navigation = useNavigation();
  const confirmDiscard = useConfirmDiscard();
  const isDone = useRef(false);

  usePreventRemove(hasChanges, async ({ data }) => {
    if (isDone.current || (await confirmDiscard())) navigation.dispatch(data.action);
  });

  return () => {
    // A second tap on Save must not close the page underneath as well.
    if (isDone.current) return;
    isDone.current = true;
    navigation.goBack();
  };
}
