import { randomUUID } from 'node:crypto';

import { listPhotoUploads } from '@/db/photos/photo-uploads';
import { getTaskActivity, type ActivityEntry } from '@/db/tasks/get-task-activity';
import { readPicture } from '@/dev/demo/upload-demo-photo';
import type { DraftPhoto } from '@/domain/photos/draft-photo';
import { buildNoteAction } from '@/domain/tasks/build-note-action';
import { MAX_UPLOAD_FAILURES } from '@/services/sync/upload-photos';
import { signInDevice, syncDevices } from '@/tests/integration/support/devices';
import { buildNoteInsert, buildTaskInsert, buildTaskUpdate } from '@/tests/support/build-task-changes';
import { createOrganisation } from '@/tests/support/go-server';
import { createNodeServices } from '@/tests/support/node-services';
import type { TestDevice } from '@/tests/support/test-device';
import { createProblemResponse } from '@/tests/support/test-network';

const MAX_BACKOFF_MS = 60_000;

let supervisor: TestDevice;
let officer: TestDevice;
let controller: TestDevice;
let taskId: string;
let officerClockOffsetMs = 0;

beforeAll(async () => {
  const organisation = await createOrganisation();
  const officerServices = createNodeServices({ getCurrentTime: () => Date.now() + officerClockOffsetMs });
  [supervisor, officer, controller] = await Promise.all([
    signInDevice(organisation, 'supervisor'),
    signInDevice(organisation, 'officer', officerServices),
    signInDevice(organisation, 'controller'),
  ]);
});

beforeEach(async () => {
  const insert = buildTaskInsert(officer.account.userId);
  taskId = insert.record_id;
  await supervisor.queueChanges(insert);
  await syncDevices(supervisor, officer, controller);
});

afterAll(() => Promise.all([supervisor, officer, controller].map(({ account }) => account.close())));

async function writeNote({ account }: TestDevice, text: string, photoCount: number): Promise<DraftPhoto[]> {
  const photos = Array.from({ length: photoCount }, () => ({
    id: randomUUID(),
    taken_at: new Date().toISOString(),
  }));
  for (const { id } of photos) await account.photoFiles.writePhoto(id, await readPicture('seal'));
  await account.queueChanges(buildNoteAction(taskId, { id: randomUUID(), text, photos }));
  return photos;
}

async function listNotes({ account }: TestDevice): Promise<ActivityEntry[]> {
  const { entries } = await account.database.read((reader) => getTaskActivity(reader, taskId, 100));
  return entries.filter(({ kind }) => kind === 'note');
}

async function reassignToController(): Promise<void> {
  await supervisor.queueChanges(buildTaskUpdate(taskId, { assignee_id: controller.account.userId }));
  await supervisor.sync();
}

it('shows the offline notes of two users in time order, without a conflict', async () => {
  await supervisor.queueChanges(buildNoteInsert(taskId, 'First'));
  officerClockOffsetMs += 1000;
  await officer.queueChanges(buildNoteInsert(taskId, 'Second'));

  await syncDevices(officer, supervisor, officer);

  for (const device of [officer, supervisor]) {
    expect((await listNotes(device)).map(({ text }) => text)).toEqual(['First', 'Second']);
    expect(await device.listPendingChanges()).toEqual([]);
  }
});

it('logs a status change once on the device that made it', async () => {
  await officer.queueChanges(buildTaskUpdate(taskId, { status: 'in_progress' }));
  const localEntries = await officer.findRows('task_notes', { task_id: taskId, kind: 'status' });

  await officer.sync();

  expect(await officer.findRows('task_notes', { task_id: taskId, kind: 'status' })).toMatchObject([
    { id: localEntries[0]?.id },
  ]);
});

