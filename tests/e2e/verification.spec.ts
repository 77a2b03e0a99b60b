import { expect, test } from './support/fixtures';

test('a supervisor creates a run, registers an unknown code in it and closes it', async ({
  api,
  openDevice,
}) => {
  const category_id = await api.insertRow('categories', { name: 'Furniture' });
  const location_id = await api.insertRow('locations', { name: 'Room 1', kind: 'room' });
  await api.insertRow('assets', {
    code: 'A-0001',
    description: 'Chair',
    category_id,
    location_id,
    condition: 'good',
  });
  const device = await openDevice('supervisor');
  const { page } = device;
  const pressButton = (name: string | RegExp): Promise<void> =>
    page.getByRole('button', { name, exact: true }).last().click();

  await device.restart('/verification');
  await pressButton('New run');
  await pressButton(/^Location/);
  await page.getByRole('dialog').getByText('Room 1').click();
  await expect(page.getByText('1 asset to verify in this run')).toBeVisible();
  await pressButton('Create run');

  await pressButton('Scan');
  await device.scan('A-0001');
  await pressButton('Add note');
  await page.getByRole('textbox', { name: 'Note' }).fill('Torn seat');
  await pressButton('Save');
  await device.scan('Z-999');
  await pressButton('Register new asset with this code');
  await page.getByRole('textbox', { name: 'Description' }).fill('Desk');
  await pressButton(/^Category/);
  await page.getByRole('dialog').getByText('Furniture').click();
  await pressButton('Save');
  await expect(page.getByText('Unexpected', { exact: true })).toBeVisible();

  await pressButton('Complete run');
  await pressButton('Submit run');
  await pressButton('Close run');
  await page.getByRole('dialog').getByRole('button', { name: 'Close run' }).click();

  await expect
    .poll(() => api.pullRows('verification_runs'))
    .toMatchObject([{ name: 'Room 1', status: 'closed' }]);
  expect(await api.pullRows('verification_items')).toEqual(
    expect.arrayContaining([
      expect.objectContaining({ result: 'found', note: 'Torn seat' }),
      expect.objectContaining({ result: 'unexpected', found_location_id: location_id }),
    ]),
  );
});
