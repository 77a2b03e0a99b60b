import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { TaskUnavailableScreen } from '@/components/screens/tasks/TaskUnavailableScreen';
import { TaskForm } from '@/components/tasks/TaskForm';
import { findTaskWithPhotos, type TaskWithPhotos } from '@/db/tasks/find-task-with-photos';
import type { TaskFormValues } from '@/domain/tasks/task-forms';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';
import { useDraft } from '@/hooks/useDraft';

function buildValues({ task, photos }: TaskWithPhotos): TaskFormValues {
  const { id, title, description, type, asset_id, assignee_id, due_at } = task;
  return {
    id,
    title,
    description,
    type,
    asset_id,
    assignee_id,
    due_at,
    photos: photos.map((photo) => ({ id: photo.id, taken_at: photo.taken_at })),
    base: { task, photoIds: photos.map((photo) => photo.id) },
  };
}

export function EditTaskScreen({ taskId }: { readonly taskId: string }): ReactElement {
  const { t } = useTranslation('tasks');
  const draftKey = `task-edit:${taskId}`;
  const draft = useDraft<TaskFormValues>(draftKey);
  const query = useDatabaseQuery(['taskWithPhotos', taskId], (reader) => findTaskWithPhotos(reader, taskId));
  const { data } = query;

  if (!data || !draft.isLoaded) {
    return <TaskUnavailableScreen query={query} title={t('form.editTitle')} navigation="close" />;
  }
  return <TaskForm draftKey={draftKey} draft={draft} createValues={() => buildValues(data)} />;
}
