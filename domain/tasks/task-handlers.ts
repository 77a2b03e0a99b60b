import { v5 as createUuidV5 } from 'uuid';

import type { Change } from '@/domain/changes/change';
import type { Actor, ChangeHandlers, RowReader, RowStore } from '@/domain/changes/change-handler';
import { getLaterTimestamp, insertRow } from '@/domain/changes/effects';
import { RuleError } from '@/domain/changes/rule-error';
import {
  validateLength,
  validateName,
  validateNewRecord,
  validateReference,
} from '@/domain/changes/validation';
import { hasPermission } from '@/domain/has-permission';
import { LIMITS } from '@/domain/limits';
import type { Schemas, Task, TaskNote } from '@/domain/rows';
import {
  formatReportText,
  isAssignable,
  isAssigneeUpdate,
  isForbiddenReopening,
  validateServiceJob,
} from '@/domain/tasks/task-rules';

function canSeeTask(actor: Actor, task: Task): boolean {
  return task.assignee_id === actor.id || hasPermission(actor.role, 'manageTasks');
}

/** Whether `actor` sees `task` or was once its assignee: a former assignee's work is still accepted. */
async function canContribute(rows: RowReader, task: Task, actor: Actor): Promise<boolean> {
  if (canSeeTask(actor, task)) return true;
  const assignments = await rows.findRows('task_notes', { task_id: task.id, assignee_id: actor.id });
  return assignments.length > 0;
}

async function validateFields(rows: RowReader, values: Schemas['TaskUpdate']): Promise<void> {
  validateName('title', values.title);
  validateLength('description', values.description, LIMITS.noteLength);
  validateLength('work_description', values.work_description, LIMITS.noteLength);
  validateLength('signoff_name', values.signoff_name, LIMITS.nameLength);
  await validateReference(rows, 'assets', values.asset_id);
}

async function validateAssignee(rows: RowReader, assigneeId: string): Promise<void> {
  if (!isAssignable(await rows.findRow('user_profiles', assigneeId))) {
    throw new RuleError('invalid_assignee', { field: 'assignee_id' });
  }
}

function buildTask({ record_id, payload, occurred_at }: Change<'tasks.insert'>, actor: Actor): Task {
  return {
    id: record_id,
    title: payload.title,
    description: payload.description ?? '',
    type: payload.type,
    asset_id: payload.asset_id ?? null,
    assignee_id: payload.assignee_id,
    due_at: payload.due_at ?? null,
    status: 'open',
    work_description: '',
    signoff_name: null,
    created_by: actor.id,
    created_at: occurred_at,
    updated_at: occurred_at,
    version: 1,
  };
}

/** Logs an activity entry. Unless `values` has an id, it gets the one that the server derives from the change. */
function insertEntry(
  rows: RowStore,
  change: Change,
  actor: Actor,
  values: Pick<TaskNote, 'kind'> & Partial<TaskNote>,
): Promise<void> {
  return insertRow(rows, 'task_notes', {
    id: values.id ?? createUuidV5(values.kind, change.id),
    task_id: change.record_id,
    text: '',
    status: null,
    assignee_id: null,
    photo_count: 0,
    by_user_id: actor.id,
    at: change.occurred_at,
    ...values,
  });
}

/** A former assignee's update becomes a note with the requested status, and leaves the task unchanged. */
async function recordLateUpdate(rows: RowStore, change: Change<'tasks.update'>, actor: Actor): Promise<void> {
  const { status = null } = change.payload;
  const text = formatReportText(change.payload);
  if (status !== null || text !== '') await insertEntry(rows, change, actor, { kind: 'note', status, text });
}

export const TASK_HANDLERS = {
  'tasks.insert': {
    getPermission: () => 'manageTasks',
    async validate(rows, change, actor) {
      await validateNewRecord(rows, 'tasks', change.record_id);
      await validateFields(rows, change.payload);
      validateServiceJob(buildTask(change, actor));
      await validateAssignee(rows, change.payload.assignee_id);
    },
    async apply(rows, change, actor) {
      await insertRow(rows, 'tasks', buildTask(change, actor));
      await insertEntry(rows, change, actor, { kind: 'assignment', assignee_id: change.payload.assignee_id });
    },
  },

  'tasks.update': {
    getPermission: ({ payload }) => (isAssigneeUpdate(payload) ? undefined : 'manageTasks'),
    async validate(rows, { record_id, payload }, actor) {
      const task = await rows.findRow('tasks', record_id);
      if (task === null || !(await canContribute(rows, task, actor))) throw new RuleError('not_found');
      await validateFields(rows, payload);
      if (!canSeeTask(actor, task)) return;

      if (isForbiddenReopening(actor.role, task, payload)) throw new RuleError('invalid_status_transition');
      const updatedTask = { ...task, ...payload };
      validateServiceJob(updatedTask);
      if (updatedTask.assignee_id !== task.assignee_id) await validateAssignee(rows, updatedTask.assignee_id);
    },
    async apply(rows, change, actor) {
      const task = await rows.findRow('tasks', change.record_id);
      if (task === null) return;
      if (!canSeeTask(actor, task)) return recordLateUpdate(rows, change, actor);

      const updated_at = getLaterTimestamp(task.updated_at, change.occurred_at);
      const updatedTask = { ...task, ...change.payload, updated_at };
      const { status, assignee_id } = updatedTask;
      await rows.putRows('tasks', [updatedTask]);
      if (status !== task.status) await insertEntry(rows, change, actor, { kind: 'status', status });
      if (assignee_id !== task.assignee_id) {
        await insertEntry(rows, change, actor, { kind: 'assignment', assignee_id });
      }
    },
  },

  'task_notes.insert': {
    getSubjectId: ({ payload }) => payload.task_id,
    async validate(rows, { record_id, payload: { task_id, text = '', photo_count = 0 } }, actor) {
      validateLength('text', text, LIMITS.noteLength);
      if (photo_count < 0) throw new RuleError('invalid_value', { field: 'photo_count' });
      if (photo_count > LIMITS.photoCount) {
        throw new RuleError('limit_exceeded', { field: 'photo_count', limit: LIMITS.photoCount });
      }
      if (photo_count === 0 && text.trim() === '') throw new RuleError('invalid_value', { field: 'text' });
      // A reassigned task has left the device, so only the server can tell it from an unknown one.
      const task = await rows.findRow('tasks', task_id);
      if (task !== null && !(await canContribute(rows, task, actor))) {
        throw new RuleError('unknown_reference', { field: 'task_id' });
      }
      await validateNewRecord(rows, 'task_notes', record_id);
    },
    async apply(rows, change, actor) {
      if ((await rows.findRow('tasks', change.payload.task_id)) === null) return;
      await insertEntry(rows, change, actor, { ...change.payload, id: change.record_id, kind: 'note' });
    },
  },
} satisfies ChangeHandlers;
