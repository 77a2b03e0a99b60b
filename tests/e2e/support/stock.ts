import type { Page } from '@playwright/test';

export async function openStockItem(page: Page, name: string): Promise<void> {
  await page.getByRole('tab', { name: 'Stock' }).click();
  await page.getByRole('button', { name }).click();
  await page.getByRole('heading', { name }).waitFor();
}

export async function openDisburseForm(page: Page, name = 'Shaft seal'): Promise<void> {
  await openStockItem(page, name);
  await page.getByRole('button', { name: 'Disburse', exact: true }).last().click();
  await page.getByRole('textbox', { name: 'Quantity' }).waitFor();
}

export async function fillDisburseForm(
  page: Page,
  quantityText: string,
  recipient = 'Sofia Brandt',
): Promise<void> {
  await page.getByRole('textbox', { name: 'Quantity' }).fill(quantityText);
  await page.getByRole('button', { name: 'Recipient' }).click();
  await page.getByRole('dialog').getByText(recipient).click();
  await page.getByRole('dialog').waitFor({ state: 'hidden' });
  await page.getByRole('textbox', { name: 'Reason' }).fill('Pump repair');
}

export async function openStockTakes(page: Page): Promise<void> {
  await page.getByRole('tab', { name: 'Stock' }).click();
  await page
    .getByRole('button', { name: /^Stock takes/ })
    .last()
    .click();
}

export async function openTake(page: Page, storeName: string): Promise<void> {
  await openStockTakes(page);
  await page.getByRole('button', { name: new RegExp(`^${storeName}.*Started`) }).click();
}

/** Lets each disbursement reach the server, and drops its response. */
export async function loseDisbursementResponses(page: Page): Promise<void> {
  await page.route('**/stock/disburse', async (route) => {
    await route.fetch();
    await route.abort();
  });
}
