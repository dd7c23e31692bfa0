import { useTranslation } from 'react-i18next';
import { removeMovement, saveMovement } from '@/diary/movements/writeMovements';
import type { Movement, MovementInput } from '@/domain/movement';
import { spokenType } from '@/i18n/stoolWords';
import { useDiaryWrite } from '@/shared/hooks/useDiaryWrite';
import { useServices } from '@/shared/providers/ServicesContext';

interface MovementWrites {
  save: (id: string, input: MovementInput) => boolean;
  remove: (movement: Movement) => boolean;
}

/** Each says whether it was committed, and only then tells the hand and the screen reader. */
export function useMovementWrites(): MovementWrites {
  const { t } = useTranslation();
  const { feedback } = useServices();
  const write = useDiaryWrite();

  function save(id: string, input: MovementInput): boolean {
    if (!write((diary) => saveMovement(diary, id, input))) return false;
    feedback.tick();
    feedback.announce(t('stool.toast.spoken', { type: spokenType(t, input.bristol) }));
    return true;
  }

  function remove({ id, bristol }: Movement): boolean {
    if (!write((diary) => removeMovement(diary, id))) return false;
    feedback.announce(t('stool.toast.removed', { type: spokenType(t, bristol) }));
    return true;
  }

  return { save, remove };
}
