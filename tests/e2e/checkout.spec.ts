import type { ApiSession } from '@/dev/demo/api-session';

import type { Device } from './support/device';
import { drawSignature } from './support/draw-signature';
import { expect, test } from './support/fixtures';
import { checkOutRadios, registerRadios, type Radio } from './support/radios';
import { takePhotos } from './support/photos';

function scanRadios(device: Device, radios: readonly Radio[]): Promise<void> {
  return device.scan(...radios.map(({ code }) => code));
}

async function countHeldAssets(api: ApiSession, personId: string): Promise<number> {
  return (await api.pullRows('assets')).filter(({ holder_user_id }) => holder_user_id === personId).length;
}

for (const { count, checkInLabel } of [
  { count: 1, checkInLabel: 'Check in R-2' },
  { count: 50, checkInLabel: 'Check in 50 assets' },
]) {
  test(`checking out ${count} takes 4 taps from Home, and checking in takes 2`, async ({
    api,
    openDevice,
  }) => {
    const [earlierRadio, ...radios] = await registerRadios(api, count + 1);
    const priyaId = await checkOutRadios(api, [earlierRadio], 'Priya Nair');
    const device = await openDevice('officer');
    const { page } = device;

    const checkOutTapCount = await device.countTaps(async () => {
      await page.getByRole('button', { name: 'Check out', exact: true }).click();
      await scanRadios(device, radios);
      await page.getByRole('button', { name: `Continue with ${count} asset` }).click();
      await page.getByRole('radio', { name: 'Priya Nair' }).click();
      await page.getByRole('button', { name: 'Check out to Priya Nair' }).click();
    });
    await expect.poll(() => countHeldAssets(api, priyaId)).toBe(count + 1);

    const checkInTapCount = await device.countTaps(async () => {
      await page.getByRole('button', { name: 'Check in', exact: true }).click();
      await scanRadios(device, radios);
      await page.getByRole('button', { name: checkInLabel }).click();
    });
    await expect.poll(() => countHeldAssets(api, priyaId)).toBe(1);

    expect({ checkOutTapCount, checkInTapCount }).toEqual({ checkOutTapCount: 4, checkInTapCount: 2 });
  });
}

test('checking out to a recent location takes 4 taps from Home', async ({ api, openDevice }) => {
  const [earlierRadio, ...radios] = await registerRadios(api, 2);
  const libraryId = await api.insertRow('locations', { name: 'Library', kind: 'building' });
  await api.insertRow('movements', {
    asset_id: earlierRadio.id,
    kind: 'check_out',
    to_location_id: libraryId,
  });
  const device = await openDevice('officer');
  const { page } = device;

  const tapCount = await device.countTaps(async () => {
    await page.getByRole('button', { name: 'Check out', exact: true }).click();
    await scanRadios(device, radios);
    await page.getByRole('button', { name: 'Continue with 1 asset' }).click();
    await page.getByRole('radio', { name: 'Library' }).click();
    await page.getByRole('button', { name: 'Check out to Library' }).click();
  });

  const lentAsset = { status: 'checked_out', location_id: libraryId };
  await expect.poll(() => api.pullRows('assets')).toMatchObject([lentAsset, lentAsset]);
  expect(tapCount).toBe(4);
});

test('choosing another recipient after the signature asks for a new one', async ({ api, openDevice }) => {
  const [radio] = await registerRadios(api, 1);
  const device = await openDevice('officer');
  const { page } = device;
  await device.restart(`/check-out?assetId=${radio.id}`);
  await page.getByRole('radio', { name: 'Me', exact: true }).click();
  await drawSignature(page);
  await page.getByRole('button', { name: 'Use signature' }).click();
  await page.getByRole('button', { name: 'View signature' }).waitFor();

  await page.getByRole('radio', { name: 'To a location' }).click();

  await expect(page.getByRole('status')).toContainText('needs a new signature');
});

test('50 scans with one repeat and one held asset leave 48 eligible, also after a restart', async ({
  api,
  openDevice,
}) => {
  const [heldRadio, ...radios] = await registerRadios(api, 49);
  await checkOutRadios(api, [heldRadio], 'Léa Moreau');
  const device = await openDevice('officer');
  const { page } = device;
  await device.setOffline(true);
  await page.getByRole('button', { name: 'Check out', exact: true }).click();

  await scanRadios(device, [heldRadio, ...radios]);
  await page.getByRole('button', { name: 'Show keyboard entry' }).click();
  await page.getByLabel('Type a code').fill('r-2');
  await page.getByLabel('Type a code').press('Enter');
  await expect(page.getByText('R-2 is already on the list')).toBeVisible();
  await device.restart('/batch/check-out');

  await expect(page.getByRole('button', { name: 'Continue with 48 assets' })).toBeVisible();
  await expect(page.getByText('Already with Léa Moreau')).toBeAttached();
});

test('the note, photo and signature of an offline batch reach a supervisor’s history', async ({
  api,
  openDevice,
}) => {
  const radios = await registerRadios(api, 2);
  const officer = await openDevice('officer');
  const { page } = officer;
  await officer.setOffline(true);
  await page.getByRole('button', { name: 'Check out', exact: true }).click();
  await scanRadios(officer, radios);
  await page.getByRole('button', { name: 'Continue with 2 assets' }).click();
  await page.getByRole('radio', { name: 'Me', exact: true }).click();
  await page.getByLabel('Note').fill('Roads crew');
  await takePhotos(page);
  await page.getByRole('button', { name: 'Photo 1 of 1', exact: true }).waitFor();
  await drawSignature(page);
  await page.getByRole('button', { name: 'Use signature' }).click();
  await page.getByRole('button', { name: 'View signature' }).waitFor();
  await page.getByRole('button', { name: 'Check out to Olivia Hart' }).click();
  await page.getByText('2 assets checked out to Olivia Hart').waitFor();

  await officer.setOffline(false);
  const supervisor = await openDevice('supervisor');
  await supervisor.restart(`/asset/${radios[0].id}`);

  await expect(supervisor.page.getByText('Roads crew')).toBeVisible();
  await expect(supervisor.page.getByRole('button', { name: 'Photo 1 of 1' })).toBeVisible();
  await expect(supervisor.page.getByRole('button', { name: 'View signature' }).locator('img')).toBeVisible();
});
