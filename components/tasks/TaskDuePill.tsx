import type { ReactElement } from 'react';

import { getDueTone } from '@/components/tasks/get-due-tone';
import { TaskStatusPill } from '@/components/tasks/TaskStatusPill';
import { Pill } from '@/components/ui/Pill';
import type { Task } from '@/domain/rows';
import { isActiveStatus } from '@/domain/tasks/task-rules';
import { useFormat } from '@/hooks/useFormat';
import { useTimeZone } from '@/hooks/useOrganisation';

type TaskDuePillProps = {
  readonly task: Pick<Task, 'status' | 'due_at'>;
  /** "2 days overdue" instead of the day alone. */
  readonly isDetailed?: boolean;
};

/** The due day of an active task, or the status of a finished one. */
export function TaskDuePill({ task, isDetailed = false }: TaskDuePillProps): ReactElement | null {
  const { countDaysUntil, formatDueDay, formatDueStatus } = useFormat();
  const timeZone = useTimeZone();
  if (!isActiveStatus(task.status)) return <TaskStatusPill status={task.status} />;
  if (task.due_at === null) return null;

  const tone = getDueTone(countDaysUntil(task.due_at, timeZone));
  if (isDetailed)
    return <Pill tone={tone} icon="time-outline" label={formatDueStatus(task.due_at, timeZone)} />;
  return <Pill tone={tone} label={formatDueDay(task.due_at, timeZone)} />;
}
