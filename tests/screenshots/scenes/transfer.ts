import { chooseCsvFile } from '@/tests/e2e/support/choose-file';

import { buildRouteScene, pressButton, waitForText } from '../build-route-scene';
import type { Scene, SceneContext } from '../scene';

const REGISTER = `Fixed asset register 2026
Asset tag;Item name;Class;Location;Assigned to;Purchased;Cost
00417;Dell Latitude 5440;Laptop;Town hall > Floor 2 > Room 12;Renée Dubois;03/04/2024;1.149,00
00418;Dell 24" monitor;Monitor;Town hall > Floor 2 > Room 12;;05/06/2024;189,50
8.93901E+18;Fleet SIM card;Phone;Depot;;;
00420;Height-adjustable desk;Furniture;Town hall > Floor 1 > Café;;;420,00
00418;Epson projector;Projector;Library;;;640,00
`;

async function openColumns({ page, device }: SceneContext, encoding?: BufferEncoding): Promise<void> {
  await device.restart('/import');
  await chooseCsvFile(page, REGISTER, encoding);
  await page.getByText('Check the columns').waitFor();
}

async function openQuestion(context: SceneContext): Promise<void> {
  await openColumns(context);
  await pressButton(context.page, /as custom fields/);
  await pressButton(context.page, 'Preview import');
  await context.page.getByText('Which comes first').waitFor();
}

async function openPreview(context: SceneContext): Promise<void> {
  await openColumns(context);
  await pressButton(context.page, 'Preview import');
  await context.page.getByText('An earlier row').waitFor();
}

export const scenes = [
  buildRouteScene('import-file', '/import', 'What is in your file?'),
  {
    name: 'import-unreadable',
    role: 'supervisor',
    async steps({ page, device }) {
      await device.restart('/import');
      await chooseCsvFile(page, 'Code,Name\n1,"Desk\n2,Chair\n');
      await page.getByText('is never closed').waitFor();
    },
  },
  { name: 'import-columns', role: 'supervisor', steps: openColumns },
  { name: 'import-encoding', role: 'supervisor', steps: (context) => openColumns(context, 'latin1') },
  { name: 'import-question', role: 'supervisor', steps: openQuestion },
  { name: 'import-preview', role: 'supervisor', steps: openPreview },
  {
    name: 'import-progress',
    role: 'supervisor',
    organisation: 'empty',
    async steps(context) {
      await openPreview(context);
      await context.page.route('**/imports', () => undefined);
      await pressButton(context.page, 'Import 3 rows');
      await context.page.getByText('Keep the app open').waitFor();
    },
  },
  {
    name: 'import-result',
    role: 'supervisor',
    organisation: 'empty',
    async steps(context) {
      await openPreview(context);
      await pressButton(context.page, 'Import 3 rows');
      await context.page.getByText('3 rows imported').waitFor();
    },
  },
  buildRouteScene('export', '/export', 'Stock ledger'),
  {
    name: 'export-offline',
    role: 'supervisor',
    async steps({ page, device }) {
      await device.restart('/export');
      await pressButton(page, /Asset register/);
      await device.setOffline(true);
      await waitForText(page, 'Needs connection');
    },
  },
  buildRouteScene('export-run', '/export', 'Verification run', [/Verification results/]),
  {
    ...buildRouteScene('export-no-runs', '/export', 'no verification run', [/Verification results/]),
    organisation: 'empty',
  },
  buildRouteScene('labels', '/labels', 'Unused codes'),
  buildRouteScene('labels-sheet', '/labels', 'Create PDF', [/Assets in a location/]),
  {
    name: 'labels-unused',
    role: 'supervisor',
    async steps({ page, device }) {
      await device.restart('/labels');
      await pressButton(page, /Unused codes/);
      await page.getByLabel('Number of labels').fill('6');
      await page.getByLabel('Labels already used').fill('4');
    },
  },
] satisfies Scene[];
