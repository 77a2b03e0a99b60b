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
import { useDraftForm } from '@/hooks/useDraftForm';
import { useQueueChanges } from '@/hooks/useQueueChanges';
import { useRow } from '@/hooks/useRow';
import { useToast } from '@/hooks/useToast';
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
  const { values, errors, submitCount, setValues, submit, close } = useDraftForm({
    draft,
    createValues: (): RunFormValues => baseRun ?? NEW_RUN_VALUES,
    findErrors: ({ location_id }) => ({ location: location_id === null ? t('form.locationRequired') : null }),
    onSubmit: saveRun,
  });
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

  return (
    <FormScreen
      title={title}
      submitCount={submitCount}
      onBack={close}
      footer={
        <Button
          label={t(baseRun ? 'common:actions.save' : 'form.create')}
          isLoading={isSaving}
          onPress={submit}
        />
      }
    >
      <LocationField
        label={t('form.location')}
        hint={t('form.locationHint')}
        isRequired
        isAddHidden
        isDisabled={baseRun !== null}
        error={errors.location}
        locationId={values.location_id}
        onChange={(location_id) => setValues({ location_id })}
      />
      {baseRun === null && (
        <>
          <ListGroup>
            <SwitchRow
              label={t('form.includeCheckedOut')}
              isOn={values.includes_checked_out}
              onChange={(includes_checked_out) => setValues({ includes_checked_out })}
            />
          </ListGroup>
          <ExpectedCount values={values} />
        </>
      )}
      <TextField
        label={t('form.name')}
        placeholder={locationName}
        maxLength={LIMITS.nameLength}
        value={values.name}
        onChangeText={(name) => setValues({ name })}
      />
      <AssigneesField
        userIds={values.assignee_ids}
        onChange={(assignee_ids) => setValues({ assignee_ids })}
      />
      <DueDateField
        label={t('form.dueDate')}
        dueAt={values.due_at}
        onChange={(due_at) => setValues({ due_at })}
      />
    </FormScreen>
  );
}
