import { RuleError } from '@/domain/changes/rule-error';
import { hasPermission } from '@/domain/has-permission';
import type { Role, Schemas, Task, UserProfile } from '@/domain/rows';

export type TaskStatus = Schemas['TaskStatus'];
export type TaskType = Schemas['TaskType'];

export const TASK_STATUSES: readonly TaskStatus[] = ['open', 'in_progress', 'done', 'cancelled'];

/** The fields that a user other than a supervisor may update. */
const ASSIGNEE_FIELDS: readonly string[] = ['status', 'work_description', 'signoff_name'];

export function isActiveStatus(status: TaskStatus): boolean {
  return status === 'open' || status === 'in_progress';
}

export function isAssigneeUpdate(values: Schemas['TaskUpdate']): boolean {
  return (
    values.status !== 'cancelled' && Object.keys(values).every((field) => ASSIGNEE_FIELDS.includes(field))
  );
}

/** Only a supervisor takes a task out of `cancelled`. */
export function isForbiddenReopening(role: Role, task: Task, values: Schemas['TaskUpdate']): boolean {
  const isReopening = task.status === 'cancelled' && (values.status ?? task.status) !== 'cancelled';
  return isReopening && !hasPermission(role, 'manageTasks');
}

export function isAssignable(profile: UserProfile | null): boolean {
  return profile !== null && profile.active && profile.email !== null && profile.merged_into_id === null;
}

/** Whether a service job still lacks the work description or the sign-off name that it needs to be done. */
export function isSignoffMissing(task: Pick<Task, 'type' | 'work_description' | 'signoff_name'>): boolean {
  return task.type === 'service' && !(task.work_description.trim() && task.signoff_name?.trim());
}

/** A former assignee's service report as the text of a note. */
export function formatReportText({ work_description, signoff_name }: Schemas['TaskUpdate']): string {
  const lines = [work_description?.trim() && work_description, signoff_name?.trim() && `— ${signoff_name}`];
  return lines.filter(Boolean).join('\n');
}

export function validateServiceJob(task: Task): void {
  if (task.type === 'service' && task.asset_id === null) {
    throw new RuleError('invalid_value', { field: 'asset_id' });
  }
  if (task.status === 'done' && isSignoffMissing(task)) throw new RuleError('signoff_required');
}
