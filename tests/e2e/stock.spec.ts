import { TestStock } from '@/tests/support/test-stock';

import { expect, test } from './support/fixtures';
import {
  fillDisburseForm,
  loseDisbursementResponses,
  openDisburseForm,
  openStockItem,
  openStockTakes,
  openTake,
} from './support/stock';

test('a double tap whose response is lost disburses once, and the app says so after a restart', async ({
  api,
  openDevice,
}) => {
  const stock = await TestStock.create(api, 5);
  const device = await openDevice('officer');
  const { page } = device;
  await openDisburseForm(page);
  await fillDisburseForm(page, '2');
  await loseDisbursementResponses(page);

  await page.getByRole('button', { name: 'Disburse 2 each' }).dblclick();
  await expect.poll(() => stock.pullBalance()).toBe(3);
  await device.restart();

  await expect(page.getByText('It went through')).toBeVisible();
  expect(await stock.pullChanges('disburse')).toEqual([-2]);
});

test('after a 409 the form shows the new balance, and a retry keeps the recipient for another item', async ({
  api,
  openDevice,
}) => {
  const stock = await TestStock.create(api, 5);
  const { page } = await openDevice('officer');
  await openDisburseForm(page);
  await fillDisburseForm(page, '4');
  await page.route('**/stock/disburse', (route) => stock.disburse(3).then(() => route.continue()), {
    times: 1,
  });

  await page.getByRole('button', { name: 'Disburse 4 each' }).click();
  await expect(page.getByText('This store now has 2 each. Change the quantity and try again.')).toBeVisible();
  await page.getByRole('textbox', { name: 'Quantity' }).fill('1,5');
  await page.getByRole('button', { name: 'Disburse 1.5 each' }).click();
  await page.getByRole('button', { name: 'Disburse another item' }).click();

  await expect(page.getByRole('button', { name: 'Recipient: Sofia Brandt' })).toBeVisible();
  await expect(page.getByRole('textbox', { name: 'Reason' })).toHaveValue('Pump repair');
  expect(await stock.pullBalance()).toBe(0.5);
});

test('a disbursement elsewhere shows live, and a controller reverses it', async ({ api, openDevice }) => {
  const stock = await TestStock.create(api, 5);
  const { page } = await openDevice('controller');
  await openStockItem(page, 'Shaft seal');

  await stock.disburse(2);
  await page.getByRole('button', { name: 'Disbursed to Priya Nair' }).click();
  await page.getByRole('button', { name: 'Reverse this entry' }).click();
  await page.getByRole('button', { name: 'Confirm reversal' }).click();

  await expect(page.getByText('Reversed', { exact: true })).toBeVisible();
  expect(await stock.pullBalance()).toBe(5);
});

test('a double tap does not confirm a reversal', async ({ api, openDevice }) => {
  const stock = await TestStock.create(api, 5);
  await stock.disburse(2);
  const { page } = await openDevice('controller');
  await openStockItem(page, 'Shaft seal');
  await page.getByRole('button', { name: 'Disbursed to Priya Nair' }).click();

  await page.getByRole('button', { name: 'Reverse this entry' }).dblclick();

  await expect(page.getByRole('button', { name: 'Reverse this entry' })).toBeVisible();
  expect(await stock.pullBalance()).toBe(3);
});

test('a controller adds an item, receives it and transfers a part', async ({ api, openDevice }) => {
  await api.insertRow('locations', { name: 'Depot store', kind: 'store' });
  await api.insertRow('locations', { name: 'Annex store', kind: 'store' });
  const { page } = await openDevice('controller');
  async function fillQuantityAndStore(quantityText: string, store: string): Promise<void> {
    await page.getByRole('textbox', { name: 'Quantity' }).fill(quantityText);
    await page.getByRole('button', { name: 'To store' }).click();
    await page.getByRole('dialog').getByText(store).click();
    await page.getByRole('dialog').waitFor({ state: 'hidden' });
  }

  await page.getByRole('tab', { name: 'Stock' }).click();
  await page.getByText('No stock items yet').waitFor();
  await page.getByRole('button', { name: 'Add stock item' }).click();
  await page.getByRole('textbox', { name: 'Code', exact: true }).fill('S-1210');
  await page.getByRole('textbox', { name: 'Name' }).fill('Hydraulic oil');
  await page.getByRole('radio', { name: 'litres' }).click();
  await page.getByRole('button', { name: 'Save item' }).click();
  await page.getByRole('heading', { name: 'Hydraulic oil' }).waitFor();
  await page.getByRole('button', { name: 'Receive' }).last().click();
  await fillQuantityAndStore('60', 'Depot store');
  await page.getByRole('textbox', { name: 'Delivery reference' }).fill('DN-4810');
  await page.getByRole('button', { name: 'Receive 60 litres' }).click();
  await page.getByRole('button', { name: 'Done' }).click();
  await page.getByRole('button', { name: 'Transfer', exact: true }).click();
  await fillQuantityAndStore('2.5', 'Annex store');
  await page.getByRole('button', { name: 'Transfer 2.5 litres' }).click();
  await page.getByRole('button', { name: 'Done' }).click();

  await expect(page.getByText('57.5 litres')).toBeVisible();
  await expect(page.getByText('2.5 litres', { exact: true })).toBeVisible();
});

