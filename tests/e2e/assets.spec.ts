import type { Page } from '@playwright/test';

import type { FormField } from '@/domain/rows';

import {
  fillAssetForm,
  insertLaptop,
  insertReferences,
  openAsset,
  openAssetsTab,
  tapButton,
} from './support/assets';
import { expect, test } from './support/fixtures';
import { takePhotos } from './support/photos';

async function scanWithKeyboard(page: Page, code: string): Promise<void> {
  await expect(page.getByTestId('keyboard-scanner-input')).toBeFocused();
  await page.keyboard.type(`${code}\n`);
}

test('the next identical asset takes one scan and one tap', async ({ api, openDevice }) => {
  await insertReferences(api);
  const device = await openDevice('officer');
  const { page } = device;
  await tapButton(page, 'Register');
  await fillAssetForm(page, 'C-1', 'Stacking chair');
  await tapButton(page, 'Save and add next');

  const tapCount = await device.countTaps(async () => {
    await device.scan('C-2');
    await tapButton(page, 'Save and add next');
  });

  expect(tapCount).toBe(1);
  await expect
    .poll(async () =>
      (await api.pullRows('assets')).map(({ code, description }) => `${code} ${description}`).sort(),
    )
    .toEqual(['C-1 Stacking chair', 'C-2 Stacking chair']);
});

test('a photo taken offline survives a cleared cache and restarts, as a draft and in the queue', async ({
  api,
  openDevice,
}) => {
  await insertReferences(api);
  const device = await openDevice('officer');
  const { page } = device;
  await device.setOffline(true);
  await tapButton(page, 'Register');
  await takePhotos(page);
  await fillAssetForm(page, 'A-0001', 'Dell Latitude');
  await page.getByRole('button', { name: 'Location: Room 1' }).click({ trial: true });

  await device.clearCacheDirectory();
  await device.restart('/asset/new');
  await tapButton(page, 'Save');
  await page.getByRole('heading', { name: 'Dell Latitude' }).waitFor();
  await device.clearCacheDirectory();
  await device.restart();
  await device.setOffline(false);

  await expect.poll(() => api.pullRows('photos')).toMatchObject([{ parent_type: 'asset' }]);
  expect(await api.pullRows('assets')).toMatchObject([{ code: 'A-0001' }]);
});

test('a date is unchanged after three saves at UTC+13 and UTC−10', async ({ api, openDevice }) => {
  const field: FormField = {
    key: 'warranty',
    label: 'Warranty ends',
    type: 'date',
    required: false,
    options: [],
  };
  await insertLaptop(api, [field]);
  const east = await openDevice('officer', { timeZone: 'Pacific/Tongatapu' });
  const west = await openDevice('controller', { timeZone: 'Pacific/Honolulu' });
  for (const { page } of [east, west]) {
    await openAsset(page, 'A-0001');
    await page.getByRole('radio', { name: 'Details' }).click();
  }

  for (const [index, device] of [east, west, east].entries()) {
    await tapButton(device.page, 'Edit');
    await device.page.getByRole('textbox', { name: 'Description', exact: true }).fill(`Save ${index + 1}`);
    if (index === 0) {
      await tapButton(device.page, /^Warranty ends: /);
      await device.pickDate('2026-04-17');
    }
    await tapButton(device.page, 'Save');
    for (const { page } of [east, west]) {
      await expect(page.getByRole('heading', { name: `Save ${index + 1}` })).toBeVisible();
      await expect(page.getByText('17 April 2026')).toBeVisible();
    }
  }
  expect(await api.pullRows('assets')).toMatchObject([{ custom: { warranty: '2026-04-17' } }]);
});

test('search corrects a typo after the first download', async ({ api, openDevice }) => {
  await insertLaptop(api);
  const { page } = await openDevice('officer');
  await openAssetsTab(page);

  await page.getByRole('searchbox').fill('lattitude');

  await expect(page.getByText('Showing results for “latitude”')).toBeVisible();
  await expect(page.getByRole('button', { name: /Dell Latitude A-0001/ })).toBeVisible();
});

test('a keyboard scanner opens an asset without a tap on a field', async ({ api, openDevice }) => {
  await insertLaptop(api);
  const { page } = await openDevice('officer');
  await tapButton(page, 'Scan a code');

  await scanWithKeyboard(page, 'A-0001');

  await expect(page.getByRole('heading', { name: 'Dell Latitude' })).toBeVisible();
});

test('a keyboard scanner fills in the code from the scan sheet', async ({ openDevice }) => {
  const { page } = await openDevice('officer');
  await tapButton(page, 'Register');
  await tapButton(page, 'Scan the label');

  await scanWithKeyboard(page, 'C-1');

  await expect(page.getByRole('textbox', { name: 'Code', exact: true })).toHaveValue('C-1');
});
