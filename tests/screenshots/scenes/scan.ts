import type { Page } from '@playwright/test';

import type { Scene } from '../scene';

function openScanner(page: Page): Promise<void> {
  return page.getByRole('button', { name: 'Scan a code' }).first().click();
}

export const scenes = [
  {
    name: 'camera',
    role: 'officer',
    async steps({ page }) {
      await openScanner(page);
      await page.getByText('Point the camera').waitFor();
    },
  },
  {
    name: 'near-match',
    role: 'officer',
    async steps({ page, device }) {
      await openScanner(page);
      await device.scan('A-001');
      await page.getByRole('button', { name: /^Dell Latitude.*A-0001/ }).waitFor();
    },
  },
  {
    name: 'typed-entry',
    role: 'officer',
    async steps({ page }) {
      await openScanner(page);
      await page.getByRole('button', { name: 'Show keyboard entry' }).click();
      await page.getByLabel('Type a code').fill('A-0001');
    },
  },
  {
    name: 'link',
    role: 'officer',
    async steps({ page, device }) {
      await openScanner(page);
      await device.scan('OLD-4411');
      await page.getByRole('button', { name: 'Link to an existing asset' }).click();
      await page.getByText('A-0003').waitFor();
    },
  },
  {
    name: 'camera-denied',
    role: 'officer',
    hasOwnDevice: true,
    async steps({ page, device }) {
      await device.setPermission('camera', 'denied');
      await openScanner(page);
      await page.getByText('Camera access is off').waitFor();
    },
  },
] satisfies Scene[];
