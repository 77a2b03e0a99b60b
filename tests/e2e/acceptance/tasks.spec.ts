import { expect, test } from '../support/fixtures';
import { openTask, openTasksTab, setTaskStatus, writeNoteWithPhoto } from '../support/tasks';

const TITLE = 'Replace the projector lamp';
const NOTE = 'The old lamp is out.';

test('Acceptance 11: Task update', async ({ api, organisation, openDevice }) => {
  await api.insertRow('tasks', {
    title: TITLE,
    type: 'general',
    assignee_id: organisation.api.officer.profile.id,
  });
  const [officer, supervisor] = await Promise.all([openDevice('officer'), openDevice('supervisor')]);
  await openTasksTab(supervisor.page);
  await openTask(supervisor.page, TITLE);
  await officer.setOffline(true);
  await openTasksTab(officer.page);
  await openTask(officer.page, TITLE);

  await setTaskStatus(officer.page, 'In progress');
  await writeNoteWithPhoto(officer.page, NOTE);
  await officer.page.getByRole('button', { name: 'Send note' }).click();
  await expect(officer.page.getByRole('button', { name: 'Photo 1 of 1, Waiting to upload' })).toBeVisible();
  await officer.setOffline(false);

  const { page } = supervisor;
  await expect(
    page.getByRole('radiogroup', { name: 'Task status' }).getByRole('radio', { name: 'In progress' }),
  ).toBeChecked();
  await expect(page.getByText(NOTE)).toBeVisible();
  await expect(page.getByRole('button', { name: 'Photo 1 of 1' }).locator('img')).not.toHaveJSProperty(
    'naturalWidth',
    0,
  );
  await expect(officer.page.getByText('Synced', { exact: true })).toHaveCount(2);
});
