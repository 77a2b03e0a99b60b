import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import type { Task } from '@/domain/rows';
import { isSignoffMissing, type TaskStatus } from '@/domain/tasks/task-rules';
import { useQueueChanges } from '@/hooks/useQueueChanges';
import { useToast } from '@/hooks/useToast';

/** Returns the function that changes the status. A service job that lacks its sign-off opens its report instead. */
export function useTaskStatusChange(task: Task): (status: TaskStatus) => Promise<void> {
  const { t } = useTranslation('tasks');
  const { queueChanges } = useQueueChanges({ allowsOverlap: true });
  const toast = useToast();

  return async (status) => {
    if (status === task.status) return;
    if (status === 'done' && isSignoffMissing(task)) {
      router.push(`/task/${task.id}/report`);
      return;
    }
    const isSaved = await queueChanges({
      changes: [{ type: 'tasks.update', record_id: task.id, payload: { status } }],
    });
    if (isSaved) toast.showSuccess(t(`statusSaved.${status}`));
  };
}
