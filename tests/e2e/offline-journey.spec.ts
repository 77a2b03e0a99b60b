import type { Page } from '@playwright/test';

import { openAsset, openAssetsTab, tapButton } from './support/assets';
import { expect, test } from './support/fixtures';
import { submitSignIn } from './support/sign-in';

async function addFromPicker(page: Page, buttonName: string | RegExp, name: string): Promise<void> {
  await tapButton(page, buttonName);
  await page.getByRole('dialog').getByRole('searchbox').fill(name);
  await tapButton(page, `Add “${name}”`);
  await page.getByRole('dialog').waitFor({ state: 'detached' });
}

test('an officer’s offline work survives a restart and reaches a supervisor without a refresh', async ({
  organisation,
  openDevice,
}) => {
  const supervisor = await openDevice('supervisor');
  const officer = await openDevice('signed-out');
  const { page } = officer;

  await test.step('sign in and register A-0001', async () => {
    await submitSignIn(page, organisation.logins.officer);
    await officer.waitForTabs();
    await openAssetsTab(page);
    await tapButton(page, 'Register asset');
    await page.getByRole('textbox', { name: 'Code', exact: true }).fill('A-0001');
    await page.getByRole('textbox', { name: 'Description', exact: true }).fill('Dell Latitude');
    await addFromPicker(page, /^Category: /, 'Laptop');
    await addFromPicker(page, /^Location: /, 'Room 1');
    await tapButton(page, 'Save');
    await openAsset(supervisor.page, 'A-0001');
  });

  await test.step('edit it, check it out and check it in offline', async () => {
    await officer.setOffline(true);
    await tapButton(page, 'Edit');
    await page.getByRole('textbox', { name: 'Description', exact: true }).fill('Dell Latitude 5440');
    await tapButton(page, 'Save');

    await tapButton(page, 'Check out');
    await addFromPicker(page, 'Search people', 'Priya Nair');
    await tapButton(page, 'Check out to Priya Nair');

    await tapButton(page, 'Check in');
    await page.getByRole('radio', { name: 'Fair' }).click();
    await tapButton(page, 'Check in A-0001');
    await expect(page.getByText('Checked in at Room 1')).toBeVisible();
  });

  await test.step('restart and reconnect', async () => {
    await officer.restart();
    await expect(page.getByLabel('Unsynced changes: 4')).toBeVisible();
    await officer.setOffline(false);
    await expect(page.getByLabel('Unsynced changes: 0')).toBeVisible();
  });

  await test.step('see all of it on the supervisor’s open screen', async () => {
    await expect(supervisor.page.getByRole('heading', { name: 'Dell Latitude 5440' })).toBeVisible();
    await expect(supervisor.page.getByText(/^(Registered at|Checked out to|Checked in at) /)).toHaveText([
      'Checked in at Room 1',
      'Checked out to Priya Nair',
      'Registered at Room 1',
    ]);
    await expect(supervisor.page.getByText('From Priya Nair · Condition: Fair')).toBeVisible();
  });
});
