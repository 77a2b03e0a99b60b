import { readFile } from 'node:fs/promises';

import type { Page } from '@playwright/test';

import { openApiSession } from '@/dev/demo/api-session';
import { runCreateOrganisation } from '@/dev/server/create-organisation';
import { buildLogins, getSharedServer } from '@/tests/support/go-server';

import { chooseCsvFile } from './support/choose-file';
import { expect, test } from './support/fixtures';

const REGISTER = `Fixed asset register
Asset tag;Item name;Location;Purchased
00417;Café table;Town hall > Room 12;03/04/2024
00418;Desk;Town hall > Room 12;05/06/2024
8.93901E+18;SIM card;Town hall > Room 12;
`;

const pressButton = (page: Page, name: string | RegExp): Promise<void> =>
  page.getByRole('button', { name, exact: true }).last().click();

async function readSharedFile(page: Page, buttonName: string): Promise<string> {
  const download = page.waitForEvent('download');
  await pressButton(page, buttonName);
  return readFile(await (await download).path(), 'utf8');
}

test('a new organisation goes from its spreadsheet to an exported run', async ({ openDevice }) => {
  test.slow();
  // The fixture's organisation already has a team, so its checklist would be complete after the import.
  const logins = buildLogins();
  await runCreateOrganisation(
    getSharedServer(),
    { name: 'Hillview Council', timeZone: 'UTC' },
    logins.supervisor,
  );
  const api = await openApiSession(getSharedServer().url, logins.supervisor);
  const supervisor = await openDevice('supervisor', { pendingLogin: logins.supervisor });
  const { page } = supervisor;
  const email = `lea.${logins.officer.email}`;

  await test.step('the supervisor imports a Windows-1252 file', async () => {
    await supervisor.restart('/import');
    await chooseCsvFile(page, REGISTER, 'latin1');
    await expect(page.getByText('Does this text look right?')).toBeVisible();
    await pressButton(page, 'Keep 1 other column as a custom field');
    await pressButton(page, 'Preview import');
    await page.getByRole('radio', { name: 'The day' }).click();
    await expect(page.getByText('Row 5 · Asset tag')).toBeVisible();
    await pressButton(page, 'Import 2 rows');
    await expect(page.getByText('2 rows imported')).toBeVisible();
  });

  const oneTimeCode = await test.step('the supervisor invites an officer', async () => {
    await supervisor.restart('/');
    await expect(page.getByText('2 of 3 steps done')).toBeVisible();
    await page.getByRole('button', { name: 'Invite your team' }).click();
    await page.getByLabel('Name', { exact: true }).fill('Léa Moreau');
    await page.getByLabel('E-mail', { exact: true }).fill(email);
    await pressButton(page, 'Invite');
    return page.getByText(/^\w{5}-\w{5}$/).innerText();
  });

  const site = (await api.pullRows('locations')).find(({ name }) => name === 'Town hall');
  const runId = await api.insertRow('verification_runs', { name: 'First audit', location_id: site?.id });

  await test.step('the officer joins and scans', async () => {
    const officer = await openDevice('signed-out');
    await officer.page.getByLabel('E-mail', { exact: true }).fill(email);
    await pressButton(officer.page, 'I have an invitation code');
    await officer.page.getByLabel('One-time code').fill(oneTimeCode);
    await officer.page.getByLabel('New password').fill('a new password');
    await pressButton(officer.page, 'Save and sign in');
    await officer.waitForTabs();
    await officer.restart(`/run/${runId}/scan`);
    await officer.scan('00417');
    await expect
      .poll(() => api.pullRows('verification_items'))
      .toContainEqual(expect.objectContaining({ result: 'found' }));
  });

  await supervisor.restart(`/run/${runId}`);
  await pressButton(page, 'More actions');
  await pressButton(page, 'Export results');
  await page.getByRole('radio', { name: 'CSV' }).click();
  const results = await readSharedFile(page, 'Export and share');

  expect(results).toMatch(/00417,Café table,Found,Town hall > Room 12,.*Léa Moreau/);
  expect(results).toContain('00418,Desk,Not scanned yet');
});

test('an officer prints the label of a room', async ({ api, openDevice }) => {
  const locationId = await api.insertRow('locations', { name: 'Room 1', kind: 'room' });
  const device = await openDevice('officer');
  await device.restart(`/location/${locationId}`);

  await pressButton(device.page, 'Print labels');
  await pressButton(device.page, /A label for its door/);

  expect(await readSharedFile(device.page, 'Create PDF')).toMatch(/^%PDF/);
});
