import { useForm, useStore } from '@tanstack/react-form';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { DueDateField } from '@/components/pickers/DueDateField';
import { LocationField } from '@/components/pickers/LocationField';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { FormScreen } from '@/components/ui/FormScreen';
import { ListGroup } from '@/components/ui/ListGroup';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { TextField } from '@/components/ui/TextField';
import { AssigneesField } from '@/components/verification/AssigneesField';
import { useServices } from '@/context/ServicesContext';
import { countExpectedAssets } from '@/db/verification/runs';
import type { ChangeInput } from '@/domain/changes/change';
import { pickChangedValues } from '@/domain/changes/editable-values';
import { LIMITS } from '@/domain/limits';
import type { VerificationRun } from '@/domain/rows';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';
import type { Draft } from '@/hooks/useDraft';
import { useQueueChanges } from '@/hooks/useQueueChanges';
import { useRow } from '@/hooks/useRow';
import { useToast } from '@/hooks/useToast';
import { requestConfirmation } from '@/store/feedback-store';
import { navigateBack } from '@/utils/navigate-back';

export type RunFormValues = Pick<
  VerificationRun,
  'name' | 'assignee_ids' | 'due_at' | 'includes_checked_out'
> & {
  location_id: string | null;
};

type RunFormProps = {
  readonly title: string;
  /** Null creates a run. */
  readonly run: VerificationRun | null;
  readonly draft: Draft<RunFormValues>;
  readonly draftKey: string;
};

const NEW_RUN_VALUES: RunFormValues = {
  name: '',
  location_id: null,
  assignee_ids: [],
  due_at: null,
  includes_checked_out: false,
};

function ExpectedCount({ values }: { readonly values: RunFormValues }): ReactElement | null {
  const { t } = useTranslation('verification');
  const { location_id, includes_checked_out } = values;
  const { data: count } = useDatabaseQuery(
    ['expectedAssetCount', location_id, includes_checked_out],
    async (reader) =>
      location_id === null ? null : countExpectedAssets(reader, location_id, includes_checked_out),
    { keepsPreviousData: true },
  );
  if (count === undefined || count === null) return null;
  return (
    <Banner
      tone={count === 0 ? 'warning' : 'brand'}
      icon="pricetags"
      message={t('form.expectedCount', { count })}
    />
  );
}

export function RunForm({ title, run, draft, draftKey }: RunFormProps): ReactElement {
  const { t } = useTranslation(['verification', 'common']);
  const { createUuid } = useServices();
  const toast = useToast();
  const { queueChanges, isSaving } = useQueueChanges();
  const [newRunId] = useState(createUuid);
  const [baseRun] = useState(run);
  const [defaultValues] = useState(draft.initialValue ?? baseRun ?? NEW_RUN_VALUES);

  const form = useForm({
    defaultValues,
    listeners: { onChange: ({ formApi }) => draft.saveDraft(formApi.state.values) },
    onSubmit: ({ value }) => saveRun(value),
  });
  const { values, submissionAttempts, isDirty } = useStore(form.store, (state) => state);
  const locationName = useRow('locations', values.location_id).data?.name ?? '';

  function buildChange({
    location_id,
    includes_checked_out,
    assignee_ids,
    due_at,
    name,
  }: RunFormValues): ChangeInput {
    const editableValues = { name: name.trim() || locationName, assignee_ids, due_at };
    if (baseRun !== null) {
      const payload = pickChangedValues(baseRun, editableValues);
      return { type: 'verification_runs.update', record_id: baseRun.id, payload, base_row: baseRun };
    }
    const payload = { ...editableValues, location_id: location_id as string, includes_checked_out };
    return { type: 'verification_runs.insert', record_id: newRunId, payload };
  }

  async function saveRun(submittedValues: RunFormValues): Promise<void> {
    const changes = [buildChange(submittedValues)].filter(({ payload }) => Object.keys(payload).length > 0);
    if (!(await queueChanges({ changes, draftKey }))) return;
    toast.showSuccess(t(baseRun ? 'form.saved' : 'form.created'));
    if (baseRun) navigateBack();
    else router.replace(`/run/${newRunId}`);
  }

  async function closeForm(): Promise<void> {
    const isConfirmed =
      (!isDirty && draft.initialValue === null) ||
      (await requestConfirmation({
        title: t('common:form.discardTitle'),
        message: t('common:form.discardMessage'),
        confirmLabel: t('common:actions.discard'),
        cancelLabel: t('common:actions.keepEditing'),
        isDestructive: true,
      }));
    if (!isConfirmed) return;
    draft.saveDraft(null);
    navigateBack();
  }

  return (
    <FormScreen
      title={title}
      submitCount={submissionAttempts}
      onBack={closeForm}
      footer={
        <Button
          label={t(baseRun ? 'common:actions.save' : 'form.create')}
          isLoading={isSaving}
          onPress={form.handleSubmit}
        />
      }
    >
      <form.Field
        name="location_id"
        validators={{ onChange: ({ value }) => (value === null ? t('form.locationRequired') : undefined) }}
      >
        {(field) => (
          <LocationField
            label={t('form.location')}
            hint={t('form.locationHint')}
            isRequired
            isAddHidden
            isDisabled={baseRun !== null}
            error={field.state.meta.errors[0]}
            locationId={field.state.value}
            onChange={field.handleChange}
          />
        )}
      </form.Field>
      {baseRun === null && (
        <>
          <form.Field name="includes_checked_out">
            {(field) => (
              <ListGroup>
                <SwitchRow
                  label={t('form.includeCheckedOut')}
                  isOn={field.state.value}
                  onChange={field.handleChange}
                />
              </ListGroup>
            )}
          </form.Field>
          <ExpectedCount values={values} />
        </>
      )}
      <form.Field name="name">
        {(field) => (
          <TextField
            label={t('form.name')}
            placeholder={locationName}
            maxLength={LIMITS.nameLength}
            value={field.state.value}
            onChangeText={field.handleChange}
          />
        )}
      </form.Field>
      <form.Field name="assignee_ids">
        {(field) => <AssigneesField userIds={field.state.value} onChange={field.handleChange} />}
      </form.Field>
      <form.Field name="due_at">
        {(field) => (
          <DueDateField label={t('form.dueDate')} dueAt={field.state.value} onChange={field.handleChange} />
        )}
      </form.Field>
    </FormScreen>
  );
}
