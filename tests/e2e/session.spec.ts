import type { Page } from '@playwright/test';

import { expect, test } from './support/fixtures';
import { openSettings } from './support/settings';
import { submitSignIn } from './support/sign-in';

async function signOut(page: Page): Promise<void> {
  await page.getByRole('button', { name: 'Sign out' }).click();
  await page.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click();
}

/** Queues two edits of the user's profile, and leaves the app in English. */
async function queueLanguageChanges(page: Page): Promise<void> {
  await page.getByRole('button', { name: 'Language' }).click();
  await page.getByRole('radio', { name: 'Español' }).click();
  await page.getByRole('button', { name: 'Idioma' }).click();
  await page.getByRole('radio', { name: 'English' }).click();
  await expect(page.getByText('Offline · 2 changes saved here').last()).toBeVisible();
}

test('signing in opens Home', async ({ openDevice, organisation }) => {
  const { page } = await openDevice('signed-out');

  await submitSignIn(page, organisation.logins.officer);

  await expect(page.getByRole('heading', { name: /Olivia/ })).toBeVisible();
});

test('a wrong password is refused', async ({ openDevice, organisation }) => {
  const { page } = await openDevice('signed-out');

  await submitSignIn(page, { ...organisation.logins.officer, password: 'not the password' });

  await expect(page.getByRole('alert')).toHaveText('Incorrect e-mail or password');
});

test('signing in offline says that the server cannot be reached', async ({ openDevice, organisation }) => {
  const { page } = await openDevice('signed-out', { networkMode: 'offline' });

  await submitSignIn(page, organisation.logins.officer);

  await expect(page.getByRole('alert')).toContainText('reach the server');
});

test('a signed-out link to a screen opens Sign-in', async ({ openDevice }) => {
  const device = await openDevice('signed-out');

  await device.restart('/settings');

  await expect(device.page.getByRole('button', { name: 'Sign in' })).toBeVisible();
});

test('a cached session opens Home offline', async ({ openDevice }) => {
  const device = await openDevice('officer');
  await device.setOffline(true);

  await device.restart();

  await expect(device.page.getByRole('button', { name: 'Offline' })).toBeVisible();
  await expect(device.page.getByText('Hillview Council')).toBeVisible();
});

test('a deactivated user returns to Sign-in with a notice', async ({ openDevice, organisation, api }) => {
  const device = await openDevice('officer');
  const { id, version } = organisation.api.officer.profile;

  await api.pushChanges([
    {
      table: 'user_profiles',
      op: 'update',
      record_id: id,
      base_version: version,
      payload: { active: false },
    },
  ]);

  await expect(device.page.getByText(/Your session has ended/)).toBeVisible();
});

test('signing out survives a restart', async ({ openDevice }) => {
  const device = await openDevice('officer');
  await openSettings(device.page);

  await signOut(device.page);
  await device.page.getByRole('button', { name: 'Sign in' }).waitFor();
  await device.restart();

  await expect(device.page.getByRole('button', { name: 'Sign in' })).toBeVisible();
});

test('unsynced changes wait for their account after signing out', async ({ openDevice, organisation }) => {
  const device = await openDevice('officer');
  const { page } = device;
  await device.setOffline(true);
  await openSettings(page);
  await queueLanguageChanges(page);
  await signOut(page);

  await page.route('**/changes', (route) => route.abort());
  await device.setOffline(false);
  await submitSignIn(page, organisation.logins.officer);

  await expect(page.getByRole('button', { name: 'Unsynced changes: 2' })).toBeVisible();
});
