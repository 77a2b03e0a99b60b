import { openSettings } from '@/tests/e2e/support/settings';

import type { Scene } from '../scene';

export const scenes: Scene[] = [
  { name: 'synced', role: 'supervisor', steps: ({ page }) => openSettings(page) },
  {
    name: 'language',
    role: 'officer',
    async steps({ page }) {
      await openSettings(page);
      await page.getByRole('button', { name: 'Language' }).click();
      await page.getByRole('radio', { name: 'Français' }).waitFor();
    },
  },
  {
    name: 'sign-out',
    role: 'officer',
    async steps({ page }) {
      await openSettings(page);
      await page.getByRole('button', { name: 'Sign out' }).click();
      await page.getByRole('dialog').waitFor();
    },
  },
  {
    name: 'server-down',
    role: 'officer',
    async steps({ page, device }) {
      await openSettings(page);
      await device.updateSettings({ networkMode: 'refusing' });
      await page.getByRole('button', { name: 'Sync now' }).click();
      await page.getByRole('status').waitFor();
    },
  },
];