describe('reassignment', () => {
  it('removes the task with its notes and photos from the old assignee’s device', async () => {
    const [photo] = await writeNote(officer, 'Needs a ladder', 1);
    await syncDevices(officer, officer);

    await reassignToController();
    await officer.sync();

    expect(await officer.findRows('tasks', { id: taskId })).toEqual([]);
    expect(await officer.findRows('task_notes', { task_id: taskId })).toEqual([]);
    expect(await officer.findRows('photos', { id: photo?.id })).toEqual([]);
  });

  it('gives the new assignee the earlier notes and photos', async () => {
    const photos = await writeNote(officer, 'Needs a ladder', 1);
    await syncDevices(officer, controller);

    await reassignToController();
    await controller.sync();

    expect(await listNotes(controller)).toMatchObject([{ text: 'Needs a ladder', photos }]);
    await expect(
      controller.account.photoFiles.getPhotoUri(String(photos[0]?.id), 'full'),
    ).resolves.toBeTruthy();
  });

  it('delivers a note with a photo that the old assignee wrote offline', async () => {
    const photos = await writeNote(officer, 'Written in the basement', 1);
    await reassignToController();

    await syncDevices(officer, controller);

    expect(await listNotes(controller)).toMatchObject([{ text: 'Written in the basement', photos }]);
    expect(await officer.findRows('task_notes', { task_id: taskId })).toEqual([]);
  });

  it('turns the old assignee’s offline status change into a note', async () => {
    await officer.queueChanges(buildTaskUpdate(taskId, { status: 'done' }));
    await reassignToController();

    await syncDevices(officer, controller);

    expect(await controller.getRow('tasks', taskId)).toMatchObject({ status: 'open' });
    expect(await listNotes(controller)).toMatchObject([{ status: 'done' }]);
    expect(await officer.listPendingChanges()).toEqual([]);
  });
});

describe('a note with 10 photos of which one fails 5 times', () => {
  beforeEach(async () => {
    const failingId = (await writeNote(officer, 'Ten photos', 10))[3]?.id;
    officer.services.network.setInterceptor(async ({ init: { body } }, send) => {
      const photoId = body instanceof FormData ? (body as unknown as Map<string, unknown>).get('id') : null;
      return photoId === failingId ? createProblemResponse(503, 'service_unavailable') : send();
    });
    for (let attempt = 0; attempt < MAX_UPLOAD_FAILURES; attempt += 1) {
      await officer.sync();
      officerClockOffsetMs += MAX_BACKOFF_MS;
    }
    officer.services.network.setInterceptor(null);
  });

  afterEach(async () => {
    await officer.account.retryPhotos();
    await officer.sync();
  });

  it('delivers the note and 9 photos', async () => {
    await supervisor.sync();

    const [note] = await listNotes(supervisor);
    expect([note?.photo_count, note?.photos.length]).toEqual([10, 9]);
    expect(await officer.account.database.read(listPhotoUploads)).toMatchObject([
      { state: 'failed', failure_count: 5 },
    ]);
  });

  it('delivers the tenth photo after a retry', async () => {
    await officer.account.retryPhotos();

    await syncDevices(officer, supervisor);

    expect((await listNotes(supervisor))[0]?.photos).toHaveLength(10);
  });
});

describe('a cancelled task that the officer finished offline', () => {
  beforeEach(async () => {
    await officer.queueChanges(buildTaskUpdate(taskId, { status: 'done' }));
    await officer.queueChanges(buildNoteInsert(taskId, 'Lamp replaced'));
    await supervisor.queueChanges(buildTaskUpdate(taskId, { status: 'cancelled' }));
    await syncDevices(supervisor, officer, supervisor);
  });

  afterEach(async () => {
    for (const { id } of await officer.listPendingChanges())
      await officer.account.resolveChange(id, { kind: 'discard' });
  });

  it('is a conflict that holds both statuses', async () => {
    expect(await officer.listPendingChanges()).toMatchObject([
      { state: 'conflict', payload: { status: 'done' }, problem: { current_row: { status: 'cancelled' } } },
    ]);
  });

  it('still gets the officer’s later notes', async () => {
    expect(await listNotes(supervisor)).toMatchObject([{ text: 'Lamp replaced' }]);
  });
});
