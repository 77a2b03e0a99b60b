import { revalidateLogic, useForm, useStore } from '@tanstack/react-form';
import { dequal } from 'dequal/lite';
import { useState } from 'react';

import type { Draft } from '@/hooks/useDraft';
import { confirmDiscard } from '@/store/confirm-discard';
import { navigateBack } from '@/utils/navigate-back';

type DraftFormOptions<Values, Errors> = {
  /** Must be loaded. Without it nothing is stored, as a password needs. */
  draft?: Pick<Draft<Values>, 'initialValue' | 'saveDraft'>;
  /** Called once, when there is no stored draft. */
  createValues(): Values;
  /** A truthy property blocks the submission. */
  findErrors(values: Values): Errors;
  onSubmit(values: Values): Promise<unknown>;
};

export type DraftForm<Values, Errors> = {
  values: Values;
  /** Empty until the first submission. From then on it follows each edit. */
  errors: Partial<Errors>;
  submitCount: number;
  isSubmitting: boolean;
  setValues(changedValues: Partial<Values>): void;
  submit(changedValues?: Partial<Values>): void;
  /** Leaves the screen, after asking whether to discard unsaved input. */
  close(): void;
};

const NO_DRAFT = { initialValue: null, saveDraft: () => undefined };

/** A form that stores each edit in `draft`, and resumes from it. */
export function useDraftForm<Values extends object, Errors extends object>({
  draft = NO_DRAFT,
  createValues,
  findErrors,
  onSubmit,
}: DraftFormOptions<Values, Errors>): DraftForm<Values, Errors> {
  const [defaultValues] = useState(() => draft.initialValue ?? createValues());
  const form = useForm({
    defaultValues,
    validationLogic: revalidateLogic(),
    // The rules depend on the button, so every submission validates afresh.
    canSubmitWhenInvalid: true,
    validators: {
      onDynamic({ value }): object | undefined {
        const errors = findErrors(value);
        return Object.values(errors).some(Boolean) ? errors : undefined;
      },
    },
    onSubmit: ({ value }) => onSubmit(value),
  });
  const { values, errorMap, submissionAttempts, isSubmitting } = useStore(form.store);

  function assignValues(changedValues: Partial<Values>): void {
    for (const [name, value] of Object.entries(changedValues)) {
      form.setFieldValue(name as never, value as never, { dontValidate: true });
    }
  }

  function hasUnsavedInput(): boolean {
    return draft.initialValue !== null || !dequal(form.state.values, defaultValues);
  }

  async function close(): Promise<void> {
    if (hasUnsavedInput() && !(await confirmDiscard())) return;
    draft.saveDraft(null);
    navigateBack();
  }

  return {
    values,
    errors: (errorMap.onDynamic ?? {}) as Partial<Errors>,
    submitCount: submissionAttempts,
    isSubmitting,
    setValues(changedValues) {
      assignValues(changedValues);
      void form.validate('change');
      draft.saveDraft(hasUnsavedInput() ? form.state.values : null);
    },
    submit(changedValues = {}) {
      if (form.state.isSubmitting) return;
      assignValues(changedValues);
      void form.handleSubmit();
    },
    close: () => void close(),
  };
}
