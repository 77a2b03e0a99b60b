import type { Page } from '@playwright/test';
import { takePhotos } from './photos';

export async function openTasksTab(page: Page, statusLabel?: string): Promise<void> {
  await page.getByRole('tab', { name: 'Tasks' }).click();
  if (statusLabel !== undefined) await page.getByRole('radio', { name: statusLabel }).click();
}

/** Opens the task from the list that is on screen. */
export async function openTask(page: Page, title: string): Promise<void> {
  await page.getByRole('button', { name: title }).click();
  await page.getByRole('heading', { name: 'Activity' }).waitFor();
}

export async function setTaskStatus(page: Page, statusLabel: string): Promise<void> {
  await page
    .getByRole('radiogroup', { name: 'Task status' })
    .getByRole('radio', { name: statusLabel })
    .click();
}

export async function writeNoteWithPhoto(page: Page, text: string): Promise<void> {
  await page.getByRole('textbox', { name: 'Add a note' }).fill(text);
  await takePhotos(page);
}
