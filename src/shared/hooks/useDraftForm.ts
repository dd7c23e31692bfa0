import {
  useForm,
  useFormState,
  useWatch,
  type DefaultValues,
  type FieldErrors,
  type FieldValues,
  type UseFormHandleSubmit,
} from 'react-hook-form';
import type { ObjectSchema } from 'yup';
import { rulesResolver } from './rulesResolver';

export interface DraftForm<Draft extends FieldValues> {
  draft: Draft;
  errors: FieldErrors<Draft>;
  hasChanges: boolean;
  /** Applies a pure change to the latest draft. */
  edit: (change: (draft: Draft) => Draft) => void;
  set: (fields: Partial<Draft>) => void;
  handleSubmit: UseFormHandleSubmit<Draft>;
}

/** A form whose fields depend on each other, so that it is edited as one draft. */
export function useDraftForm<Draft extends FieldValues>(
  rules: ObjectSchema<Draft>,
  start: DefaultValues<Draft>,
): DraftForm<Draft> {
  const { control, setValues, trigger, handleSubmit } = useForm<Draft>({
    defaultValues: start,
    resolver: rulesResolver(rules),
  });
  const draft = useWatch({ control, compute: (values: Draft) => values });
  const { errors, isDirty, isSubmitted } = useFormState({ control });

  function edit(change: (draft: Draft) => Draft): void {
    setValues(change, { shouldDirty: true });
    // Errors first show on Save, and from then on go as soon as they are put right.
    if (isSubmitted) void trigger();
  }

  return {
    draft,
    errors,
    hasChanges: isDirty,
    edit,
    set: (fields) => edit((latest) => ({ ...latest, ...fields })),
    handleSubmit,
  };
}
