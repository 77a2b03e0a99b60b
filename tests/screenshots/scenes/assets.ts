import { randomUUID } from 'node:crypto';

import {
  chooseOption,
  insertLaptop,
  insertReferences,
  openAsset,
  openAssetsTab,
  tapButton,
} from '@/tests/e2e/support/assets';

import type { Scene, SceneContext } from '../scene';
import { openCamera, takePhotos } from '@/tests/e2e/support/photos';

const OWN_DEVICE = { hasOwnDevice: true } as const;
const SUPERVISOR = { role: 'supervisor' } as const;
const NEW_ORGANISATION = { role: 'supervisor', organisation: 'empty' } as const;

function createScene(name: string, steps: Scene['steps'], options: Partial<Scene> = {}): Scene {
  return { name, role: 'officer', steps, ...options };
}

async function openList({ page }: SceneContext): Promise<void> {
  await openAssetsTab(page);
  await page.getByText('A-0005').waitFor();
}

async function searchAssets(context: SceneContext, searchText: string, expectedText: string): Promise<void> {
  await openList(context);
  await context.page.getByRole('searchbox').fill(searchText);
  await context.page.getByText(expectedText).waitFor();
}

async function openNewLaptop({ api, page }: SceneContext): Promise<void> {
  await insertLaptop(api);
  await openAsset(page, 'A-0001');
}

async function chooseMenuAction(context: SceneContext, name: RegExp): Promise<void> {
  await openNewLaptop(context);
  await tapButton(context.page, 'More actions');
  await tapButton(context.page, name);
}

async function openRegisterForm({ page }: SceneContext): Promise<void> {
  await tapButton(page, 'Register');
  await page.getByText('Generate code').waitFor();
}

async function leaveDraft(context: SceneContext): Promise<void> {
  const { page } = context;
  await openRegisterForm(context);
  await takePhotos(page);
  await page.getByRole('textbox', { name: 'Description' }).fill('Lenovo ThinkPad T14');
  await chooseOption(page, 'Category', 'Laptop');
  await page.getByRole('button', { name: 'Category: Laptop' }).click({ trial: true });
}

