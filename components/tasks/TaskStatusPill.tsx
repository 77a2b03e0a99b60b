import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { TASK_STATUS_STYLES } from '@/components/tasks/task-status-styles';
import { Pill } from '@/components/ui/Pill';
import type { TaskStatus } from '@/domain/tasks/task-rules';

export function TaskStatusPill({ status }: { readonly status: TaskStatus }): ReactElement {
  const { t } = useTranslation('tasks');
  return <Pill label={t(`statuses.${status}`)} tone={TASK_STATUS_STYLES[status].tone} />;
}
