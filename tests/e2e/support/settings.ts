import type { Page } from '@playwright/test';

/** Starts on Home. */
export async function openSettings(page: Page): Promise<void> {
  await page.getByRole('button', { name: 'Sync & settings' }).click();
  await page.getByRole('button', { name: 'Sync now' }).waitFor();
}
