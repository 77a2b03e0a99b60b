import { randomUUID } from 'node:crypto';

import { findRow, findRows, upsertRows } from '@/db/rows';
import type { ChangeInput } from '@/domain/changes/change';
import type { Role, Task } from '@/domain/rows';
import type { Account } from '@/services/account/open-account';
import {
  buildNoteInsert,
  buildTaskInsert,
  buildTaskRow,
  buildTaskUpdate,
} from '@/tests/support/build-task-changes';
import { createNodeServices } from '@/tests/support/node-services';
import { buildProfile, openOfflineAccount } from '@/tests/support/offline-account';

const CHANGE_ID = '6f1c2b1e-8a53-4c0e-9d57-3b1f0a7c9e21';
const TASK_ID = randomUUID();
const COLLEAGUE = buildProfile();
const PERSON = buildProfile({ email: null });
const DEACTIVATED_USER = buildProfile({ active: false });
const SERVICE_JOB = { type: 'service', asset_id: randomUUID() } as const;

let account: Account;

async function openAccountWithTask(role: Role, values: Partial<Task> = {}): Promise<void> {
  account = await openOfflineAccount(role, { ...createNodeServices(), createUuid: () => CHANGE_ID });
  await account.database.write(async (transaction) => {
    await upsertRows(transaction, 'user_profiles', [COLLEAGUE, PERSON, DEACTIVATED_USER]);
    await upsertRows(transaction, 'tasks', [buildTaskRow(account.userId, { id: TASK_ID, ...values })]);
  });
}

const queueChange = (change: ChangeInput) => account.queueChanges({ changes: [change] });
const listEntries = () => account.database.read((reader) => findRows(reader, 'task_notes', {}));

afterEach(() => account.close());

describe('tasks.insert', () => {
  it('logs the first assignment', async () => {
    await openAccountWithTask('supervisor');

    await queueChange(buildTaskInsert(COLLEAGUE.id));

    expect(await listEntries()).toMatchObject([{ kind: 'assignment', assignee_id: COLLEAGUE.id }]);
  });

  it.each([
    ['a person without an account', PERSON],
    ['a deactivated account', DEACTIVATED_USER],
  ])('refuses %s as assignee', async (_name, profile) => {
    await openAccountWithTask('supervisor');

    await expect(queueChange(buildTaskInsert(profile.id))).rejects.toMatchObject({
      errorCode: 'invalid_assignee',
    });
  });

  it('refuses a service job without an asset', async () => {
    await openAccountWithTask('supervisor');

    await expect(queueChange(buildTaskInsert(COLLEAGUE.id, { type: 'service' }))).rejects.toMatchObject({
      details: { field: 'asset_id' },
    });
  });
});

describe('tasks.update', () => {
  // server/internal/tasks/activity_test.go expects the same ids.
  it('derives the ids of its activity entries from the change id', async () => {
    await openAccountWithTask('supervisor');

    await queueChange(buildTaskUpdate(TASK_ID, { status: 'in_progress', assignee_id: COLLEAGUE.id }));

    expect(await listEntries()).toMatchObject([
      { id: 'ed2436c2-42c1-5f19-8d20-95cfd96d457a', kind: 'status', status: 'in_progress' },
      { id: 'f2faddf7-b2f2-5bb2-985d-03f425e47152', kind: 'assignment', assignee_id: COLLEAGUE.id },
    ]);
  });

  it.each([{ title: 'Something easier' }, { due_at: null }, { status: 'cancelled' as const }])(
    'forbids %j to the assignee',
    async (payload) => {
      await openAccountWithTask('officer');

      await expect(queueChange(buildTaskUpdate(TASK_ID, payload))).rejects.toMatchObject({
        errorCode: 'forbidden',
      });
    },
  );

  it('refuses the assignee who reopens a cancelled task', async () => {
    await openAccountWithTask('officer', { status: 'cancelled' });

    await expect(queueChange(buildTaskUpdate(TASK_ID, { status: 'open' }))).rejects.toMatchObject({
      errorCode: 'invalid_status_transition',
    });
  });

  it('refuses to finish a service job without a sign-off name', async () => {
    await openAccountWithTask('officer', { ...SERVICE_JOB, work_description: 'New seal' });

    await expect(queueChange(buildTaskUpdate(TASK_ID, { status: 'done' }))).rejects.toMatchObject({
      errorCode: 'signoff_required',
    });
  });

  it('finishes a service job with a work description and a sign-off name', async () => {
    await openAccountWithTask('officer', { ...SERVICE_JOB, work_description: 'New seal' });

    await queueChange(buildTaskUpdate(TASK_ID, { status: 'done', signoff_name: 'Ada Obi' }));

    expect(await account.database.read((reader) => findRow(reader, 'tasks', TASK_ID))).toMatchObject({
      status: 'done',
    });
  });
});

describe('task_notes.insert', () => {
  it('accepts photos without text', async () => {
    await openAccountWithTask('officer');

    await queueChange(buildNoteInsert(TASK_ID, '', 2));

    expect(await listEntries()).toMatchObject([{ kind: 'note', task_id: TASK_ID, photo_count: 2 }]);
  });

  it.each([
    [0, 'invalid_value'],
    [11, 'limit_exceeded'],
  ])('refuses blank text with %i photos as %s', async (photoCount, errorCode) => {
    await openAccountWithTask('officer');

    await expect(queueChange(buildNoteInsert(TASK_ID, ' ', photoCount))).rejects.toMatchObject({ errorCode });
  });
});
