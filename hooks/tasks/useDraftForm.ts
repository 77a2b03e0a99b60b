import { revalidateLogic, useForm, useStore } from '@tanstack/react-form';
import { dequal } from 'dequal/lite';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { FormErrors } from '@/domain/tasks/task-forms';
import type { Draft } from '@/hooks/useDraft';
import { requestConfirmation } from '@/store/feedback-store';
import { navigateBack } from '@/utils/navigate-back';

type DraftFormOptions<Values> = {
  /** Must be loaded. */
  draft: Draft<Values>;
  /** Called once, when there is no stored draft. */
  createValues(): Values;
  findErrors(values: Values): FormErrors<Values>;
  onSubmit(values: Values): Promise<void>;
};

export type DraftForm<Values> = {
  values: Values;
  /** Empty until the first submission. From then on it follows each edit. */
  errors: FormErrors<Values>;
  submitCount: number;
  isSubmitting: boolean;
  setValues(changedValues: Partial<Values>): void;
  submit(changedValues?: Partial<Values>): void;
  /** Leaves the screen, after asking whether to discard unsaved input. */
  close(): void;
};

/** A form that stores each edit in `draft`, and resumes from it. */
export function useDraftForm<Values extends object>({
  draft,
  createValues,
  findErrors,
  onSubmit,
}: DraftFormOptions<Values>): DraftForm<Values> {
  const { t } = useTranslation();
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

  async function close(): Promise<void> {
    const hasUnsavedInput = draft.initialValue !== null || !dequal(form.state.values, defaultValues);
    const mayClose =
      !hasUnsavedInput ||
      (await requestConfirmation({
        title: t('form.discardTitle'),
        message: t('form.discardMessage'),
        confirmLabel: t('actions.discard'),
        cancelLabel: t('actions.keepEditing'),
        isDestructive: true,
      }));
    if (!mayClose) return;
    draft.saveDraft(null);
    navigateBack();
  }

  return {
    values,
    errors: (errorMap.onDynamic ?? {}) as FormErrors<Values>,
    submitCount: submissionAttempts,
    isSubmitting,
    setValues(changedValues) {
      assignValues(changedValues);
      void form.validate('change');
      draft.saveDraft(form.state.values);
    },
    submit(changedValues = {}) {
      if (form.state.isSubmitting) return;
      assignValues(changedValues);
      void form.handleSubmit();
    },
    close: () => void close(),
  };
}
