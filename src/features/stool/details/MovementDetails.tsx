import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { isWorthTellingADoctor } from '@/domain/movement';
import { typeDescription, typeTitle } from '@/i18n/stoolWords';
import { TextField } from '@/shared/atoms/TextField';
import { MomentField } from '@/shared/components/fields/MomentField';
import { GroupHeading } from '@/shared/components/page/GroupHeading';
import { StoolPhotos } from '@/shared/components/photos/StoolPhotos';
import { Sheet } from '@/shared/components/sheet/Sheet';
import { useOverlays, type MovementToOpen } from '@/shared/store/overlays';
import { BeforeThis } from './BeforeThis';
import { ColourField } from './ColourField';
import { DetailsFooter } from './DetailsFooter';
import { DoctorLine } from './DoctorLine';
import { SymptomField } from './SymptomField';
import { TypeField } from './TypeField';
import { useMovementForm } from './useMovementForm';

interface MovementDetailsProps {
  opened: MovementToOpen;
}

export function MovementDetails({ opened }: MovementDetailsProps): ReactElement {
  const { t } = useTranslation();
  const form = useMovementForm(opened);
  const { draft, errors, settled, set } = form;
  const type = draft.bristol ?? undefined;
  // The one doctor line stands under the answer that brought it, where the user is looking.
  const isColourForADoctor = isWorthTellingADoctor({ colour: draft.colour, symptoms: [] });
  // A portal closes one render late, in which Save would wait for the whole map to be redone.
  const isClosing = useOverlays((overlays) => overlays.movement === undefined);

  return (
    <Sheet
      title={type ? typeTitle(t, type) : t('stool.details.newTitle')}
      subtitle={type ? typeDescription(t, type) : t('stool.details.newSubtitle')}
      hasChanges={form.hasChanges}
      footer={<DetailsFooter form={form} />}
      onClose={form.leave}
    >
      <TypeField
        value={type}
        error={errors.bristol?.message}
        onChange={(bristol) => set({ bristol })}
      />
      <MomentField
        value={draft.moment}
        hasShortcuts={!form.remove}
        error={errors.moment?.message}
        onChange={(moment) => set({ moment })}
      />
      <ColourField value={draft.colour} onChange={(colour) => set({ colour })} />
      {isColourForADoctor && <DoctorLine />}
      <SymptomField form={form} />
      {!isColourForADoctor && isWorthTellingADoctor(settled) && <DoctorLine />}
      <GroupHeading title={t('stool.field.note')} />
      <TextField
        multiline
        label={t('stool.field.note')}
        placeholder={t('stool.details.noteHint')}
        value={draft.note}
        error={errors.note?.message}
        style={styles.note}
        onChangeText={(note) => set({ note })}
      />
      <StoolPhotos
        movementId={opened.id}
        unsaved={{ ...settled, bristol: type }}
        photos={draft.photos}
        onChange={(photos) => set({ photos })}
      />
      {!isClosing && <BeforeThis at={settled.at} />}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  // Low enough to fit between the head and Save on a small phone with its keyboard up.
  note: { minHeight: 48, maxHeight: 96 },
});
