import { randomUUID } from 'node:crypto';

import type { Schemas } from '@/domain/rows';

import { ACTIVE_ASSET, createName, defineChangeAction, type SimulatedAction } from './action';

const ACCOUNT = 'email IS NOT NULL';

export const TASK_ACTIONS: readonly SimulatedAction[] = [
  defineChangeAction(
    5,
    async (device) => {
      const assignee = await device.pickRow('user_profiles', ACCOUNT);
      const asset_id = (await device.pickRow('assets', ACTIVE_ASSET))?.id;
      const type = device.random.pickItem(['general', 'service'] as const);
      return (
        assignee && {
          type: 'tasks.insert',
          record_id: randomUUID(),
          payload: { title: createName(), type, asset_id, assignee_id: assignee.id },
        }
      );
    },
    'task',
  ),
  defineChangeAction(8, async (device) => {
    const task = await device.pickRow('tasks');
    const payload = device.random.pickItem<Schemas['TaskUpdate']>([
      { status: device.random.pickItem(['open', 'in_progress', 'cancelled'] as const) },
      { status: 'done', work_description: createName(), signoff_name: createName() },
      { assignee_id: (await device.pickRow('user_profiles', ACCOUNT))?.id },
    ]);
    return task && { type: 'tasks.update', record_id: task.id, payload };
  }),
  defineChangeAction(
    6,
    async (device) => {
      const task = await device.pickRow('tasks');
      return (
        task && {
          type: 'task_notes.insert',
          record_id: randomUUID(),
          payload: { task_id: task.id, text: createName() },
        }
      );
    },
    'task_note',
  ),
];
