import { randomUUID } from 'node:crypto';

import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { TaskDetailScreen } from '@/components/screens/tasks/TaskDetailScreen';
import { saveLocalValue } from '@/db/local-values';
import { insertPhotoUploads, listPhotoUploads } from '@/db/photos/photo-uploads';
import { findRows, upsertRows } from '@/db/rows';
import type { Transaction } from '@/db/database';
import { countUnreadTasks } from '@/db/tasks/unread-tasks';
import type { Task } from '@/domain/rows';
import { buildAssetRow } from '@/tests/support/build-asset-row';
import { buildNoteRow, buildTaskRow } from '@/tests/support/build-task-changes';
import { renderScreen, type RenderedScreen } from '@/tests/support/render-screen';
import { scanCode } from '@/tests/support/screen-services';

const TASK_ID = randomUUID();
const PUMP = buildAssetRow({ code: 'P-0008', description: 'Grundfos pump' });

function renderTask(
  values: Partial<Task> = {},
  arrange?: (transaction: Transaction) => Promise<void>,
): Promise<RenderedScreen> {
  return renderScreen(<TaskDetailScreen taskId={TASK_ID} />, {
    role: 'officer',
    arrange: ({ database, userId }) =>
      database.write(async (transaction) => {
        await upsertRows(transaction, 'assets', [PUMP]);
        await upsertRows(transaction, 'tasks', [buildTaskRow(userId, { id: TASK_ID, ...values })]);
        await arrange?.(transaction);
      }),
  });
}

it('sends a note once on a double tap', async () => {
  const { account } = await renderTask();
  fireEvent.changeText(await screen.findByLabelText('Add a note'), 'Lamp replaced');
  const sendButton = screen.getByRole('button', { name: 'Send note' });

  fireEvent.press(sendButton);
  fireEvent.press(sendButton);

  expect(await screen.findByText('Waiting to sync')).toBeOnTheScreen();
  expect(screen.getByLabelText('Add a note')).toHaveDisplayValue('');
  expect(await account.database.read((reader) => findRows(reader, 'task_notes', {}))).toHaveLength(1);
});

it('keeps a note that is too long in the composer, and names the limit', async () => {
  await renderTask();
  const text = 'x'.repeat(10_001);
  fireEvent.changeText(await screen.findByLabelText('Add a note'), text);

  fireEvent.press(screen.getByRole('button', { name: 'Send note' }));

  expect(await screen.findByText(/10,000/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Add a note')).toHaveDisplayValue(text);
});

it('restores an unsent note', async () => {
  const draft = { id: randomUUID(), text: 'Half written', photos: [] };

  await renderTask({}, (transaction) => saveLocalValue(transaction, 'drafts', `task-note:${TASK_ID}`, draft));

  expect(await screen.findByDisplayValue('Half written')).toBeOnTheScreen();
});

it('says that a photo from another device has not arrived', async () => {
  const note = buildNoteRow(TASK_ID, { photo_count: 1 });

  await renderTask({}, (transaction) => upsertRows(transaction, 'task_notes', [note]));

  expect(await screen.findByText('Not arrived yet')).toBeOnTheScreen();
});

it('retries a failed photo', async () => {
  const note = buildNoteRow(TASK_ID, { photo_count: 1 });
  const { account } = await renderTask({}, async (transaction) => {
    await upsertRows(transaction, 'task_notes', [note]);
    await insertPhotoUploads(transaction, [
      {
        id: randomUUID(),
        parent_type: 'task_note',
        parent_id: note.id,
        taken_at: note.at,
        is_signature: false,
      },
    ]);
    await transaction.execute("UPDATE photo_uploads SET state = 'failed'");
  });

  fireEvent.press(await screen.findByRole('button', { name: 'Retry' }));

  expect(await screen.findByLabelText('Photo 1 of 1, Waiting to upload')).toBeOnTheScreen();
  expect(await account.database.read(listPhotoUploads)).toMatchObject([{ state: 'pending' }]);
});

it('marks the task as read', async () => {
  const { account } = await renderTask({}, (transaction) =>
    transaction.execute('INSERT INTO unread_tasks VALUES (?)', [TASK_ID]),
  );

  await waitFor(async () =>
    expect(await account.database.read((reader) => countUnreadTasks(reader, null))).toBe(0),
  );
});

it('points to the latest note of an unread task', async () => {
  await renderTask({}, async (transaction) => {
    await upsertRows(transaction, 'task_notes', [buildNoteRow(TASK_ID)]);
    await transaction.execute('INSERT INTO unread_tasks VALUES (?)', [TASK_ID]);
  });

  expect(await screen.findByText('Someone left a note')).toBeOnTheScreen();
});

it.each([
  ['p-0008', 'This is the right asset'],
  ['P-0009', 'You scanned P-0009, not P-0008'],
])('answers a scan of %s with "%s"', async (code, expectedMessage) => {
  await renderTask({ asset_id: PUMP.id });
  fireEvent.press(await screen.findByText('Scan to confirm the asset'));
  await screen.findByTestId('barcode-camera');

  await scanCode(code);

  expect(await screen.findAllByText(expectedMessage)).not.toHaveLength(0);
});

it('opens the report instead of finishing a service job that has no sign-off', async () => {
  const { getRoute } = await renderTask({ type: 'service', asset_id: PUMP.id });

  fireEvent.press(await screen.findByRole('radio', { name: 'Done' }));

  await waitFor(() => expect(getRoute()).toBe(`/task/${TASK_ID}/report`));
});

it('offers the assignee no way to reopen a cancelled task', async () => {
  await renderTask({ status: 'cancelled' });

  expect(await screen.findByText(/This task was cancelled/)).toBeOnTheScreen();
  expect(screen.queryByRole('radio')).toBeNull();
  expect(screen.queryByRole('button', { name: /Reopen|More actions/ })).toBeNull();
});
