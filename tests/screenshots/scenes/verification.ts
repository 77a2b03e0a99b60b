import type { Page } from '@playwright/test';

import { DEFAULT_POSITION } from '@/dev/preview/preview-settings';

import type { Scene, SceneContext } from '../scene';

const OPEN_RUN = 'Civic centre, floor 2';
const SUBMITTED_RUN = 'Library annual audit';

function pressButton(page: Page, name: string | RegExp): Promise<void> {
  return page.getByRole('button', { name, exact: true }).last().click();
}

async function openRun({ api, device }: SceneContext, runName: string, subpath = ''): Promise<void> {
  const run = (await api.pullRows('verification_runs')).find(({ name }) => name === runName);
  await device.restart(`/run/${run?.id}${subpath}`);
}

async function scanInRoom(context: SceneContext, roomName: string, code: string): Promise<void> {
  const { api, device, page } = context;
  const room = (await api.pullRows('locations')).find(({ name }) => name === roomName);
  await openRun(context, OPEN_RUN, '/scan');
  await device.setOffline(true);
  await device.scan(`tagstead:location:${room?.id}`);
  await page.getByText(/left here/).waitFor();
  await device.scan(code);
}

export const scenes = [
  {
    name: 'list',
    role: 'supervisor',
    async steps({ page, device }) {
      await device.restart('/verification');
      await page.getByText('Workshop tools').waitFor();
    },
  },
  {
    name: 'list-empty',
    role: 'supervisor',
    organisation: 'empty',
    async steps({ page, device }) {
      await device.restart('/verification');
      await page.getByText('No open runs').waitFor();
    },
  },
  {
    name: 'new-run',
    role: 'supervisor',
    hasOwnDevice: true,
    async steps({ page, device }) {
      await device.restart('/run/new');
      await pressButton(page, /^Location/);
      await page.getByText('Works depot', { exact: true }).first().click();
      await page.getByText(/to verify in this run/).waitFor();
      await page.getByRole('dialog').waitFor({ state: 'detached' });
    },
  },
  {
    name: 'run',
    role: 'officer',
    async steps(context) {
      await openRun(context, OPEN_RUN);
      await context.page.getByText('Not scanned').first().waitFor();
    },
  },
  {
    name: 'run-search',
    role: 'officer',
    async steps(context) {
      await openRun(context, OPEN_RUN);
      await pressButton(context.page, 'Search this run');
      await context.page.getByRole('searchbox').fill('latitude');
      await context.page.getByText('Found', { exact: true }).first().waitFor();
    },
  },
  {
    name: 'run-not-found',
    role: 'officer',
    variants: ['phone-light'],
    async steps({ page, device }) {
      await device.restart('/run/unknown');
      await page.getByText('Run not found').waitFor();
    },
  },
  {
    name: 'scanner-ready',
    role: 'officer',
    async steps(context) {
      await openRun(context, OPEN_RUN, '/scan');
      await context.page.getByText(/rooms to check/).waitFor();
    },
  },
  {
    name: 'scanner-found',
    role: 'officer',
    hasOwnDevice: true,
    async steps(context) {
      await scanInRoom(context, 'Room 12', 'A-0001');
      await context.page.getByRole('radiogroup', { name: 'Condition' }).waitFor();
    },
  },
  {
    name: 'scanner-wrong-room',
    role: 'officer',
    hasOwnDevice: true,
    async steps(context) {
      await scanInRoom(context, 'Room 14', 'A-0001');
      await context.page.getByText('Move here').waitFor();
    },
  },
  {
    name: 'scanner-unknown-code',
    role: 'officer',
    hasOwnDevice: true,
    async steps(context) {
      await scanInRoom(context, 'Room 12', 'Z-999');
      await context.page.getByText('Link to an existing asset').waitFor();
    },
  },
  {
    name: 'scanner-far-away',
    role: 'officer',
    hasOwnDevice: true,
    async steps(context) {
      await context.device.updateSettings({
        position: { ...DEFAULT_POSITION, lat: DEFAULT_POSITION.lat + 0.1 },
      });
      await openRun(context, OPEN_RUN, '/scan');
      await context.page.getByText(/more than 500 m/).waitFor();
    },
  },
  {
    name: 'scanner-done',
    role: 'officer',
    organisation: 'empty',
    async steps({ page, device, api }) {
      const category_id = await api.insertRow('categories', { name: 'Furniture' });
      const location_id = await api.insertRow('locations', { name: 'Room 1', kind: 'room' });
      const asset = { code: 'A-0001', description: 'Oak office desk', condition: 'good' };
      await api.insertRow('assets', { ...asset, category_id, location_id });
      const runId = await api.insertRow('verification_runs', { name: 'Spot check', location_id });
      await device.restart(`/run/${runId}/scan`);
      await page.getByText('1 left here').waitFor();
      await device.scan(asset.code);
      await page.getByRole('button', { name: 'Complete run' }).waitFor();
    },
  },
  {
    name: 'unscanned-item',
    role: 'officer',
    async steps(context) {
      await openRun(context, OPEN_RUN);
      await context.page.getByText('Not scanned').first().click();
      await context.page.getByRole('button', { name: 'Mark as found' }).waitFor();
    },
  },
  {
    name: 'close-confirmation',
    role: 'supervisor',
    async steps(context) {
      await openRun(context, SUBMITTED_RUN, '/summary');
      await context.page.getByRole('button', { name: 'Close run' }).waitFor();
    },
    lastPress: { getControl: (page) => page.getByRole('button').last(), expectedRole: 'dialog' },
  },
  {
    name: 'complete',
    role: 'officer',
    async steps(context) {
      await openRun(context, OPEN_RUN, '/summary');
      await context.page.getByText('Not scanned').first().waitFor();
    },
  },
  {
    name: 'review',
    role: 'supervisor',
    async steps(context) {
      await openRun(context, SUBMITTED_RUN, '/summary');
      await context.page.getByRole('radio', { name: /^Condition changed/ }).click();
      await context.page.getByText('The gas lift has failed.').waitFor();
    },
  },
  {
    name: 'item',
    role: 'supervisor',
    async steps(context) {
      await openRun(context, SUBMITTED_RUN, '/summary');
      await context.page.getByRole('radio', { name: /^Photos or notes/ }).click();
      await context.page.getByText('The gas lift has failed.').click();
      await context.page.getByText('Found by').waitFor();
    },
  },
] satisfies Scene[];