export const scenes = [
  createScene('list', openList),
  createScene(
    'list-and-detail',
    async ({ page }) => {
      await openAsset(page, 'A-0003');
    },
    {
      ...SUPERVISOR,
      displayName: 'tablet-landscape',
      variants: ['tablet-light', 'tablet-dark', 'tablet-portrait'],
    },
  ),
  createScene(
    'empty',
    async ({ page }) => {
      await openAssetsTab(page);
      await page.getByText('No assets yet').waitFor();
    },
    NEW_ORGANISATION,
  ),
  createScene('search-corrected', (context) => searchAssets(context, 'lattitude', 'Showing results for')),
  createScene('search-no-match', (context) => searchAssets(context, 'Z-999', 'Nothing matches')),
  createScene(
    'filter',
    async (context) => {
      await openList(context);
      await tapButton(context.page, 'Status');
      await context.page.getByRole('checkbox', { name: 'Checked out' }).click();
    },
    SUPERVISOR,
  ),
  createScene(
    'list-menu',
    async (context) => {
      await openList(context);
      await tapButton(context.page, 'Sort and more');
      await context.page.getByText('Form templates').waitFor();
    },
    SUPERVISOR,
  ),
  createScene('detail', ({ page }) => openAsset(page, 'A-0003')),
  createScene('detail-fields', async ({ page }) => {
    await openAsset(page, 'A-0001');
    await page.getByRole('radio', { name: 'Details' }).click();
    await page.getByText('Registered', { exact: true }).scrollIntoViewIfNeeded();
  }),
  createScene(
    'detail-menu',
    async ({ page }) => {
      await openAsset(page, 'A-0003');
      await tapButton(page, 'More actions');
    },
    SUPERVISOR,
  ),
  createScene(
    'detail-unsynced',
    async (context) => {
      const { page, device } = context;
      await openNewLaptop(context);
      await device.setOffline(true);
      await tapButton(page, 'Edit');
      await page.getByRole('radio', { name: 'Poor' }).click();
      await tapButton(page, 'Save');
      await page.getByText('Good → Poor').waitFor();
    },
    NEW_ORGANISATION,
  ),
  createScene(
    'detail-deleted',
    async (context) => {
      await chooseMenuAction(context, /^Delete /);
      await tapButton(context.page, 'Delete');
      await context.page.getByRole('button', { name: 'Restore' }).waitFor();
    },
    NEW_ORGANISATION,
  ),
  createScene(
    'detail-missing',
    async ({ api, page }) => {
      const references = await insertReferences(api);
      await api.insertRow('assets', {
        ...references,
        code: 'COUNCIL-2019-FURNITURE-000184273',
        description: 'Height-adjustable conference table with integrated cable management, oak veneer',
        condition: 'fair',
      });
      const runId = await api.insertRow('verification_runs', {
        name: 'Audit',
        location_id: references.location_id,
      });
      await api.pushChanges([
        { table: 'verification_runs', op: 'update', record_id: runId, payload: { status: 'submitted' } },
      ]);
      await openAsset(page, 'COUNCIL');
      await page.getByText('I found it').waitFor();
    },
    NEW_ORGANISATION,
  ),
  createScene('detail-not-found', async ({ page, device }) => {
    await device.restart(`/asset/${randomUUID()}`);
    await page.getByText('Asset not found').waitFor();
  }),
  createScene(
    'dispose',
    async (context) => {
      await chooseMenuAction(context, /^Dispose/);
      await tapButton(context.page, 'Scrapped');
    },
    NEW_ORGANISATION,
  ),
  createScene(
    'detail-disposed',
    async (context) => {
      await chooseMenuAction(context, /^Dispose/);
      await tapButton(context.page, 'Scrapped');
      await tapButton(context.page, 'Dispose of A-0001');
      await context.page.getByRole('dialog').waitFor({ state: 'hidden' });
    },
    NEW_ORGANISATION,
  ),
  createScene(
    'register',
    async (context) => {
      const { page } = context;
      await openRegisterForm(context);
      await takePhotos(page);
      await page.getByRole('textbox', { name: 'Description' }).fill('Lenovo ThinkPad T14');
      await chooseOption(page, 'Category', 'Laptop');
      await chooseOption(page, 'Location', 'Room 12');
      await page.getByRole('textbox', { name: 'Code', exact: true }).fill('A-0001');
      await page.getByText('Code already in use').waitFor();
    },
    OWN_DEVICE,
  ),
  createScene('register-errors', async (context) => {
    await openRegisterForm(context);
    await tapButton(context.page, 'Save');
    await context.page.getByText('Fill in this field').first().waitFor();
  }),
  createScene(
    'register-next',
    async (context) => {
      const { page } = context;
      await chooseMenuAction(context, /^Duplicate/);
      await tapButton(page, 'Generate code');
      await tapButton(page, 'Save and add next');
      await page.getByText('Scan the next label').waitFor();
    },
    NEW_ORGANISATION,
  ),
  createScene(
    'register-draft',
    async (context) => {
      await leaveDraft(context);
      await context.device.restart('/asset/new');
      await context.page.getByText('This is where you left off').waitFor();
    },
    OWN_DEVICE,
  ),
  createScene(
    'register-unfinished',
    async (context) => {
      await leaveDraft(context);
      await context.device.restart('/asset/new?code=Z-999');
      await context.page.getByText('You have an unfinished asset').waitFor();
    },
    OWN_DEVICE,
  ),
  createScene('photo-source', async (context) => {
    await openRegisterForm(context);
    await tapButton(context.page, 'Add photo');
    await context.page.getByText('Take a photo').waitFor();
  }),
  createScene(
    'photo-camera',
    async (context) => {
      await openRegisterForm(context);
      await openCamera(context.page);
      await tapButton(context.page, 'Take photo');
      await context.page.getByText('1 photo added').waitFor();
    },
    OWN_DEVICE,
  ),
  createScene('photo-camera-denied', async (context) => {
    await context.device.setPermission('camera', 'denied');
    await openRegisterForm(context);
    await openCamera(context.page);
    await context.page.getByText('Camera access is off').waitFor();
  }),
  createScene(
    'photo-progress',
    async (context) => {
      const { page, device } = context;
      await device.updateSettings({ photoSource: 'file' });
      await openRegisterForm(context);
      // An intercepted file chooser stays pending.
      await tapButton(page, 'Add photo');
      await Promise.all([page.waitForEvent('filechooser'), tapButton(page, 'Choose from gallery')]);
      await page.getByText('Adding photos').waitFor();
    },
    OWN_DEVICE,
  ),
  createScene('photo-viewer', async ({ page }) => {
    await openAsset(page, 'A-0003');
    await tapButton(page, 'Photo 1 of 2');
    await tapButton(page, 'Next photo');
    await page.getByText('Use as cover').waitFor();
  }),
  createScene(
    'photo-offline',
    async ({ page, device }) => {
      await openAsset(page, 'A-0003');
      await device.setOffline(true);
      await device.clearCacheDirectory();
      await device.restart(`${new URL(page.url()).pathname}/edit`);
      await page.getByRole('button', { name: 'Photo 2 of 2', exact: true }).waitFor();
    },
    OWN_DEVICE,
  ),
  createScene('edit', async ({ page }) => {
    await openAsset(page, 'A-0001');
    await tapButton(page, 'Edit');
    await page.getByText('Other codes').scrollIntoViewIfNeeded();
  }),
] satisfies Scene[];
