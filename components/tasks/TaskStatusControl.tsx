import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui/Banner';
import { Segmented } from '@/components/ui/Segmented';
import type { Task } from '@/domain/rows';
import { useTaskStatusChange } from '@/hooks/tasks/useTaskStatusChange';
import { usePermission } from '@/hooks/useProfile';

const SELECTABLE_STATUSES = ['open', 'in_progress', 'done'] as const;

export function TaskStatusControl({ task }: { readonly task: Task }): ReactElement {
  const { t } = useTranslation('tasks');
  const isSupervisor = usePermission('manageTasks');
  const changeStatus = useTaskStatusChange(task);

  if (task.status === 'cancelled') {
    return (
      <Banner
        tone="neutral"
        icon="close-circle"
        message={t(isSupervisor ? 'detail.cancelled' : 'detail.cancelledForAssignee')}
        action={
          isSupervisor ? { label: t('menu.reopen'), onPress: () => void changeStatus('open') } : undefined
        }
      />
    );
  }
  return (
    <Segmented
      label={t('detail.status')}
      options={SELECTABLE_STATUSES.map((status) => ({ value: status, label: t(`statuses.${status}`) }))}
      value={task.status}
      onChange={(status) => void changeStatus(status)}
    />
  );
}
