import type { Page } from '@playwright/test';

import { drawSignature } from '@/tests/e2e/support/draw-signature';
import { checkOutRadios, registerRadios } from '@/tests/e2e/support/radios';

import type { Scene, SceneContext } from '../scene';

function clickButton(page: Page, name: string | RegExp): Promise<void> {
  return page.getByRole('button', { name }).last().click();
}

async function scanBatch(
  { page, device }: SceneContext,
  route: string,
  codes: readonly string[],
): Promise<void> {
  await device.restart(route);
  for (const [index, code] of codes.entries()) {
    await device.scan(code);
    await page.getByRole('heading', { name: `${index + 1} scanned` }).waitFor();
  }
}

async function openCheckOutForm(context: SceneContext): Promise<void> {
  await scanBatch(context, '/batch/check-out', ['A-0001', 'A-0005']);
  await clickButton(context.page, 'Continue');
  await context.page.getByRole('radio', { name: 'Sipho Ndlovu' }).click();
  await context.page.getByRole('radio', { name: '1 week' }).click();
  await context.page.getByLabel('Note').fill('For the library roof repair');
}

async function openAssetRoute({ api, device }: SceneContext, route: string, code: string): Promise<void> {
  const asset = (await api.pullRows('assets')).find((row) => row.code === code);
  await device.restart(`${route}${asset?.id}`);
  await device.page.getByText(code).first().waitFor();
}

async function openExtendSheet(context: SceneContext): Promise<void> {
  await openAssetRoute(context, '/asset/', 'A-0003');
  await clickButton(context.page, 'Extend');
  await context.page.getByRole('radio', { name: '+1 week' }).click();
}

async function openPerson({ page, device }: SceneContext, name: string): Promise<void> {
  await device.restart('/checked-out');
  await page.getByRole('radio', { name: /^All/ }).waitFor();
  await clickButton(page, name);
  await page.getByRole('heading', { name }).waitFor();
}

async function openLocation({ api, page, device }: SceneContext, name: string): Promise<void> {
  const location = (await api.pullRows('locations')).find((row) => row.name === name);
  await device.restart(`/location/${location?.id}`);
  await page.getByRole('heading', { name }).waitFor();
}

function createScene(name: string, steps: Scene['steps'], options: Partial<Scene> = {}): Scene {
  return { name, role: 'officer', steps, ...options };
}

/** These scenes leave a draft or an unsynced change. */
const OWN_DEVICE = { hasOwnDevice: true };

const LONG_NAME = 'Maximiliano-Bartholomew Featherstonehaugh van der Westhuizen';

