import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';

import { RunScanScreen } from '@/components/screens/verification/RunScanScreen';
import { findRows } from '@/db/rows';
import { REPEAT_INTERVAL_MS } from '@/domain/scan/create-repeat-filter';
import { buildAssetInsert, buildCategoryInsert, buildLocationInsert } from '@/tests/support/build-changes';
import { buildRunInsert } from '@/tests/support/build-run-changes';
import { renderScreen } from '@/tests/support/render-screen';
import { scanCode } from '@/tests/support/screen-services';

type RunOptions = { otherAssetCount?: number; buildingCoordinates?: { lat: number; lng: number } };

/** Renders the scanner of a building's run that expects the laptop A-0001, and B-1 onwards, in Room 1. */
async function renderRunScanner({ otherAssetCount = 0, buildingCoordinates }: RunOptions = {}) {
  const category = buildCategoryInsert();
  const building = buildLocationInsert('Town hall', buildingCoordinates);
  const room1 = buildLocationInsert('Room 1', { parent_id: building.record_id });
  const room2 = buildLocationInsert('Room 2', { parent_id: building.record_id });
  const assetValues = { category_id: category.record_id, location_id: room1.record_id };
  const otherAssets = Array.from({ length: otherAssetCount }, (_, index) =>
    buildAssetInsert({ ...assetValues, code: `B-${index + 1}` }),
  );
  const run = buildRunInsert(building.record_id);
  const { account, getRoute } = await renderScreen(<RunScanScreen runId={run.record_id} />, {
    arrange: ({ queueChanges }) =>
      queueChanges({
        changes: [category, building, room1, room2, buildAssetInsert(assetValues), ...otherAssets, run],
      }),
  });
  await screen.findByTestId('barcode-camera');

  return {
    getRoute,
    runId: run.record_id,
    room1Id: room1.record_id,
    room2Id: room2.record_id,
    listRows: <Table extends 'assets' | 'verification_items' | 'movements'>(table: Table) =>
      account.database.read((reader) => findRows(reader, table, {})),
    registerAsset: (code: string) =>
      account.queueChanges({ changes: [buildAssetInsert({ ...assetValues, code })] }),
  };
}

async function pressButton(name: string | RegExp): Promise<void> {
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

  await screen.findByText('A-0001 was already scanned');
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

it('moves the asset back when a scan is undone after "Move here"', async () => {
  const { listRows, room1Id, room2Id } = await renderRunScanner();
  await scanCode(`tagstead:location:${room2Id}`);
  await scanCode('A-0001');
  await pressButton('Move here');
  await screen.findByText('Moved here');

  await pressButton('Undo scan');

  await screen.findByText('0 of 1 verified');
  expect(await listRows('assets')).toMatchObject([{ location_id: room1Id }]);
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

it('sets the room from the rooms that are left to check', async () => {
  await renderRunScanner();

  await pressButton(/^Room 1/);

  expect(await screen.findByRole('button', { name: 'Current room: Room 1' })).toBeOnTheScreen();
});

it('lists the other rooms once nothing is left in the current one', async () => {
  const { room2Id } = await renderRunScanner();

  await scanCode(`tagstead:location:${room2Id}`);

  await screen.findByText('Nothing left to find in this room');
  expect(await screen.findByText('1 room to check')).toBeOnTheScreen();
});

it('leads to the summary after the last asset', async () => {
  const { getRoute, runId, room1Id } = await renderRunScanner();
  await scanCode(`tagstead:location:${room1Id}`);
  await scanCode('A-0001');

  await pressButton('Complete run');

  await waitFor(() => expect(getRoute()).toBe(`/run/${runId}/summary`));
});

it('lists a room’s assets beyond the first ten on request', async () => {
  const { room1Id } = await renderRunScanner({ otherAssetCount: 10 });
  await scanCode(`tagstead:location:${room1Id}`);

  await pressButton('Show more');

  await waitFor(() => expect(screen.getAllByText('Not scanned')).toHaveLength(11));
});

it('warns a user who is far from the run’s location', async () => {
  await renderRunScanner({ buildingCoordinates: { lat: -26.3, lng: 28.0473 } });

  expect(await screen.findByText(/more than 500 m from Town hall/)).toBeOnTheScreen();
});
