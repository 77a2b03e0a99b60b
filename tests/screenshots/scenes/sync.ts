import {
  causeCustodyConflict,
  causeDuplicateCode,
  causeEditConflict,
  checkOutToSelf,
  editCondition,
  prepareOfflineAsset,
} from '@/tests/e2e/support/refused-changes';
import { openSettings } from '@/tests/e2e/support/settings';

import type { Scene } from '../scene';
import { takePhotos } from '@/tests/e2e/support/photos';

export const scenes = [
  { name: 'synced', role: 'supervisor', steps: ({ page }) => openSettings(page) },
  {
    name: 'waiting',
    role: 'officer',
    organisation: 'empty',
    steps: async ({ page, device, api }) => {
      const asset = await prepareOfflineAsset({ device, api });
      await takePhotos(page);
      await editCondition(device, asset, 'Poor');
      await checkOutToSelf(device, asset);
      await device.restart('/settings');
      await page.getByText('Photo for A-0142').waitFor();
    },
  },
  { name: 'edit-conflict', role: 'officer', organisation: 'empty', steps: causeEditConflict },
  { name: 'custody-conflict', role: 'officer', organisation: 'empty', steps: causeCustodyConflict },
  { name: 'duplicate-code', role: 'officer', organisation: 'empty', steps: causeDuplicateCode },
  {
    name: 'change-code',
    role: 'officer',
    organisation: 'empty',
    steps: async (context) => {
      await causeDuplicateCode(context);
      await context.page.getByRole('button', { name: 'Choose another code' }).click();
      await context.page.getByRole('button', { name: 'Use this code' }).waitFor();
    },
  },
  {
    name: 'photo-refused',
    role: 'officer',
    organisation: 'empty',
    steps: async ({ page, device, api }) => {
      await prepareOfflineAsset({ device, api });
      await takePhotos(page);
      await page.route('**/photos', (route) =>
        route.fulfill({
          status: 422,
          contentType: 'application/problem+json',
          json: { status: 422, title: '', error_code: 'photo_limit_reached' },
        }),
      );
      await device.restart('/settings');
      await device.setOffline(false);
      await page.getByText('The limit of 10 photos').waitFor();
    },
  },
  {
    name: 'language',
    role: 'officer',
    steps: async ({ page }) => {
      await openSettings(page);
      await page.getByRole('button', { name: 'Language' }).click();
      await page.getByRole('radio', { name: 'Français' }).waitFor();
    },
  },
  {
    name: 'sign-out',
    role: 'officer',
    steps: ({ page }) => openSettings(page),
    lastPress: {
      getControl: (page) => page.getByRole('button', { name: 'Sign out' }),
      expectedRole: 'dialog',
    },
  },
  {
    name: 'server-down',
    role: 'officer',
    steps: async ({ page, device }) => {
      await openSettings(page);
      await device.updateSettings({ networkMode: 'refusing' });
    },
    lastPress: {
      getControl: (page) => page.getByRole('button', { name: 'Sync now' }),
      expectedRole: 'status',
    },
  },
] satisfies Scene[];
