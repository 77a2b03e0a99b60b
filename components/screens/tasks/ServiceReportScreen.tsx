import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { TaskUnavailableScreen } from '@/components/screens/tasks/TaskUnavailableScreen';
import { ServiceReportForm } from '@/components/tasks/ServiceReportForm';
import { findTaskWithPhotos } from '@/db/tasks/find-task-with-photos';
import { REPORT_DRAFT_PREFIX } from '@/domain/tasks/task-drafts';
import type { ReportFormValues } from '@/domain/tasks/task-forms';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';
import { useDraft } from '@/hooks/useDraft';

export function ServiceReportScreen({ taskId }: { readonly taskId: string }): ReactElement {
  const { t } = useTranslation('tasks');
  const draftKey = REPORT_DRAFT_PREFIX + taskId;
  const draft = useDraft<ReportFormValues>(draftKey);
  const query = useDatabaseQuery(['taskWithPhotos', taskId], (reader) => findTaskWithPhotos(reader, taskId));

  if (!query.data || !draft.isLoaded) {
    return <TaskUnavailableScreen query={query} title={t('report.title')} navigation="close" />;
  }
  return <ServiceReportForm job={query.data} draftKey={draftKey} draft={draft} />;
}
