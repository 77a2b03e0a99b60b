import type { Page } from '@playwright/test';

import type { ApiSession } from '@/dev/demo/api-session';
import type { FormField } from '@/domain/rows';

export type AssetReferences = { category_id: string; location_id: string };

/** Inserts the category Laptop, with `fields` as its template, and the location Room 1. */
export async function insertReferences(api: ApiSession, fields: FormField[] = []): Promise<AssetReferences> {
  const form_template_id = await api.insertRow('form_templates', { name: 'Laptop', fields });
  return {
    category_id: await api.insertRow('categories', { name: 'Laptop', form_template_id }),
    location_id: await api.insertRow('locations', { name: 'Room 1', kind: 'room' }),
  };
}

/** Inserts A-0001, a Dell Latitude, with its references. Resolves to its id. */
export async function insertLaptop(api: ApiSession, fields: FormField[] = []): Promise<string> {
  const references = await insertReferences(api, fields);
  return api.insertRow('assets', {
    ...references,
    code: 'A-0001',
    description: 'Dell Latitude',
    condition: 'good',
  });
}

export function tapButton(page: Page, name: string | RegExp): Promise<void> {
  return page.getByRole('button', { name, exact: true }).click();
}

export async function openAssetsTab(page: Page): Promise<void> {
  await page.getByRole('tab', { name: 'Assets' }).click();
}

export async function openAsset(page: Page, code: string): Promise<void> {
  await openAssetsTab(page);
  await tapButton(page, new RegExp(code));
  await page.getByRole('button', { name: 'More actions' }).waitFor();
}

export async function chooseOption(page: Page, fieldLabel: string, option: string): Promise<void> {
  await tapButton(page, new RegExp(`^${fieldLabel}: `));
  await page.getByRole('radio', { name: option }).click();
}

/** Fills the open Register form, with the category and location of `insertReferences`. */
export async function fillAssetForm(page: Page, code: string, description: string): Promise<void> {
  await page.getByRole('textbox', { name: 'Code', exact: true }).fill(code);
  await page.getByRole('textbox', { name: 'Description', exact: true }).fill(description);
  await chooseOption(page, 'Category', 'Laptop');
  await chooseOption(page, 'Location', 'Room 1');
}
