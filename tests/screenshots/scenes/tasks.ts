import type { Page } from '@playwright/test';

import { openTask, openTasksTab, setTaskStatus, writeNoteWithPhoto } from '@/tests/e2e/support/tasks';

import type { Scene, SceneContext } from '../scene';

const PUMP_TITLE = 'Service the borehole pump';
const LAMP_TITLE = 'Replace the projector lamp';

async function openPumpJob(page: Page): Promise<void> {
  await openTasksTab(page, 'In progress');
  await openTask(page, PUMP_TITLE);
}

async function openLampTask(page: Page): Promise<void> {
  await openTasksTab(page);
  await openTask(page, LAMP_TITLE);
}

/** Assigns a task to the officer of an empty organisation, opens it and resolves to its id. */
async function openNewTask({ page, api }: SceneContext): Promise<string> {
  const officer = (await api.pullRows('user_profiles')).find(({ role }) => role === 'officer');
  const taskId = await api.insertRow('tasks', {
    title: LAMP_TITLE,
    type: 'general',
    assignee_id: officer?.id,
  });
  await openLampTask(page);
  return taskId;
}

async function openNewTaskForm(page: Page): Promise<void> {
  await openTasksTab(page);
  await page.getByRole('button', { name: 'New task' }).click();
  await page.getByRole('textbox', { name: 'Title' }).waitFor();
}

export const scenes = [
  {
    name: 'list',
    role: 'officer',
    async steps({ page }) {
      await openTasksTab(page);
      await page.getByRole('heading', { name: 'Later' }).waitFor();
    },
  },
  {
    name: 'list-supervisor',
    role: 'supervisor',
    async steps({ page }) {
      await openTasksTab(page);
      await page.getByRole('heading', { name: 'Today' }).waitFor();
    },
  },
  {
    name: 'team',
    role: 'supervisor',
    async steps({ page }) {
      await openTasksTab(page);
      await page.getByRole('button', { name: 'Team' }).click();
      await page.getByText('2 overdue').waitFor();
    },
  },
  {
    name: 'no-match',
    role: 'officer',
    async steps({ page }) {
      await openTasksTab(page);
      await page.getByRole('button', { name: 'Search', exact: true }).click();
      await page.getByPlaceholder('Title, description or asset').fill('generator');
      await page.getByText('No matches with this status').waitFor();
    },
  },
  {
    name: 'empty',
    role: 'supervisor',
    organisation: 'empty',
    async steps({ page }) {
      await openTasksTab(page);
      await page.getByText('No tasks yet').waitFor();
    },
  },
  {
    name: 'detail',
    role: 'officer',
    hasOwnDevice: true,
    async steps({ page }) {
      await openLampTask(page);
      await page.getByText('left a note').waitFor();
    },
  },
  {
    name: 'cancelled',
    role: 'officer',
    async steps({ page }) {
      await openTasksTab(page, 'Cancelled');
      await openTask(page, 'Move the desks out of Room 14');
    },
  },
  {
    name: 'split-view',
    role: 'supervisor',
    displayName: 'tablet-landscape',
    variants: ['tablet-light', 'tablet-dark', 'tablet-portrait'],
    steps: ({ page }) => openLampTask(page),
  },
  {
    name: 'photo-viewer',
    role: 'officer',
    async steps({ page }) {
      await openLampTask(page);
      await page.getByRole('button', { name: 'Photo 1 of 2' }).click();
      await page.getByRole('button', { name: 'Next photo' }).waitFor();
    },
  },
  {
    name: 'menu',
    role: 'supervisor',
    async steps({ page }) {
      await openLampTask(page);
      await page.getByRole('button', { name: 'More actions' }).click();
      await page.getByRole('button', { name: 'Reassign' }).waitFor();
    },
  },
  {
    name: 'offline-note',
    role: 'officer',
    organisation: 'empty',
    async steps(context) {
      const { page, device, api } = context;
      const task_id = await openNewTask(context);
      await api.insertRow('task_notes', { task_id, text: 'It is the one on the left.', photo_count: 1 });
      await page.getByText('Not arrived yet').waitFor();
      await device.setOffline(true);
      await writeNoteWithPhoto(page, 'The old lamp is out.');
      await page.getByRole('button', { name: 'Send note' }).click();
      await page.getByText('Waiting to sync').last().waitFor();
      await writeNoteWithPhoto(page, 'Fitting the new one');
    },
  },
  {
    name: 'conflict',
    role: 'officer',
    organisation: 'empty',
    async steps(context) {
      const { page, device, api } = context;
      const record_id = await openNewTask(context);
      await device.setOffline(true);
      await setTaskStatus(page, 'Done');
      await api.pushChanges([{ table: 'tasks', op: 'update', record_id, payload: { status: 'cancelled' } }]);
      await device.setOffline(false);
      await page.getByRole('button', { name: 'Use server' }).waitFor();
      await page.getByText('Task finished').waitFor({ state: 'hidden' });
    },
  },
  {
    name: 'reassigned',
    role: 'officer',
    organisation: 'empty',
    async steps(context) {
      const { page, api } = context;
      const record_id = await openNewTask(context);
      await writeNoteWithPhoto(page, 'The old lamp is out.');
      await api.pushChanges([
        { table: 'tasks', op: 'update', record_id, payload: { assignee_id: api.profile.id } },
      ]);
      await page.getByText('This task is not on your list').waitFor();
    },
  },
  { name: 'form', role: 'supervisor', steps: ({ page }) => openNewTaskForm(page) },
  {
    name: 'form-errors',
    role: 'supervisor',
    hasOwnDevice: true,
    async steps({ page }) {
      await openNewTaskForm(page);
      await page.getByRole('radio', { name: 'Service job' }).click();
      await page.getByRole('button', { name: 'Create service job' }).click();
      await page.getByText('Give the task a title').waitFor();
    },
  },
  {
    name: 'services',
    role: 'supervisor',
    async steps({ page, device }) {
      await device.restart('/services');
      await page.getByRole('radio', { name: 'In progress' }).click();
      await page.getByRole('button', { name: PUMP_TITLE }).waitFor();
    },
  },
  { name: 'service-job', role: 'officer', steps: ({ page }) => openPumpJob(page) },
  {
    name: 'service-report',
    role: 'officer',
    async steps({ page }) {
      await openPumpJob(page);
      await setTaskStatus(page, 'Done');
      await page.getByRole('button', { name: 'Finish job' }).waitFor();
    },
  },
  {
    name: 'service-done',
    role: 'supervisor',
    async steps({ page }) {
      await openTasksTab(page, 'Done');
      await openTask(page, 'Annual generator service');
    },
  },
] satisfies Scene[];
