import { expect, test } from '../support/fixtures';

test('Acceptance 3: Scan an unknown code', async ({ openDevice }) => {
  const device = await openDevice('officer');
  const { page } = device;

  await page.getByRole('button', { name: 'Scan a code' }).first().click();
  await device.scan('Z-999');
  await page.getByRole('button', { name: 'Register new asset with this code' }).click();

  await expect(page.getByRole('textbox', { name: 'Code', exact: true })).toHaveValue('Z-999');
});
