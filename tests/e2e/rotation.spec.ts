import type { Page } from '@playwright/test';

import { openAsset, tapButton } from './support/assets';
import { expect, test } from './support/fixtures';
import { checkOutRadios, registerRadios } from './support/radios';

const SMALL_TABLET_LANDSCAPE = { width: 1133, height: 744 };
const SMALL_TABLET_PORTRAIT = { width: 744, height: 1133 };

/** Types a note in the due date sheet of an asset in the detail pane, and turns the tablet upright. */
async function rotateWithOpenSheet(page: Page): Promise<void> {
  await page.setViewportSize(SMALL_TABLET_LANDSCAPE);
  // Only the rail has this tab.
  await page.getByRole('tab', { name: 'Verify' }).waitFor();
  await openAsset(page, 'R-1');
  await tapButton(page, 'Set date');
  await page.getByRole('textbox', { name: 'Note' }).fill('The job overran');
  await page.setViewportSize(SMALL_TABLET_PORTRAIT);
  // Only the wide layout has this heading.
  await page.getByRole('heading', { name: 'History' }).waitFor({ state: 'detached' });
}

test.beforeEach(async ({ api }) => {
  await checkOutRadios(api, await registerRadios(api, 1), 'Léa Moreau');
});

test('a sheet of the detail pane keeps its text when a small tablet rotates', async ({ openDevice }) => {
  const { page } = await openDevice('officer');

  await rotateWithOpenSheet(page);

  await expect(page.getByRole('textbox', { name: 'Note' })).toHaveValue('The job overran');
});

test('the detail pane leaves a narrow window once its sheet is closed', async ({ openDevice }) => {
  const { page } = await openDevice('officer');
  await rotateWithOpenSheet(page);

  await tapButton(page, 'Close');

  await expect(page.getByRole('button', { name: 'Set date' })).toHaveCount(0);
});
