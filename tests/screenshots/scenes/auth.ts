import type { Page } from '@playwright/test';

import { submitSignIn } from '@/tests/e2e/support/sign-in';

import { buildRouteScene, pressButton, waitForText } from '../build-route-scene';
import type { Scene } from '../scene';

/** Lets the first download receive one page of many, then answers with `status`, or never when it is null. */
async function interruptDownload(page: Page, status: number | null): Promise<void> {
  let isFirstPage = true;
  await page.route('**/sync?*', async (route) => {
    const response = await route.fetch();
    if (isFirstPage) {
      isFirstPage = false;
      await route.fulfill({
        response,
        json: { ...(await response.json()), has_more: true, progress_ratio: 0.62 },
      });
    } else if (status !== null) {
      await route.fulfill({ response, status, body: '' });
    }
  });
}

export const scenes = [
  {
    name: 'sign-in',
    role: 'signed-out',
    steps: ({ page }) => page.getByRole('button', { name: 'Sign in' }).waitFor(),
  },
  {
    name: 'sign-in-refused',
    role: 'signed-out',
    steps: async ({ page, logins }) => {
      await submitSignIn(page, { email: logins.officer.email, password: 'not the password' });
      await page.getByText('Incorrect e-mail or password').waitFor();
    },
  },
  {
    name: 'server-address',
    role: 'signed-out',
    steps: async ({ page }) => {
      await page.getByRole('button', { name: /^Change server/ }).click();
      await page.getByLabel('Server address').fill('not an address');
      await page.getByRole('button', { name: 'Use this server' }).click();
      await page.getByRole('alert').waitFor();
    },
  },
  {
    name: 'download',
    role: 'signed-out',
    steps: async ({ page, logins }) => {
      await interruptDownload(page, null);
      await submitSignIn(page, logins.officer);
      await page.getByText('62%').waitFor();
    },
  },
  {
    name: 'download-failed',
    role: 'signed-out',
    steps: async ({ page, logins }) => {
      await interruptDownload(page, 503);
      await submitSignIn(page, logins.officer);
      await page.getByText('62%').waitFor();
      await page.getByText('Download paused').waitFor();
    },
  },
  {
    name: 'download-offline',
    role: 'signed-out',
    steps: async ({ page, device, logins }) => {
      await interruptDownload(page, null);
      await submitSignIn(page, logins.officer);
      await page.getByText('62%').waitFor();
      await device.setOffline(true);
      await page.getByText('Download paused').waitFor();
    },
  },
  {
    name: 'unknown-link',
    role: 'officer',
    steps: async ({ page, device }) => {
      await device.restart('/no-such-screen');
      await page.getByText('Not found').waitFor();
    },
  },
  { ...buildRouteScene('accept-invitation', '/set-password', 'Welcome'), role: 'signed-out' },
  buildRouteScene('change-password', '/change-password', 'Current password'),
  { ...buildRouteScene('forgot-password', '/forgot-password', 'Send me a code'), role: 'signed-out' },
  {
    name: 'set-password-refused',
    role: 'signed-out',
    async steps({ page, device }) {
      await device.restart('/set-password?isReset=1&email=sam@example.org');
      await page.getByLabel('One-time code').fill('7KQ2M-XW9RD');
      await page.getByLabel('New password').fill('a new password');
      await pressButton(page, 'Save and sign in');
      await waitForText(page, 'This code is wrong or has expired.');
    },
  },
] satisfies Scene[];