export const scenes = [
  createScene('batch-empty', async ({ page, device }) => {
    await device.restart('/batch/check-out');
    await page.getByRole('heading', { name: 'Scan assets' }).waitFor();
  }),
  createScene(
    'batch-check-out',
    (context) => scanBatch(context, '/batch/check-out', ['A-0008', 'A-0001', 'A-0005']),
    OWN_DEVICE,
  ),
  createScene(
    'batch-check-in',
    (context) => scanBatch(context, '/batch/check-in', ['A-0001', 'A-0002', 'A-0025']),
    OWN_DEVICE,
  ),
  createScene('batch-discard', (context) => scanBatch(context, '/batch/move', ['A-0001', 'A-0005']), {
    ...OWN_DEVICE,
    lastPress: { getControl: (page) => page.getByRole('button', { name: 'Close' }), expectedRole: 'dialog' },
  }),
  createScene('batch-unknown', async ({ page, device }) => {
    await device.restart('/batch/move');
    await device.scan('A-5');
    await page.getByText('Similar codes').waitFor();
  }),
  createScene('check-out', openCheckOutForm, OWN_DEVICE),
  createScene(
    'signature',
    async (context) => {
      await openCheckOutForm(context);
      await drawSignature(context.page);
    },
    OWN_DEVICE,
  ),
  createScene(
    'signed',
    async (context) => {
      await openCheckOutForm(context);
      await drawSignature(context.page);
      await clickButton(context.page, 'Use signature');
      await context.page.getByRole('button', { name: 'View signature' }).waitFor();
    },
    OWN_DEVICE,
  ),
  createScene('to-location', async (context) => {
    await openAssetRoute(context, '/check-out?assetId=', 'A-0001');
    await context.page.getByRole('radio', { name: 'Riverside library' }).click();
  }),
  createScene(
    'saved',
    async (context) => {
      await context.device.setOffline(true);
      await context.page.getByRole('button', { name: 'Check out', exact: true }).click();
      await context.device.scan('A-0001');
      await clickButton(context.page, 'Continue with 1 asset');
      await context.page.getByRole('radio', { name: 'Sipho Ndlovu' }).click();
      await clickButton(context.page, 'Check out to Sipho Ndlovu');
      await context.page.getByRole('status').waitFor();
    },
    { ...OWN_DEVICE, variants: ['phone-light'] },
  ),
  createScene('person-picker', async (context) => {
    await openAssetRoute(context, '/check-out?assetId=', 'A-0001');
    await clickButton(context.page, 'Search people');
    await context.page.getByText('Amina Yusuf').waitFor();
  }),
  createScene('transfer', (context) => openAssetRoute(context, '/check-out?assetId=', 'A-0008'), {
    lastPress: {
      getControl: (page) => page.getByRole('button', { name: 'Transfer' }),
      expectedRole: 'alert',
    },
  }),
  createScene('check-in', (context) => openAssetRoute(context, '/check-in?assetId=', 'A-0002')),
  createScene('check-in-all', async (context) => {
    await openPerson(context, 'Priya Nair');
    await clickButton(context.page, 'Check in all');
    await context.page.getByLabel('Note').waitFor();
  }),
  createScene(
    'repair',
    async (context) => {
      await openAssetRoute(context, '/check-in?assetId=', 'A-0002');
      await context.device.setOffline(true);
      await context.page.getByRole('radio', { name: 'Broken' }).click();
      await clickButton(context.page, 'Check in A-0002');
      await context.page.getByRole('heading', { name: 'Plan repairs' }).waitFor();
    },
    { ...OWN_DEVICE, role: 'supervisor' },
  ),
  createScene(
    'move-denied',
    async (context) => {
      await context.device.setPermission('location', 'blocked');
      await openAssetRoute(context, '/move?assetId=', 'A-0001');
      await context.page.getByText('Location access is off').waitFor();
    },
    OWN_DEVICE,
  ),
  createScene(
    'move-far',
    async (context) => {
      await context.device.updateSettings({ position: { lat: -26.4, lng: 28.1, accuracyMetres: 240 } });
      await openAssetRoute(context, '/move?assetId=', 'A-0001');
      await clickButton(context.page, /^Move to:/);
      await context.page.getByText('Council hall').click();
      await context.page.getByText('Low accuracy').waitFor();
    },
    {
      ...OWN_DEVICE,
      lastPress: {
        getControl: (page) => page.getByRole('button', { name: 'Move to Council hall' }),
        expectedRole: 'dialog',
      },
    },
  ),
  createScene('location-picker', async (context) => {
    await openAssetRoute(context, '/move?assetId=', 'A-0001');
    await clickButton(context.page, /^Move to:/);
    await context.page.getByText('Council hall').waitFor();
  }),
  // The asset's screen has another layout on tablets, and switching to it closes the sheet.
  createScene('extend', openExtendSheet, {
    variants: [
      'phone-light',
      'phone-dark',
      'phone-long-names',
      'phone-large-text',
      'small-french',
      'small-spanish',
    ],
  }),
  createScene('extend-tablet', openExtendSheet, {
    displayName: 'tablet-landscape',
    variants: ['tablet-light'],
  }),
  createScene('custody', (context) => openAssetRoute(context, '/asset/', 'A-0003')),
  createScene('list', async ({ page, device }) => {
    await device.restart('/checked-out');
    await page.getByText('Léa Moreau').waitFor();
  }),
  createScene(
    'list-empty',
    async ({ page, device }) => {
      await device.restart('/checked-out');
      await page.getByText('Nothing is checked out').waitFor();
    },
    { organisation: 'empty' },
  ),
  createScene('person', (context) => openPerson(context, 'Priya Nair')),
  createScene('person-history', async (context) => {
    await openPerson(context, 'Priya Nair');
    await context.page.getByRole('radio', { name: 'History' }).click();
    await context.page.getByText('Checked out to Priya Nair').first().waitFor();
  }),
  createScene('location', (context) => openLocation(context, 'Depot store')),
  createScene('location-site', (context) => openLocation(context, 'Works depot')),
  createScene(
    'long-names',
    async ({ api, page, device }) => {
      const [heldRadio, radio] = await registerRadios(api, 2);
      await checkOutRadios(api, [heldRadio], LONG_NAME);
      await device.restart(`/asset/${heldRadio.id}`);
      await page.getByText(`With ${LONG_NAME}`).waitFor();
      await device.restart(`/check-out?assetId=${radio?.id}`);
      await page.getByRole('radio', { name: LONG_NAME }).click();
    },
    { organisation: 'empty' },
  ),
  createScene('not-found', async ({ page, device }) => {
    await device.restart('/person/unknown');
    await page.getByText('Person not found').waitFor();
  }),
] satisfies Scene[];
