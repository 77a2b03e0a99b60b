import { randomUUID } from 'node:crypto';

import { storePage } from '@/db/sync/store-page';
import { countUnreadTasks, markTaskRead } from '@/db/tasks/unread-tasks';
import type { Task, TaskNote } from '@/domain/rows';
import type { Account } from '@/services/account/open-account';
import { buildNoteRow, buildTaskRow } from '@/tests/support/build-task-changes';
import { openOfflineAccount } from '@/tests/support/offline-account';

let account: Account;
let task: Task;

beforeEach(async () => {
  account = await openOfflineAccount('supervisor');
  task = buildTaskRow(account.userId);
});

afterEach(() => account.close());

function pullEntry(entry: TaskNote, pulledTask = task): Promise<void> {
  return account.database.write((transaction) =>
    storePage(transaction, account.api.getSession().profile, 'state', {
      tables: { tasks: [pulledTask], task_notes: [entry] },
      removed_ids: {},
      cursor: 'cursor',
      has_more: false,
      progress_ratio: 1,
      server_time: new Date().toISOString(),
    }),
  );
}

const countUnread = () => account.database.read((reader) => countUnreadTasks(reader, null));
const openTask = () => account.database.write((transaction) => markTaskRead(transaction, task.id));

it('marks a new assignment', async () => {
  await pullEntry(buildNoteRow(task.id, { kind: 'assignment', assignee_id: account.userId }));

  expect(await countUnread()).toBe(1);
});

it('marks someone else’s note on a task that the user created', async () => {
  await pullEntry(buildNoteRow(task.id), { ...task, assignee_id: randomUUID(), created_by: account.userId });

  expect(await countUnread()).toBe(1);
});

it.each([
  ['done', 1],
  ['cancelled', 1],
  ['in_progress', 0],
] as const)('counts someone else’s change to the status %s as %i unread', async (status, expectedCount) => {
  await pullEntry(buildNoteRow(task.id, { kind: 'status', status }), { ...task, status });

  expect(await countUnread()).toBe(expectedCount);
});

it('marks a note that arrives late with an earlier time', async () => {
  await pullEntry(buildNoteRow(task.id));
  await openTask();

  await pullEntry(buildNoteRow(task.id, { at: '2026-01-01T00:00:00.000Z' }));

  expect(await countUnread()).toBe(1);
});

it('ignores the user’s own note from another device', async () => {
  await pullEntry(buildNoteRow(task.id, { by_user_id: account.userId }));

  expect(await countUnread()).toBe(0);
});

it('ignores a task between other people', async () => {
  await pullEntry(buildNoteRow(task.id), { ...task, assignee_id: randomUUID() });

  expect(await countUnread()).toBe(0);
});

it('ignores a read note that is sent again', async () => {
  const note = buildNoteRow(task.id);
  await pullEntry(note);
  await openTask();

  await pullEntry(note);

  expect(await countUnread()).toBe(0);
});

it('ignores finished tasks during the first download', async () => {
  await account.database.write((transaction) =>
    transaction.execute('UPDATE sync_state SET is_state_complete = 0'),
  );

  await pullEntry(buildNoteRow(task.id), { ...task, status: 'done' });

  expect(await countUnread()).toBe(0);
});
