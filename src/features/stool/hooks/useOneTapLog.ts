import type { BristolType } from '@/domain/bristol';
import { bareMovement } from '@/domain/movement';
import { useDiary } from '@/shared/providers/DiaryContext';
import { useMovementWrites } from './useMovementWrites';
import { useTapGuard } from './useTapGuard';

export function useOneTapLog(): (type: BristolType) => void {
  const diary = useDiary();
  const { save } = useMovementWrites();
  const unlessRepeated = useTapGuard();

  return (type) => unlessRepeated(() => save(diary.newId(), bareMovement(type, diary.now())));
}
