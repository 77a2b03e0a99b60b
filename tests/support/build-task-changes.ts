import { randomUUID } from 'node:crypto';

import type { ChangeInput } from '@/domain/changes/change';
import type { Schemas, Task, TaskNote } from '@/domain/rows';

export function buildTaskInsert(
  assigneeId: string,
  values: Partial<Schemas['TaskInsert']> = {},
): ChangeInput<'tasks.insert'> {
  return {
    type: 'tasks.insert',
    record_id: randomUUID(),
    payload: { title: 'Replace the projector lamp', type: 'general', assignee_id: assigneeId, ...values },
  };
}

export function buildTaskUpdate(taskId: string, payload: Schemas['TaskUpdate']): ChangeInput<'tasks.update'> {
  return { type: 'tasks.update', record_id: taskId, payload };
}

export function buildNoteInsert(
  taskId: string,
  text: string,
  photoCount = 0,
): ChangeInput<'task_notes.insert'> {
  return {
    type: 'task_notes.insert',
    record_id: randomUUID(),
    payload: { task_id: taskId, text, photo_count: photoCount },
  };
}

/** A task as a pull delivers it. */
export function buildTaskRow(assigneeId: string, values: Partial<Task> = {}): Task {
  return {
    id: randomUUID(),
    title: 'Replace the projector lamp',
    description: '',
    type: 'general',
    asset_id: null,
    assignee_id: assigneeId,
    due_at: null,
    status: 'open',
    work_description: '',
    signoff_name: null,
    created_by: randomUUID(),
    created_at: '2026-03-01T09:00:00.000Z',
    updated_at: '2026-03-01T09:00:00.000Z',
    version: 1,
    ...values,
  };
}

/** Someone else's note as a pull delivers it. */
export function buildNoteRow(taskId: string, values: Partial<TaskNote> = {}): TaskNote {
  return {
    id: randomUUID(),
    task_id: taskId,
    kind: 'note',
    text: 'The key is at reception',
    status: null,
    assignee_id: null,
    photo_count: 0,
    by_user_id: randomUUID(),
    at: '2026-03-01T10:00:00.000Z',
    ...values,
  };
}
