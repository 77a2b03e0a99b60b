import { TestStock } from '@/tests/support/test-stock';

import { expect, test } from '../support/fixtures';
import { fillDisburseForm, openDisburseForm, openStockTakes } from '../support/stock';

test('Acceptance 7: Stock take approval', async ({ api, openDevice }) => {
  const stock = await TestStock.create(api, 20, 'S-1044');
  const counter = await openDevice('controller');
  const { page } = counter;
  await openStockTakes(page);
  await counter.setOffline(true);

  await page.getByRole('button', { name: 'Start a stock take' }).click();
  await page.getByRole('dialog').getByText('Depot store').click();
  await page.getByRole('button', { name: 'Scan item' }).click();
  await counter.scan('S-1044');
  await page.getByRole('dialog').waitFor({ state: 'hidden' });
  await page.getByRole('textbox', { name: 'Counted quantity' }).fill('17');
  await expect(page.getByText('Variance −3')).toBeVisible();
  await page.getByRole('button', { name: 'Save and scan next' }).click();
  await page.getByRole('dialog').getByRole('button', { name: 'Close' }).last().click();
  await page.getByRole('button', { name: 'Review and submit' }).click();
  await page.getByRole('button', { name: 'Submit for approval' }).click();
  await expect(page.getByText('Counts cannot be changed').last()).toBeVisible();
  await counter.setOffline(false);

  const supervisor = await openDevice('supervisor');
  await supervisor.page.getByRole('button', { name: 'Depot store' }).click();
  await expect(supervisor.page.getByText('−3', { exact: true })).toBeVisible();
  await supervisor.page.getByRole('button', { name: 'Approve' }).click();

  await expect(supervisor.page.getByText('Approved', { exact: true })).toBeVisible();
  expect(await stock.pullChanges('adjustment')).toEqual([-3]);
  expect(await stock.pullBalance()).toBe(17);
});

test('Acceptance 8: Over-disbursement', async ({ api, openDevice }) => {
  const stock = await TestStock.create(api, 5);
  const { page } = await openDevice('officer');
  await openDisburseForm(page);

  await fillDisburseForm(page, '6');
  await page.getByRole('button', { name: 'Disburse 6 each' }).click();

  await expect(page.getByText('Only 5 available')).toBeVisible();
  expect(await stock.pullBalance()).toBe(5);
});

test('Acceptance 10: Offline disbursement', async ({ api, openDevice }) => {
  await TestStock.create(api, 5);
  const device = await openDevice('officer');
  await device.setOffline(true);

  await openDisburseForm(device.page);

  await expect(device.page.getByRole('button', { name: 'Needs connection' })).toBeDisabled();
});
