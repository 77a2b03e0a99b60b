import { listTimelineEntries } from '@/db/assets/asset-timeline';
import { upsertRows } from '@/db/rows';
import { buildMovement } from '@/domain/checkout/apply-movement';
import type { Task } from '@/domain/rows';
import { openOfflineAccount } from '@/tests/support/offline-account';

const asset_id = 'asset';
const getTimestamp = (day: number): string => `2027-01-0${day}T08:00:00.000Z`;

function buildTask(id: string, values: Pick<Task, 'type' | 'status'>): Task {
  return {
    ...{ id, asset_id, title: id, description: '', work_description: '', signoff_name: null, due_at: null },
    ...{
      assignee_id: 'user',
      created_by: 'user',
      created_at: getTimestamp(1),
      updated_at: getTimestamp(2),
      version: 1,
    },
    ...values,
  };
}

it('pages movements, edits and finished service jobs together, newest first', async () => {
  const { database } = await openOfflineAccount();
  await database.write(async (transaction) => {
    await upsertRows(transaction, 'movements', [
      buildMovement(
        { id: 'registration', at: getTimestamp(1), by_user_id: null },
        { asset_id, kind: 'register' },
      ),
      buildMovement({ id: 'move', at: getTimestamp(4), by_user_id: null }, { asset_id, kind: 'move' }),
    ]);
    await upsertRows(transaction, 'asset_edits', [
      { id: 'edit', asset_id, previous_values: {}, new_values: {}, at: getTimestamp(3) },
    ]);
    await upsertRows(transaction, 'tasks', [
      buildTask('finished job', { type: 'service', status: 'done' }),
      buildTask('open job', { type: 'service', status: 'open' }),
      buildTask('finished task', { type: 'general', status: 'done' }),
    ]);
  });

  async function listIds(offset: number): Promise<string[]> {
    const entries = await database.read((reader) =>
      listTimelineEntries(reader, asset_id, { limit: 3, offset }),
    );
    return entries.map(({ row }) => row.id);
  }

  expect(await listIds(0)).toEqual(['move', 'edit', 'finished job']);
  expect(await listIds(3)).toEqual(['registration']);
});
