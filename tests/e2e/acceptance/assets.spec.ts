import {
  fillAssetForm,
  insertLaptop,
  insertReferences,
  openAsset,
  openAssetsTab,
  tapButton,
} from '../support/assets';
import { expect, test } from '../support/fixtures';

test('Acceptance 1: Register an asset', async ({ api, openDevice }) => {
  const references = await insertReferences(api);
  const position = { lat: 51.5, lng: -0.12, accuracyMetres: 6 };
  const { page } = await openDevice('officer', { position });
  await openAssetsTab(page);
  await expect(page.getByText('No assets yet — register your first asset')).toBeVisible();

  await tapButton(page, 'Register asset');
  await fillAssetForm(page, 'A-0001', 'Dell Latitude');
  await page.getByRole('radio', { name: 'Good' }).click();
  await tapButton(page, 'Save');

  await expect(page.getByText('GPS ±6 m')).toBeVisible();
  await tapButton(page, 'Back');
  await expect(page.getByRole('button', { name: /Dell Latitude A-0001/ })).toBeVisible();
  await expect
    .poll(() => api.pullRows('assets'))
    .toMatchObject([{ code: 'A-0001', condition: 'good', ...references }]);
  expect(await api.pullRows('movements')).toMatchObject([
    { kind: 'register', lat: 51.5, lng: -0.12, accuracy_m: 6 },
  ]);
});

test('Acceptance 2: Duplicate code', async ({ api, openDevice }) => {
  await insertLaptop(api);
  const device = await openDevice('officer');
  const { page } = device;
  await openAssetsTab(page);
  await tapButton(page, 'New asset');

  await fillAssetForm(page, 'A-0001', 'Lenovo ThinkPad');
  await tapButton(page, 'Save');

  await expect.poll(() => device.getPlayedHaptics()).toContain('error');
  await expect(page.getByText('Code already in use by asset Dell Latitude')).toBeVisible();
  expect(await api.pullRows('assets')).toHaveLength(1);
});

test('Acceptance 9: Offline edit', async ({ api, openDevice }) => {
  await insertLaptop(api);
  const device = await openDevice('officer');
  const { page } = device;
  await device.setOffline(true);

  await openAsset(page, 'A-0001');
  await tapButton(page, 'Edit');
  await page.getByRole('radio', { name: 'Poor' }).click();
  await tapButton(page, 'Save');
  await expect(page.getByText('Condition: Good → Poor')).toBeVisible();
  await tapButton(page, 'Back');
  await page.getByRole('tab', { name: 'Home' }).click();
  await expect(page.getByLabel('Unsynced changes: 1')).toBeVisible();

  await device.setOffline(false);
  await expect(page.getByLabel('Unsynced changes: 0')).toBeVisible();
  expect(await api.pullRows('assets')).toMatchObject([{ condition: 'poor' }]);
});

test('Acceptance 12: Officer delete', async ({ api, openDevice }) => {
  await insertLaptop(api);
  const { page } = await openDevice('officer');

  await openAsset(page, 'A-0001');
  await tapButton(page, 'More actions');

  await expect(page.getByRole('button', { name: /^Duplicate/ })).toBeVisible();
  await expect(page.getByText('Delete')).toHaveCount(0);
});
