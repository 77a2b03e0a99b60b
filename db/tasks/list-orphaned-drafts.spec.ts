import { randomUUID } from 'node:crypto';

import { saveLocalValue } from '@/db/local-values';
import { upsertRows } from '@/db/rows';
import { listOrphanedDrafts } from '@/db/tasks/list-orphaned-drafts';
import { REPORT_DRAFT_PREFIX } from '@/domain/tasks/task-drafts';
import type { ReportFormValues } from '@/domain/tasks/task-forms';
import type { Account } from '@/services/account/open-account';
import { buildTaskRow } from '@/tests/support/build-task-changes';
import { openOfflineAccount } from '@/tests/support/offline-account';

const TASK = buildTaskRow(randomUUID(), { type: 'service' });
const REPORT: ReportFormValues = {
  baseTask: TASK,
  work_description: 'New seal',
  signoff_name: 'Ada Obi',
  noteId: randomUUID(),
  photos: [],
  signature: { id: randomUUID(), taken_at: TASK.created_at },
  savedSignatureIds: [],
  isFinishing: false,
};

let account: Account;

beforeEach(async () => {
  account = await openOfflineAccount('officer');
  await account.database.write(async (transaction) => {
    await transaction.execute('UPDATE sync_state SET is_state_complete = 1');
    await saveLocalValue(transaction, 'drafts', REPORT_DRAFT_PREFIX + TASK.id, REPORT);
  });
});

afterEach(() => account.close());

it('lists the report of an absent task as a note with its signature', async () => {
  expect(await account.database.read(listOrphanedDrafts)).toMatchObject([
    { taskId: TASK.id, note: { text: 'New seal\n— Ada Obi' }, signature: REPORT.signature },
  ]);
});

it('omits the draft of a task that is on the device', async () => {
  await account.database.write((transaction) => upsertRows(transaction, 'tasks', [TASK]));

  expect(await account.database.read(listOrphanedDrafts)).toEqual([]);
});

it('lists nothing during a full download', async () => {
  await account.database.write((transaction) =>
    transaction.execute('UPDATE sync_state SET is_state_complete = 0'),
  );

  expect(await account.database.read(listOrphanedDrafts)).toEqual([]);
});
