import { randomUUID } from 'node:crypto';

import { upsertRows } from '@/db/rows';
import { countTasks, listTasks, type TaskFilter, type TaskTab } from '@/db/tasks/list-tasks';
import { listWorkloads } from '@/db/tasks/list-workloads';
import type { Task } from '@/domain/rows';
import type { Account } from '@/services/account/open-account';
import { buildAssetRow } from '@/tests/support/build-asset-row';
import { buildTaskRow } from '@/tests/support/build-task-changes';
import { openOfflineAccount } from '@/tests/support/offline-account';

const NO_FILTER: TaskFilter = { type: null, assigneeId: null, searchText: '' };

let account: Account;

beforeEach(async () => {
  account = await openOfflineAccount('supervisor');
});

afterEach(() => account.close());

function storeTasks(...values: Partial<Task>[]): Promise<void> {
  const tasks = values.map((taskValues) => buildTaskRow(account.userId, taskValues));
  return account.database.write((transaction) => upsertRows(transaction, 'tasks', tasks));
}

async function listTitles(tab: TaskTab, filter: Partial<TaskFilter> = {}): Promise<string[]> {
  const tasks = await account.database.read((reader) =>
    listTasks(reader, tab, { ...NO_FILTER, ...filter }, { limit: 50, offset: 0 }),
  );
  return tasks.map(({ title }) => title);
}

describe('listTasks', () => {
  it('orders active tasks by due date, with undated ones last', async () => {
    await storeTasks(
      { title: 'Undated' },
      { title: 'Later', due_at: '2026-03-09T23:59:59.999Z' },
      { title: 'Sooner', due_at: '2026-03-02T23:59:59.999Z' },
    );

    expect(await listTitles('open')).toEqual(['Sooner', 'Later', 'Undated']);
  });

  it('orders finished tasks with the latest first', async () => {
    await storeTasks(
      { title: 'Latest', status: 'done', updated_at: '2026-03-05T09:00:00.000Z' },
      { title: 'Earliest', status: 'done' },
    );

    expect(await listTitles('done')).toEqual(['Latest', 'Earliest']);
  });

  it('filters by assignee and by type', async () => {
    await storeTasks(
      { title: 'My job', type: 'service' },
      { title: 'My task' },
      { title: 'Their job', type: 'service', assignee_id: randomUUID() },
    );

    expect(await listTitles('open', { assigneeId: account.userId, type: 'service' })).toEqual(['My job']);
  });

  it.each([
    ['etag', ['Fixer l’Étagère']],
    ['hinge loose', ['Gate']],
    ['p-00', ['Service']],
    ['grundfos', ['Service']],
    ['"', []],
    ['%', []],
  ])('searches for %s', async (searchText, expectedTitles) => {
    const pump = buildAssetRow({ code: 'P-0008', description: 'Grundfos pump' });
    await account.database.write((transaction) => upsertRows(transaction, 'assets', [pump]));
    await storeTasks(
      { title: 'Fixer l’Étagère' },
      { title: 'Gate', description: 'The hinge is loose' },
      { title: 'Service', asset_id: pump.id },
    );

    expect(await listTitles('open', { searchText })).toEqual(expectedTitles);
  });

  it('searches the current title after an edit', async () => {
    const id = randomUUID();
    await storeTasks({ id, title: 'Gate' });
    await storeTasks({ id, title: 'Fence' });

    expect(await listTitles('open', { searchText: 'gate' })).toEqual([]);
    expect(await listTitles('open', { searchText: 'fence' })).toEqual(['Fence']);
  });
});

describe('countTasks', () => {
  it('counts each status', async () => {
    await storeTasks({}, {}, { status: 'done' });

    const counts = await account.database.read((reader) => countTasks(reader, NO_FILTER));

    expect(counts).toEqual({ open: 2, in_progress: 0, done: 1, cancelled: 0 });
  });
});

describe('listWorkloads', () => {
  it('counts only active tasks as overdue', async () => {
    const due_at = '2026-03-02T23:59:59.999Z';
    await storeTasks({ due_at }, { due_at, status: 'in_progress' }, { due_at, status: 'done' }, {});

    const workloads = await account.database.read((reader) =>
      listWorkloads(reader, Date.parse('2026-03-03T00:00:00Z')),
    );

    expect(workloads).toMatchObject([
      { open_count: 2, in_progress_count: 1, done_count: 1, overdue_count: 2 },
    ]);
  });
});
