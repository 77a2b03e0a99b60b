import type { Page } from '@playwright/test';

import {
  fillDisburseForm,
  openDisburseForm,
  openStockItem,
  openStockTakes,
  openTake,
} from '@/tests/e2e/support/stock';
import { TestStock } from '@/tests/support/test-stock';

import type { Scene } from '../scene';

async function openStockTab(page: Page): Promise<void> {
  await page.getByRole('tab', { name: 'Stock' }).click();
}

export const scenes = [
  {
    name: 'list',
    role: 'controller',
    async steps({ page }) {
      await openStockTab(page);
      await page.getByText('AA batteries').waitFor();
    },
  },
  {
    name: 'list-beside-item',
    role: 'controller',
    displayName: 'tablet-landscape',
    variants: ['tablet-light', 'tablet-dark', 'tablet-portrait'],
    steps: ({ page }) => openStockItem(page, 'Cable ties 300 mm'),
  },
  {
    name: 'no-match',
    role: 'officer',
    async steps({ page }) {
      await openStockTab(page);
      await page.getByPlaceholder('Name or code').fill('gasket');
      await page.getByText('Nothing matches').waitFor();
    },
  },
  {
    name: 'empty',
    role: 'supervisor',
    organisation: 'empty',
    async steps({ page }) {
      await openStockTab(page);
      await page.getByText('No stock items yet').waitFor();
    },
  },
  { name: 'item', role: 'controller', steps: ({ page }) => openStockItem(page, 'Safety gloves, large') },
  {
    name: 'item-out-of-stock',
    role: 'controller',
    steps: ({ page }) => openStockItem(page, 'Toner IM C3010, black'),
  },
  {
    name: 'item-reversal',
    role: 'controller',
    async steps({ page }) {
      await openStockItem(page, 'Hydraulic oil ISO 46');
      await page.getByRole('button', { name: 'Disbursed to Roads and transport' }).click();
      await page.getByRole('button', { name: 'Reverse this entry' }).click();
      await page.getByRole('button', { name: 'Confirm reversal' }).waitFor();
    },
  },
  {
    name: 'item-picker',
    role: 'controller',
    async steps({ page }) {
      await openStockTab(page);
      await page.getByRole('button', { name: 'Receive' }).click();
      await page.getByRole('button', { name: 'Pick item' }).click();
      await page.getByRole('dialog').getByText('AA batteries').waitFor();
    },
  },
  {
    name: 'scan-unknown',
    role: 'controller',
    async steps({ page, device }) {
      await openStockTab(page);
      await page.getByRole('button', { name: 'Scan an item' }).click();
      await device.scan('S-3050');
      await page.getByRole('button', { name: 'Add item S-3050' }).waitFor();
      await page.getByText('No stock item has the code').waitFor({ state: 'hidden' });
    },
  },
  {
    name: 'item-entry',
    role: 'controller',
    async steps({ page }) {
      await openStockItem(page, 'Hydraulic oil ISO 46');
      await page.getByRole('button', { name: 'Disbursed to Roads and transport' }).click();
      await page.getByRole('button', { name: 'Reverse this entry' }).waitFor();
    },
  },
  {
    name: 'item-form',
    role: 'controller',
    async steps({ page }) {
      await openStockItem(page, 'Hydraulic oil ISO 46');
      await page.getByRole('button', { name: 'Edit stock item' }).click();
      await page.getByText('Reorder level').waitFor();
    },
  },
  {
    name: 'disburse',
    role: 'officer',
    hasOwnDevice: true,
    async steps({ page }) {
      await openDisburseForm(page, 'Cable ties 300 mm');
      await fillDisburseForm(page, '4', 'Water services');
    },
  },
  {
    name: 'disburse-offline',
    role: 'officer',
    organisation: 'empty',
    async steps({ page, device, api }) {
      await TestStock.create(api, 5, 'S-1044');
      await openDisburseForm(page);
      await device.setOffline(true);
      await fillDisburseForm(page, '6');
    },
  },
  {
    name: 'disburse-done',
    role: 'officer',
    organisation: 'empty',
    async steps({ page, api }) {
      await TestStock.create(api, 5, 'S-1044');
      await openDisburseForm(page);
      await fillDisburseForm(page, '2');
      await page.getByRole('button', { name: 'Disburse 2 each' }).click();
      await page.getByText('Disbursed 2 each').waitFor();
    },
  },
  {
    name: 'disburse-unconfirmed',
    role: 'officer',
    organisation: 'empty',
    async steps({ page, device, api }) {
      await TestStock.create(api, 5, 'S-1044');
      await openDisburseForm(page);
      await fillDisburseForm(page, '2');
      await page.route('**/stock/disburse', (route) => route.abort());
      await page.getByRole('button', { name: 'Disburse 2 each' }).click();
      await page.getByRole('button', { name: 'Try again' }).waitFor();
      await device.restart();
      await page.getByText('It did not go through').waitFor();
    },
  },
  {
    name: 'receive',
    role: 'controller',
    async steps({ page }) {
      await openStockTab(page);
      await page.getByRole('button', { name: 'Receive' }).click();
      await page.getByText('Which item?').waitFor();
    },
  },
  {
    name: 'transfer',
    role: 'controller',
    hasOwnDevice: true,
    async steps({ page }) {
      await openStockItem(page, 'Cable ties 300 mm');
      await page.getByRole('button', { name: 'Transfer', exact: true }).click();
      await page.getByRole('button', { name: 'One more' }).click({ clickCount: 5 });
      await page.getByRole('button', { name: 'To store: IT store' }).waitFor();
    },
  },
  {
    name: 'takes-empty',
    role: 'controller',
    async steps({ page }) {
      await openStockTakes(page);
      await page.getByRole('radio', { name: 'Finished' }).click();
      await page.getByText('No finished stock takes').waitFor();
    },
  },
  {
    name: 'takes',
    role: 'controller',
    async steps({ page }) {
      await openStockTakes(page);
      await page.getByText('Awaiting approval').waitFor();
    },
  },
  {
    name: 'count-start',
    role: 'controller',
    async steps({ page }) {
      await openTake(page, 'Depot store');
      await page.getByText('Count an item').waitFor();
    },
  },
  {
    name: 'count',
    role: 'controller',
    hasOwnDevice: true,
    async steps({ page, device }) {
      await openTake(page, 'Depot store');
      await page.getByRole('radio', { name: /^Counted/ }).click();
      await page.getByRole('button', { name: 'Scan item' }).click();
      await device.scan('S-1044');
      await page.getByRole('dialog').waitFor({ state: 'hidden' });
      await page.getByRole('textbox', { name: 'Counted quantity' }).fill('17');
      await page.getByRole('textbox', { name: 'Counted quantity' }).blur();
    },
  },
  {
    name: 'review',
    role: 'controller',
    async steps({ page }) {
      await openTake(page, 'Depot store');
      await page.getByRole('button', { name: 'Review and submit' }).click();
      await page.getByRole('button', { name: 'Submit for approval' }).waitFor();
    },
  },
  {
    name: 'review-recount',
    role: 'controller',
    async steps({ page }) {
      await openTake(page, 'Depot store');
      await page.getByRole('button', { name: 'Review and submit' }).click();
      await page.getByRole('button', { name: 'LED tube 1200 mm' }).click();
      await page.getByRole('textbox', { name: 'Counted quantity' }).fill('12');
      await page.getByRole('textbox', { name: 'Counted quantity' }).blur();
    },
  },
  {
    name: 'approval-reject',
    role: 'supervisor',
    async steps({ page }) {
      await openTake(page, 'IT store');
      await page.getByRole('button', { name: 'Reject' }).click();
      await page.getByRole('textbox', { name: 'Reason' }).fill('Count the batteries on the top shelf too.');
    },
  },
  {
    name: 'approved',
    role: 'supervisor',
    organisation: 'empty',
    async steps({ page, api }) {
      const stock = await TestStock.create(api, 20, 'S-1044');
      const takeId = await stock.countInNewTake(20, 17);
      await stock.submitTake(takeId);
      await stock.approveTake(takeId);
      await openStockTakes(page);
      await page.getByRole('radio', { name: 'Finished' }).click();
      await page.getByRole('button', { name: /^Depot store.*Approved/ }).click();
      await page.getByText('17 of 20').waitFor();
    },
  },
  {
    name: 'approval',
    role: 'supervisor',
    async steps({ page }) {
      await openTake(page, 'IT store');
      await page.getByRole('button', { name: 'Approve' }).waitFor();
    },
  },
  {
    name: 'approval-recount',
    role: 'supervisor',
    organisation: 'empty',
    async steps({ page, api }) {
      const stock = await TestStock.create(api, 20, 'S-1044');
      await stock.submitTake(await stock.countInNewTake(22, 17));
      await stock.disburse(19);
      await page.getByRole('button', { name: 'Depot store' }).click();
      await page.getByRole('button', { name: 'Approve' }).waitFor();
    },
    lastPress: {
      getControl: (page) => page.getByRole('button', { name: 'Approve' }),
      expectedRole: 'status',
    },
  },
  {
    name: 'count-refused',
    role: 'controller',
    organisation: 'empty',
    async steps({ page, device, api }) {
      const stock = await TestStock.create(api, 20, 'S-1044');
      const takeId = await stock.openTake();
      await openTake(page, 'Depot store');
      await device.setOffline(true);
      await page.getByRole('button', { name: /^Shaft seal.*expected/ }).click();
      await page.getByRole('textbox', { name: 'Counted quantity' }).fill('17');
      await page.getByRole('button', { name: 'Save and go to next' }).click();
      await stock.submitTake(takeId);
      await device.setOffline(false);
      await page.getByText('arrived too late').waitFor();
      await stock.rejectTake(takeId, 'The top shelf was missed.');
      await page.getByRole('button', { name: 'Send now' }).waitFor();
      await page.getByText('Counted Shaft seal').waitFor({ state: 'hidden' });
    },
  },
] satisfies Scene[];
