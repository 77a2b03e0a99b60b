import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { PhotoField } from '@/components/photos/PhotoField';
import { SignatureField } from '@/components/signature/SignatureField';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { FormScreen } from '@/components/ui/FormScreen';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { Text } from '@/components/ui/Text';
import { TextField } from '@/components/ui/TextField';
import { useServices } from '@/context/ServicesContext';
import type { TaskWithPhotos } from '@/db/tasks/find-task-with-photos';
import { LIMITS } from '@/domain/limits';
import {
  buildReportAction,
  findReportFormErrors,
  type FormErrors,
  type ReportFormValues,
} from '@/domain/tasks/task-forms';
import { isActiveStatus } from '@/domain/tasks/task-rules';
import type { Draft } from '@/hooks/useDraft';
import { useDraftForm } from '@/hooks/useDraftForm';
import { useQueueChanges } from '@/hooks/useQueueChanges';
import { useToast } from '@/hooks/useToast';
import { navigateBack } from '@/utils/navigate-back';

type ServiceReportFormProps = {
  readonly job: TaskWithPhotos;
  readonly draftKey: string;
  readonly draft: Draft<ReportFormValues>;
};

export function ServiceReportForm({ job, draftKey, draft }: ServiceReportFormProps): ReactElement {
  const { t } = useTranslation(['tasks', 'common']);
  const { createUuid } = useServices();
  const { queueChanges } = useQueueChanges();
  const toast = useToast();
  const { task, signatures } = job;
  const { values, errors, setValues, ...form } = useDraftForm<ReportFormValues, FormErrors<ReportFormValues>>(
    {
      draft,
      createValues: () => ({
        baseTask: task,
        work_description: task.work_description,
        signoff_name: task.signoff_name ?? '',
        noteId: createUuid(),
        photos: [],
        signature: signatures.at(-1) ?? null,
        savedSignatureIds: signatures.map(({ id }) => id),
        isFinishing: false,
      }),
      findErrors: findReportFormErrors,
      async onSubmit(submittedValues) {
        // The user may have changed the status since a draft began, which is no conflict with its text.
        const baseTask = { ...submittedValues.baseTask, status: task.status };
        const action = buildReportAction({ ...submittedValues, baseTask });
        if (!(await queueChanges({ ...action, draftKey }))) return;
        toast.showSuccess(t(submittedValues.isFinishing ? 'report.finished' : 'report.saved'));
        navigateBack();
      },
    },
  );
  const canFinish = isActiveStatus(task.status);

  return (
    <FormScreen
      title={t('report.title')}
      submitCount={form.submitCount}
      onBack={form.close}
      footer={
        <ButtonRow>
          <Button
            variant={canFinish ? 'secondary' : 'primary'}
            label={t(canFinish ? 'report.saveForLater' : 'common:actions.save')}
            onPress={() => form.submit({ isFinishing: false })}
          />
          {canFinish && (
            <Button label={t('report.finish')} onPress={() => form.submit({ isFinishing: true })} />
          )}
        </ButtonRow>
      }
    >
      {draft.initialValue !== null && (
        <Banner tone="brand" icon="time-outline" message={t('form.draftRestored')} />
      )}
      <Text variant="heading">{task.title}</Text>
      <TextField
        label={t('report.work')}
        placeholder={t('report.workPlaceholder')}
        multiline
        value={values.work_description}
        error={errors.work_description ? t('report.workRequired') : null}
        onChangeText={(work_description) => setValues({ work_description })}
      />
      <PhotoField
        label={t('report.photos')}
        photos={values.photos}
        onChange={(photos) => setValues({ photos })}
      />
      <SectionHeader title={t('report.signoff')} />
      <TextField
        label={t('report.signoffName')}
        placeholder={t('report.signoffPlaceholder')}
        autoCapitalize="words"
        autoCorrect={false}
        maxLength={LIMITS.nameLength}
        value={values.signoff_name}
        error={errors.signoff_name ? t('report.signoffRequired') : null}
        onChangeText={(signoff_name) => setValues({ signoff_name })}
      />
      <SignatureField
        signature={values.signature}
        statement={t('report.statement', { title: task.title })}
        onChange={(signature) => setValues({ signature })}
      />
    </FormScreen>
  );
}
