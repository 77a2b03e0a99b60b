import { buildAssetPayload } from '@/tests/contract/support/register';
import type { TestOrganisation } from '@/tests/support/go-server';
import { TestStock } from '@/tests/support/test-stock';

import { drawSignature } from './support/draw-signature';
import { expect, test } from './support/fixtures';
import { openTask, openTasksTab, setTaskStatus, writeNoteWithPhoto } from './support/tasks';
import { takePhotos } from './support/photos';

const TITLE = 'Service the borehole pump';

function assignTask({ api }: TestOrganisation): Promise<string> {
  return api.supervisor.insertRow('tasks', {
    title: TITLE,
    type: 'general',
    assignee_id: api.officer.profile.id,
  });
}

test('a service job runs from assignment to sign-off', async ({ api, openDevice }) => {
  const stock = await TestStock.create(api, 5);
  await api.insertRow('assets', {
    ...(await buildAssetPayload(api)),
    code: 'P-0008',
    description: 'Grundfos pump',
  });
  const [supervisor, officer] = await Promise.all([openDevice('supervisor'), openDevice('officer')]);

  await test.step('the supervisor assigns it', async () => {
    const { page } = supervisor;
    await page.getByRole('button', { name: 'Field services' }).click();
    await page.getByRole('button', { name: 'New service job' }).first().click();
    await page.getByRole('textbox', { name: 'Title' }).fill(TITLE);
    await page.getByRole('button', { name: 'Scan the asset' }).click();
    await supervisor.scan('P-0008');
    await page.getByRole('button', { name: 'Assignee' }).click();
    await page.getByRole('dialog').getByText('Olivia Hart').click();
    await page.getByRole('button', { name: 'Assign to Olivia Hart' }).click();
    await openTask(page, TITLE);
  });

  await test.step('the officer takes a part', async () => {
    const { page } = officer;
    await expect(page.getByRole('tab', { name: 'Tasks, 1 new' })).toBeVisible();
    await openTasksTab(page);
    await openTask(page, TITLE);
    await page.getByRole('button', { name: 'Add part' }).click();
    await page.getByRole('button', { name: 'Pick item' }).click();
    await page.getByRole('dialog').getByText('Shaft seal').click();
    await page.getByRole('dialog').waitFor({ state: 'hidden' });
    await page.getByRole('textbox', { name: 'Quantity' }).fill('1');
    await page.getByRole('button', { name: 'Disburse 1 each' }).click();
    await page.getByRole('button', { name: 'Done' }).click();
  });

  await test.step('the officer gets the sign-off without a signal', async () => {
    const { page } = officer;
    await officer.setOffline(true);
    await setTaskStatus(page, 'Done');
    await page.getByRole('textbox', { name: 'Work done' }).fill('Replaced the shaft seal.');
    await takePhotos(page);
    await page.getByRole('textbox', { name: 'Signed off by' }).fill('Ada Obi');
    await drawSignature(page);
    await page.getByRole('button', { name: 'Use signature' }).click();
    await page.getByRole('button', { name: 'View signature' }).waitFor();
    await page.getByRole('button', { name: 'Finish job' }).click();
    await page.getByText('Olivia Hart finished the task').waitFor();
    await officer.setOffline(false);
  });

  const { page } = supervisor;
  for (const text of ['Olivia Hart finished the task', 'Replaced the shaft seal.', 'Ada Obi', 'Shaft seal']) {
    await expect(page.getByText(text, { exact: true })).toBeVisible();
  }
  await expect(page.getByRole('button', { name: 'View signature' }).locator('img')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Photo 1 of 1' }).locator('img')).toBeVisible();
  expect(await stock.pullBalance()).toBe(4);
});

test('a tablet shows no detail pane while there are no tasks', async ({ openDevice }) => {
  const { page } = await openDevice('supervisor', { displayName: 'tablet-landscape' });

  await openTasksTab(page);

  await page.getByText('No tasks yet').waitFor();
  await expect(page.getByText('No task selected')).toBeHidden();
});

test('a supervisor edits and reassigns a task', async ({ organisation, openDevice }) => {
  await assignTask(organisation);
  const { page } = await openDevice('supervisor');
  await openTasksTab(page);
  await openTask(page, TITLE);

  await page.getByRole('button', { name: 'More actions' }).click();
  await page.getByRole('button', { name: 'Edit' }).click();
  await page.getByRole('textbox', { name: 'Title' }).fill('Service both pumps');
  await page.getByRole('button', { name: 'Save' }).click();
  await page.getByRole('button', { name: 'More actions' }).click();
  await page.getByRole('button', { name: 'Reassign' }).click();
  await page.getByRole('dialog').getByText('Carlos Vega').click();

  await expect
    .poll(() => organisation.api.controller.pullRows('tasks'))
    .toMatchObject([{ title: 'Service both pumps' }]);
});

test('"Show" scrolls an unread task to its latest note', async ({ organisation, openDevice }) => {
  const task_id = await assignTask(organisation);
  const { supervisor } = organisation.api;
  await supervisor.insertRow('task_notes', { task_id, text: 'Check the seal.\n'.repeat(40) });
  await supervisor.insertRow('task_notes', { task_id, text: 'The key is at reception' });
  const { page } = await openDevice('officer');
  await openTasksTab(page);
  await openTask(page, TITLE);
  const latestNote = page.getByText('The key is at reception');
  await latestNote.waitFor();
  await expect(latestNote).not.toBeInViewport();

  await page.getByRole('button', { name: 'Show', exact: true }).click();

  await expect(latestNote).toBeInViewport();
});

test('an unsent note survives a restart with its photo', async ({ organisation, openDevice }) => {
  const taskId = await assignTask(organisation);
  const device = await openDevice('officer');
  const { page } = device;
  await openTasksTab(page);
  await openTask(page, TITLE);
  await writeNoteWithPhoto(page, 'Half written');
  await page.getByRole('button', { name: 'Back' }).click();
  await openTask(page, TITLE);

  await device.restart(`/task/${taskId}`);

  await expect(page.getByRole('textbox', { name: 'Add a note' })).toHaveValue('Half written');
  await expect(page.getByRole('button', { name: 'Photo 1 of 1', exact: true }).locator('img')).toBeVisible();
});

test('an unsent note can be sent after its task is reassigned', async ({ organisation, openDevice }) => {
  const record_id = await assignTask(organisation);
  const { supervisor, controller } = organisation.api;
  const { page } = await openDevice('officer');
  await openTasksTab(page);
  await openTask(page, TITLE);
  await writeNoteWithPhoto(page, 'Half written');
  await page.getByRole('button', { name: 'Back' }).click();
  await supervisor.pushChanges([
    { table: 'tasks', op: 'update', record_id, payload: { assignee_id: controller.profile.id } },
  ]);

  await page.getByRole('button', { name: 'Send', exact: true }).click();

  await expect.poll(() => controller.pullRows('photos')).toHaveLength(1);
  expect(await controller.pullRows('task_notes')).toContainEqual(
    expect.objectContaining({ text: 'Half written' }),
  );
  await expect(page.getByText('You have an unsent draft')).toBeHidden();
});
