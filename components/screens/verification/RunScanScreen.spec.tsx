import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';

import { RunScanScreen } from '@/components/screens/verification/RunScanScreen';
import { findRows } from '@/db/rows';
import { REPEAT_INTERVAL_MS } from '@/domain/scan/create-repeat-filter';
import { buildAssetInsert, buildCategoryInsert, buildLocationInsert } from '@/tests/support/build-changes';
import { buildRunInsert } from '@/tests/support/build-run-changes';
import { renderScreen } from '@/tests/support/render-screen';
import { scanCode } from '@/tests/support/screen-services';

/** Renders the scanner of a building's run that expects the laptop A-0001 in Room 1. */
async function renderRunScanner() {
  const category = buildCategoryInsert();
  const building = buildLocationInsert('Town hall');
  const room1 = buildLocationInsert('Room 1', { parent_id: building.record_id });
  const room2 = buildLocationInsert('Room 2', { parent_id: building.record_id });
  const assetValues = { category_id: category.record_id, location_id: room1.record_id };
  const run = buildRunInsert(building.record_id);
  const { account, getRoute } = await renderScreen(<RunScanScreen runId={run.record_id} />, {
    arrange: ({ queueChanges }) =>
      queueChanges({ changes: [category, building, room1, room2, buildAssetInsert(assetValues), run] }),
  });
  await screen.findByTestId('barcode-camera');

  return {
    getRoute,
    room1Id: room1.record_id,
    room2Id: room2.record_id,
    listRows: <Table extends 'assets' | 'verification_items' | 'movements'>(table: Table) =>
      account.database.read((reader) => findRows(reader, table, {})),
    registerAsset: (code: string) =>
      account.queueChanges({ changes: [buildAssetInsert({ ...assetValues, code })] }),
  };
}

async function pressButton(name: string): Promise<void> {
  fireEvent.press(await screen.findByRole('button', { name }));
}

it('saves a scan with its position and preselects the current condition', async () => {
  const { listRows } = await renderRunScanner();

  await scanCode('A-0001');

  expect(await screen.findByRole('radio', { name: 'Good' })).toBeChecked();
  expect(await screen.findByText('1 of 1 verified')).toBeOnTheScreen();
  expect(await listRows('verification_items')).toMatchObject([
    { result: 'found', is_scanned: true, accuracy_m: 6 },
  ]);
});

it('saves nothing for a repeated scan', async () => {
  const { listRows } = await renderRunScanner();
  await scanCode('A-0001');
  await act(() => jest.advanceTimersByTimeAsync(REPEAT_INTERVAL_MS));

  await scanCode('A-0001');

  await screen.findByText('A-0001 is already scanned');
  expect((await listRows('movements')).filter(({ kind }) => kind === 'verify')).toHaveLength(1);
});

it('saves a changed condition with one tap', async () => {
  const { listRows } = await renderRunScanner();
  await scanCode('A-0001');

  fireEvent.press(await screen.findByRole('radio', { name: 'Broken' }));

  await screen.findByText(/Good → Broken/);
  expect(await listRows('assets')).toMatchObject([{ condition: 'broken' }]);
});

it('flags an asset in the wrong room and moves it on request', async () => {
  const { listRows, room2Id } = await renderRunScanner();
  await scanCode(`tagstead:location:${room2Id}`);
  await scanCode('A-0001');
  await screen.findByText('Wrong room');

  await pressButton('Move here');

  await screen.findByText('Moved here');
  expect(await listRows('assets')).toMatchObject([{ location_id: room2Id }]);
});

it('corrects the room of a user who walked on without changing it', async () => {
  const { listRows, room1Id, room2Id } = await renderRunScanner();
  await scanCode(`tagstead:location:${room2Id}`);
  await scanCode('A-0001');

  await pressButton('I’m in Room 1');

  await screen.findByRole('button', { name: 'Current room: Room 1' });
  expect(await listRows('verification_items')).toMatchObject([{ found_location_id: room1Id }]);
});

it('undoes the last scan', async () => {
  await renderRunScanner();
  await scanCode('A-0001');
  await screen.findByText('1 of 1 verified');

  await pressButton('Undo scan');

  expect(await screen.findByText('0 of 1 verified')).toBeOnTheScreen();
});

it('records an asset with an unreadable label as not scanned', async () => {
  const { listRows, room1Id } = await renderRunScanner();
  await scanCode(`tagstead:location:${room1Id}`);

  fireEvent.press(await screen.findByText('Dell Latitude'));
  await pressButton('Mark as found');

  await screen.findByText('Found by');
  expect(await listRows('verification_items')).toMatchObject([{ result: 'found', is_scanned: false }]);
});

it('records an unknown code in the run once it is registered', async () => {
  const { getRoute, registerAsset, listRows } = await renderRunScanner();
  await scanCode('Z-999');
  await pressButton('Register new asset with this code');
  await waitFor(() => expect(getRoute()).toBe('/asset/new?code=Z-999&returnOnSave=1'));

  await act(async () => {
    await registerAsset('Z-999');
    router.back();
  });

  await screen.findByText('Unexpected');
  expect(await listRows('verification_items')).toHaveLength(2);
});
