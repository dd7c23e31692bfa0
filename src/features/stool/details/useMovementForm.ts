import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { readMovement, readRecentSymptoms } from '@/diary/movements/readMovements';
import {
  hasDetails,
  movementDraftOf,
  settleDetails,
  type MovementDraft,
} from '@/domain/draft/movementDraft';
import { momentIn } from '@/domain/moment';
import type { Movement, MovementInput } from '@/domain/movement';
import { namedSymptoms } from '@/i18n/stoolWords';
import { useConfirmDiscard } from '@/shared/hooks/useConfirmDiscard';
import { useDraftForm, type DraftForm } from '@/shared/hooks/useDraftForm';
import { useDiary } from '@/shared/providers/DiaryContext';
import { useServices } from '@/shared/providers/ServicesContext';
import { useNow } from '@/shared/store/ambient';
import { useOverlays, type MovementToOpen } from '@/shared/store/overlays';
import { useMovementWrites } from '../hooks/useMovementWrites';
import { movementRules } from './movementRules';

export interface MovementForm extends DraftForm<MovementDraft> {
  /** What Save would store beside the type. */
  settled: Omit<MovementInput, 'bristol'>;
  recentSymptoms: string[];
  save: () => Promise<void>;
  /** Missing for a movement that is not in the diary yet. */
  remove: (() => Promise<void>) | undefined;
  /** Asks first when there are unsaved changes. */
  leave: () => Promise<void>;
}

export function useMovementForm({ id, start }: MovementToOpen): MovementForm {
  const { t } = useTranslation();
  const { clock, feedback } = useServices();
  const diary = useDiary();
  const writes = useMovementWrites();
  const confirmDiscard = useConfirmDiscard();
  const close = useOverlays((overlays) => overlays.closeMovement);

  // Read once: a form does not change under the person who is filling it in.
  const [saved] = useState(() => readMovement(diary, id));
  const [recentSymptoms] = useState(() => readRecentSymptoms(diary));
  const known = namedSymptoms(recentSymptoms);

  const firstDraft = movementDraftOf({ ...saved, ...start });
  const form = useDraftForm(movementRules(t, clock), firstDraft);
  const beganUnsaved = saved ? start !== undefined : hasDetails(firstDraft);
  const hasChanges = form.hasChanges || beganUnsaved;
  const settled = settleDetails(form.draft, momentIn(clock.zone, useNow()), known);

  const save = form.handleSubmit((draft) => {
    const { bristol } = draft;
    const details = settleDetails(draft, diary.now(), known);
    if (bristol && writes.save(id, { ...details, bristol })) close();
  });

  async function remove(movement: Movement): Promise<void> {
    const isSure = await feedback.confirm(t('stool.deleteQuestion', { returnObjects: true }));
    if (isSure && writes.remove(movement)) close();
  }

  async function leave(): Promise<void> {
    if (!hasChanges || (await confirmDiscard())) close();
  }

  return {
    ...form,
    hasChanges,
    settled,
    recentSymptoms,
    save,
    remove: saved && (() => remove(saved)),
    leave,
  };
}
