import type { Page } from '@playwright/test';

import type { Scene } from '../scene';

async function waitForHome(page: Page): Promise<void> {
  await page.getByRole('heading', { name: 'With me' }).waitFor();
  await page.getByRole('progressbar', { name: 'Loading' }).first().waitFor({ state: 'detached' });
}

export const scenes = [
  { name: 'officer', role: 'officer', steps: ({ page }) => waitForHome(page) },
  {
    name: 'shortcuts',
    role: 'officer',
    displayName: 'small-phone',
    variants: ['small-french', 'small-spanish'],
    steps: async ({ page }) => {
      await waitForHome(page);
      await page.getByRole('button', { name: /^Honda EU22i/ }).scrollIntoViewIfNeeded();
    },
  },
  { name: 'supervisor', role: 'supervisor', steps: ({ page }) => waitForHome(page) },
  { name: 'empty', role: 'officer', organisation: 'empty', steps: ({ page }) => waitForHome(page) },
  {
    name: 'offline',
    role: 'officer',
    steps: async ({ page, device }) => {
      await device.setOffline(true);
      await page.getByRole('button', { name: 'Offline' }).waitFor();
    },
  },
  {
    name: 'attention',
    role: 'supervisor',
    steps: async ({ page, device }) => {
      await device.restart('/attention');
      await page.getByRole('heading', { name: 'Needs attention' }).last().waitFor();
    },
  },
] satisfies Scene[];