test('an item that is added from an unknown code is selected for counting', async ({ api, openDevice }) => {
  await (await TestStock.create(api, 20)).openTake();
  const device = await openDevice('controller');
  const { page } = device;
  await openTake(page, 'Depot store');
  await page.getByRole('button', { name: 'Scan item' }).click();
  await device.scan('S-404');

  await page.getByRole('button', { name: 'Add item S-404' }).click();
  await page.getByRole('dialog').waitFor({ state: 'hidden' });
  await page.getByRole('textbox', { name: 'Name' }).fill('Gasket');
  await page.getByRole('button', { name: 'Save item' }).click();

  await expect(page.getByText('S-404 · each')).toBeVisible();
});

test('a scanned item is ready for its quantity', async ({ api, openDevice }) => {
  await (await TestStock.create(api, 20, 'S-1044')).openTake();
  const device = await openDevice('controller');
  const { page } = device;
  await openTake(page, 'Depot store');
  await page.getByRole('button', { name: 'Scan item' }).click();

  await device.scan('S-1044');

  await expect(page.getByRole('textbox', { name: 'Counted quantity' })).toBeFocused();
});

test('a supervisor exports the variances from a take', async ({ api, openDevice }) => {
  const stock = await TestStock.create(api, 20);
  await stock.submitTake(await stock.countInNewTake(20, 17));
  const { page } = await openDevice('supervisor');
  await openTake(page, 'Depot store');
  await page.getByRole('button', { name: 'Export variances' }).click();
  const download = page.waitForEvent('download');

  await page.getByRole('button', { name: 'Export and share' }).click();

  expect((await download).suggestedFilename()).toMatch(/^Stock-take-variances-Depot-store-.*\.xlsx$/);
});

test('an approval that would go below zero names the item, and rejecting asks for its recount', async ({
  api,
  openDevice,
}) => {
  const stock = await TestStock.create(api, 20);
  await stock.submitTake(await stock.countInNewTake(20, 17));
  await stock.disburse(19);
  const { page } = await openDevice('supervisor');

  await page.getByRole('button', { name: 'Depot store' }).click();
  await page.getByRole('button', { name: 'Approve' }).click();
  await page.getByText('Recount needed').waitFor();
  await page.getByRole('button', { name: 'Reject' }).click();
  await page.getByRole('button', { name: 'Reject and reopen' }).click();

  await expect(page.getByText('Sent back by a supervisor')).toBeVisible();
  await expect(page.getByText('Please count again: Shaft seal')).toBeVisible();
});

test('an approved take cannot be rejected while its new status is being pulled', async ({
  api,
  openDevice,
}) => {
  const stock = await TestStock.create(api, 20);
  await stock.submitTake(await stock.countInNewTake(20, 17));
  const { page } = await openDevice('supervisor');
  await openTake(page, 'Depot store');
  // Each pull stays pending, so the device is online and keeps the old status.
  await page.route('**/sync?*', () => undefined);

  await page.getByRole('button', { name: 'Approve' }).click();

  await expect(page.getByRole('button', { name: 'Reject' })).toBeDisabled();
});

test('a controller cancels a take from its review', async ({ api, openDevice }) => {
  await (await TestStock.create(api, 20)).openTake();
  const { page } = await openDevice('controller');
  await openTake(page, 'Depot store');
  await page.getByRole('button', { name: 'Review and submit' }).click();

  await page.getByRole('button', { name: 'More actions' }).click();
  await page.getByRole('button', { name: 'Cancel stock take' }).click();
  await page.getByText('Cancel this stock take?').waitFor();
  await page.getByRole('button', { name: 'Cancel stock take' }).last().click();

  await expect(page.getByText('Cancelled', { exact: true }).filter({ visible: true })).toBeVisible();
  await expect.poll(() => api.pullRows('stock_takes')).toMatchObject([{ status: 'rejected' }]);
});

test('counts of a take started offline are added to the take of a colleague', async ({ api, openDevice }) => {
  const stock = await TestStock.create(api, 20);
  const device = await openDevice('controller');
  const { page } = device;
  await openStockTakes(page);
  await device.setOffline(true);
  await page.getByRole('button', { name: 'Start a stock take' }).click();
  await page.getByRole('dialog').getByText('Depot store').click();
  await page.getByRole('button', { name: /^Shaft seal.*expected/ }).click();
  await page.getByRole('textbox', { name: 'Counted quantity' }).fill('17');
  await page.getByRole('button', { name: 'Save and go to next' }).click();
  await page.getByText('Every expected item is counted').waitFor();
  await page.getByRole('button', { name: 'Review and submit' }).click();
  const takeId = await stock.openTake();
  await device.setOffline(false);

  await page.getByRole('button', { name: 'Add counts' }).click();

  await expect.poll(() => stock.pullCounts()).toMatchObject([{ take_id: takeId, counted_qty: 17 }]);
  await page.getByRole('button', { name: 'Back' }).click();
  await expect(page.getByRole('button', { name: 'Start a stock take' })).toBeVisible();
});

test('the form ignores an edit while its disbursement is being sent', async ({ api, openDevice }) => {
  await TestStock.create(api, 5);
  const { page } = await openDevice('officer');
  await openDisburseForm(page);
  await fillDisburseForm(page, '2');
  await page.route('**/stock/disburse', async (route) => {
    await page.getByRole('button', { name: 'One more' }).click();
    await route.continue();
  });

  await page.getByRole('button', { name: 'Disburse 2 each' }).click();

  await expect(page.getByText('Disbursed 2 each')).toBeVisible();
});
