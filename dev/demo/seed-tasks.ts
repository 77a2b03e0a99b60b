import { randomUUID } from 'node:crypto';

import type { ApiSession } from './api-session';
import type { DemoData } from './demo-data';
import { DEMO_TASKS, type DemoTask, type DemoTaskStep } from './demo-tasks';
import { getDemoDueTime, getDemoTime } from './demo-time';
import { uploadDemoPhoto } from './upload-demo-photo';

const STEP_INTERVAL_MINUTES = 32;

async function pushStep(
  session: ApiSession,
  taskId: string,
  { author, ...step }: DemoTaskStep,
  occurred_at: string,
): Promise<void> {
  if ('status' in step) {
    return session.pushChanges([
      { table: 'tasks', op: 'update', record_id: taskId, occurred_at, payload: step },
    ]);
  }
  const { note, pictures = [] } = step;
  const noteId = randomUUID();
  const payload = { task_id: taskId, text: note, photo_count: pictures.length };
  await session.pushChanges([{ table: 'task_notes', op: 'insert', record_id: noteId, occurred_at, payload }]);
  for (const picture of pictures) {
    await uploadDemoPhoto(session, picture, { parent_type: 'task_note', parent_id: noteId });
  }
}

async function seedTask({ api, getAssetId }: DemoData, task: DemoTask): Promise<void> {
  const taskId = randomUUID();
  const payload = {
    title: task.title,
    description: task.description ?? '',
    type: task.isService ? 'service' : 'general',
    asset_id: task.assetCode === undefined ? null : getAssetId(task.assetCode),
    assignee_id: api[task.assignee].profile.id,
    due_at: task.dueDay === undefined ? null : getDemoDueTime(task.dueDay),
  };
  await api.supervisor.pushChanges([
    {
      table: 'tasks',
      op: 'insert',
      record_id: taskId,
      occurred_at: getDemoTime(task.createdDay, 15, 10),
      payload,
    },
  ]);
  for (const [index, step] of (task.steps ?? []).entries()) {
    const occurredAt = getDemoTime(task.createdDay + 1, 8, 40 + index * STEP_INTERVAL_MINUTES);
    await pushStep(api[step.author ?? task.assignee], taskId, step, occurredAt);
  }
}

export async function seedTasks(demo: DemoData): Promise<void> {
  for (const task of DEMO_TASKS) await seedTask(demo, task);
}
