import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { PhotoField } from '@/components/photos/PhotoField';
import { DueDateField } from '@/components/pickers/DueDateField';
import { PersonField } from '@/components/pickers/PersonField';
import { TaskAssetField } from '@/components/tasks/TaskAssetField';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { FormScreen } from '@/components/ui/FormScreen';
import { Segmented } from '@/components/ui/Segmented';
import { TextField } from '@/components/ui/TextField';
import { LIMITS } from '@/domain/limits';
import { buildTaskAction, findTaskFormErrors, type TaskFormValues } from '@/domain/tasks/task-forms';
import type { Draft } from '@/hooks/useDraft';
import { useDraftForm } from '@/hooks/useDraftForm';
import { useQueueChanges } from '@/hooks/useQueueChanges';
import { useRow } from '@/hooks/useRow';
import { useToast } from '@/hooks/useToast';
import { navigateBack } from '@/utils/navigate-back';

type TaskFormProps = {
  readonly draftKey: string;
  readonly draft: Draft<TaskFormValues>;
  readonly createValues: () => TaskFormValues;
};

const TASK_TYPES = ['general', 'service'] as const;

export function TaskForm({ draftKey, draft, createValues }: TaskFormProps): ReactElement {
  const { t } = useTranslation(['tasks', 'common']);
  const { queueChanges } = useQueueChanges();
  const toast = useToast();
  const { values, errors, setValues, ...form } = useDraftForm({
    draft,
    createValues,
    findErrors: findTaskFormErrors,
    async onSubmit(submittedValues) {
      if (!(await queueChanges({ ...buildTaskAction(submittedValues), draftKey }))) return;
      toast.showSuccess(t(isNew ? `${kind}.created` : 'form.saved'));
      navigateBack();
    },
  });
  const assigneeName = useRow('user_profiles', values.assignee_id).data?.display_name;
  const isNew = values.base === null;
  const isService = values.type === 'service';
  const kind = isService ? 'services' : 'tasks';
  const createLabel = assigneeName ? t('form.assignTo', { name: assigneeName }) : t(`${kind}.save`);

  return (
    <FormScreen
      title={t(isNew ? `${kind}.create` : 'form.editTitle')}
      submitCount={form.submitCount}
      onBack={form.close}
      footer={
        <Button
          label={isNew ? createLabel : t('common:actions.save')}
          isLoading={form.isSubmitting}
          onPress={() => form.submit()}
        />
      }
    >
      {draft.initialValue !== null && (
        <Banner tone="brand" icon="time-outline" message={t('form.draftRestored')} />
      )}
      <Segmented
        label={t('form.type')}
        options={TASK_TYPES.map((type) => ({ value: type, label: t(`types.${type}`) }))}
        value={values.type}
        onChange={(type) => setValues({ type })}
      />
      <TextField
        label={t('form.title')}
        isRequired
        placeholder={t('form.titlePlaceholder')}
        maxLength={LIMITS.nameLength}
        value={values.title}
        error={errors.title ? t('form.titleRequired') : null}
        onChangeText={(title) => setValues({ title })}
      />
      <TextField
        label={t('form.description')}
        multiline
        value={values.description}
        onChangeText={(description) => setValues({ description })}
      />
      <TaskAssetField
        label={t('form.asset')}
        isRequired={isService}
        assetId={values.asset_id}
        error={errors.asset_id ? t('form.assetRequired') : null}
        onChange={(asset_id) => setValues({ asset_id })}
      />
      <PersonField
        label={t('form.assignee')}
        isRequired
        isAccountsOnly
        personId={values.assignee_id}
        error={errors.assignee_id ? t('form.assigneeRequired') : null}
        onChange={(assignee_id) => setValues({ assignee_id })}
      />
      <DueDateField
        label={t('form.dueDate')}
        hasTodayPreset
        dueAt={values.due_at}
        onChange={(due_at) => setValues({ due_at })}
      />
      <PhotoField photos={values.photos} onChange={(photos) => setValues({ photos })} />
    </FormScreen>
  );
}
