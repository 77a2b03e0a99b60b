import { expect, test } from '../support/fixtures';

test('Acceptance 6: Verification run', async ({ api, openDevice }) => {
  const category_id = await api.insertRow('categories', { name: 'Furniture' });
  const location_id = await api.insertRow('locations', { name: 'Room 1', kind: 'room' });
  for (const code of ['A-0001', 'A-0002', 'A-0003']) {
    await api.insertRow('assets', {
      code,
      description: 'Chair',
      category_id,
      location_id,
      condition: 'good',
    });
  }
  await api.insertRow('verification_runs', { name: 'Annual audit', location_id });
  const device = await openDevice('officer');
  const { page } = device;
  await device.restart('/verification');
  await page.getByRole('button', { name: /Annual audit/ }).click();
  await device.setOffline(true);

  await page.getByRole('button', { name: 'Scan', exact: true }).click();
  await device.scan('A-0001');
  await device.scan('A-0002');
  await expect(page.getByText('Found A-0002')).toBeVisible();
  await page.getByRole('button', { name: 'Close' }).click();
  await page.getByRole('button', { name: 'Complete run' }).click();
  await expect(page.getByText('2 found, 1 missing')).toBeVisible();
  await page.getByRole('button', { name: 'Submit and mark 1 missing' }).click();
  await device.setOffline(false);

  await expect
    .poll(async () => (await api.pullRows('assets')).filter(({ status }) => status === 'missing'))
    .toMatchObject([{ code: 'A-0003' }]);
});
