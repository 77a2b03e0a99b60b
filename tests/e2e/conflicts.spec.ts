import type { Page } from '@playwright/test';

import { expect, test } from './support/fixtures';
import { causeCustodyConflict, causeDuplicateCode, causeEditConflict } from './support/refused-changes';

async function waitUntilSynced(page: Page): Promise<void> {
  await expect(page.getByText(/^Synced /).last()).toBeVisible();
}

test('"Keep mine" puts my value on the server', async ({ openDevice, api }) => {
  const device = await openDevice('officer');
  await causeEditConflict({ device, api });

  await device.page.getByRole('button', { name: 'Keep mine' }).click();

  await waitUntilSynced(device.page);
  expect(await api.pullRows('assets')).toMatchObject([{ condition: 'poor' }]);
});

test('"Use server" puts the colleague\'s value on my device', async ({ openDevice, api }) => {
  const device = await openDevice('officer');
  await causeEditConflict({ device, api });

  await device.page.getByRole('button', { name: 'Use server' }).click();

  await waitUntilSynced(device.page);
  const [asset] = await api.pullRows('assets');
  await device.restart(`/asset/${asset?.id}/edit`);
  await expect(device.page.getByRole('radio', { name: 'Fair' })).toBeChecked();
});

test('keeping my check-out transfers the asset from its holder', async ({
  openDevice,
  api,
  organisation,
}) => {
  const device = await openDevice('officer');
  await causeCustodyConflict({ device, api });

  await device.page.getByRole('button', { name: 'Keep mine' }).click();

  await waitUntilSynced(device.page);
  expect(await api.pullRows('assets')).toMatchObject([
    { holder_user_id: organisation.api.officer.profile.id },
  ]);
});

test('a duplicate registration syncs under another code', async ({ openDevice, api }) => {
  const device = await openDevice('officer');
  const { page } = device;
  await causeDuplicateCode({ device, api });

  await page.getByRole('button', { name: 'Choose another code' }).click();
  await page.getByRole('textbox', { name: 'Code' }).fill('A-0201');
  await page.getByRole('button', { name: 'Use this code' }).click();

  await waitUntilSynced(page);
  expect((await api.pullRows('assets')).map(({ code }) => code).sort()).toEqual([
    'A-0142',
    'A-0200',
    'A-0201',
  ]);
});

test('"It is the same asset" drops the duplicate registration', async ({ openDevice, api }) => {
  const device = await openDevice('officer');
  const { page } = device;
  await causeDuplicateCode({ device, api });

  await page.getByRole('button', { name: 'It is the same asset' }).click();
  await page.getByRole('button', { name: 'Yes, combine them' }).click();

  await waitUntilSynced(page);
  expect(await api.pullRows('assets')).toHaveLength(2);
});
