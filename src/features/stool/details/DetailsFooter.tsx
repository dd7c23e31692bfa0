import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Text } from '@/shared/atoms/Text';
import { SaveButtons } from '@/shared/components/page/SaveButtons';
import type { MovementForm } from './useMovementForm';

const CHECKED_FIELDS = ['bristol', 'moment', 'typedSymptom', 'note'] as const;

interface DetailsFooterProps {
  form: MovementForm;
}

/** A field's own error may have scrolled out of view, so Save names the fields that stopped it. */
export function DetailsFooter({ form }: DetailsFooterProps): ReactElement {
  const { t } = useTranslation();
  const fields = CHECKED_FIELDS.filter((field) => form.errors[field])
    .map((field) => t(`stool.field.${field}`))
    .join(', ');

  return (
    <>
      {fields !== '' && (
        <Text size="caption" tone="muted" isTight>
          {t('stool.details.notSaved', { fields })}
        </Text>
      )}
      <SaveButtons onSave={form.save} onDelete={form.remove} />
    </>
  );
}
