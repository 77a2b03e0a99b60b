import { expect, test } from '../support/fixtures';
import { registerRadios } from '../support/radios';

test('Acceptance 4: Check out and in', async ({ api, openDevice }) => {
  const [radio] = await registerRadios(api, 1);
  const pullAsset = async () => (await api.pullRows('assets'))[0];
  const device = await openDevice('officer');
  const { page } = device;
  await device.restart(`/asset/${radio.id}`);

  await page.getByRole('button', { name: 'Check out' }).click();
  await page.getByRole('button', { name: 'Search people' }).click();
  await page.getByRole('radio', { name: 'Carlos Vega' }).click();
  await page.getByRole('button', { name: 'Pick a date' }).click();
  await device.pickDate('2099-03-10');
  await page.getByRole('button', { name: 'Check out to Carlos Vega' }).click();

  await expect(page.getByText('Checked out', { exact: true })).toBeVisible();
  await expect.poll(pullAsset).toMatchObject({ status: 'checked_out', due_at: '2099-03-10T23:59:59.999Z' });

  await page.getByRole('button', { name: 'Check in' }).click();
  await page.getByRole('button', { name: 'Check in R-1' }).click();

  await expect(page.getByText('Available', { exact: true })).toBeVisible();
  await expect(page.getByText('Checked out to Carlos Vega', { exact: true })).toBeVisible();
  await expect(page.getByText('Checked in at Store')).toBeVisible();
  await expect.poll(pullAsset).toMatchObject({ status: 'available' });
});

test('Acceptance 5: Location permission denied', async ({ api, openDevice }) => {
  const [radio] = await registerRadios(api, 1);
  await api.insertRow('locations', { name: 'Room 1', kind: 'room' });
  const device = await openDevice('officer', { locationPermission: 'denied' });
  const { page } = device;
  await device.restart(`/asset/${radio.id}`);

  await page.getByRole('button', { name: 'Move', exact: true }).click();
  await page.getByRole('button', { name: 'Move to: Choose' }).click();
  await page.getByRole('radio', { name: 'Room 1' }).click();
  await page.getByRole('button', { name: 'Move to Room 1' }).click();

  await expect(page.getByText('Moved to Room 1', { exact: true })).toBeVisible();
  await expect(page.getByText('Olivia Hart · no location')).toBeVisible();
  await expect
    .poll(() => api.pullRows('movements'))
    .toContainEqual(expect.objectContaining({ kind: 'move', lat: null, lng: null }));
});
