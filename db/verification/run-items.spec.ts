import { findRow } from '@/db/rows';
import { countItemGroups, type ItemGroup } from '@/db/verification/item-groups';
import { listRemainingItems, listRunItems } from '@/db/verification/run-items';
import { findRun } from '@/db/verification/runs';
import type { ChangeInput } from '@/domain/changes/change';
import type { Asset, Schemas } from '@/domain/rows';
import { buildScanChange, buildUndoChange } from '@/domain/verification/build-scan-change';
import type { Account } from '@/services/account/open-account';
import {
  buildAssetInsert,
  buildCategoryInsert,
  buildLocationInsert,
  buildMovementInsert,
} from '@/tests/support/build-changes';
import { buildRunInsert, buildRunStatusUpdate } from '@/tests/support/build-run-changes';
import { completeAssetIndex } from '@/tests/support/complete-asset-index';
import { openOfflineAccount } from '@/tests/support/offline-account';

const category = buildCategoryInsert();
const building = buildLocationInsert('Town hall');
const room2 = buildLocationInsert('Room 2', { parent_id: building.record_id });
const room10 = buildLocationInsert('Room 10', { parent_id: building.record_id });
const buildAsset = (code: string, room: ChangeInput, description = 'Chair'): ChangeInput =>
  buildAssetInsert({ code, description, category_id: category.record_id, location_id: room.record_id });
const shelf = buildAsset('A-1', room10, 'Étagère');
const desk = buildAsset('A-4', room2, 'Desk');
const chairs = [buildAsset('A-2', room10), buildAsset('A-3', room2)];
const run = buildRunInsert(building.record_id);
const runId = run.record_id;
let account: Account;

beforeEach(async () => {
  account = await openOfflineAccount();
  await queueChanges(category, building, room2, room10, shelf, desk, ...chairs, run);
});

afterEach(() => account.close());

function queueChanges(...changes: ChangeInput[]): Promise<void> {
  return account.queueChanges({ changes });
}

async function queueMovement(
  assetId: string,
  values: Omit<Schemas['MovementInsert'], 'asset_id'>,
): Promise<void> {
  const asset = await account.database.read((reader) => findRow(reader, 'assets', assetId));
  await queueChanges(buildMovementInsert(asset as Asset, values));
}

async function listLabels(
  group: ItemGroup,
  { searchText = '', limit = 50, offset = 0 } = {},
): Promise<string[]> {
  const items = await account.database.read((reader) =>
    listRunItems(reader, { runId, group, searchText }, { limit, offset }),
  );
  return items.map(({ room_path, asset }) => `${room_path}: ${asset.code}`);
}

it('lists by room in natural order, then by code', async () => {
  expect(await listLabels('missing')).toEqual(['Room 2: A-3', 'Room 2: A-4', 'Room 10: A-1', 'Room 10: A-2']);
});

it.each([
  [1, ['Room 2: A-4', 'Room 10: A-1']],
  [3, ['Room 10: A-2']],
  [4, []],
])('continues at offset %i', async (offset, expectedLabels) => {
  expect(await listLabels('missing', { limit: 2, offset })).toEqual(expectedLabels);
});

it('lists a misplaced asset in the room where it was found', async () => {
  await queueChanges(buildScanChange(runId, shelf.record_id, { found_location_id: room2.record_id }));

  expect(await listLabels('misplaced')).toEqual(['Room 2: A-1']);
});

it('searches without regard to accents', async () => {
  await account.database.write(completeAssetIndex);

  expect(await listLabels('missing', { searchText: 'etagere' })).toEqual(['Room 10: A-1']);
});

it('searches found and missing assets together', async () => {
  await account.database.write(completeAssetIndex);
  await queueChanges(buildScanChange(runId, chairs[0]!.record_id));

  expect(await listLabels('anyResult', { searchText: 'chair' })).toEqual(['Room 2: A-3', 'Room 10: A-2']);
});

it('no longer expects an asset in a room that it was moved out of', async () => {
  await queueMovement(desk.record_id, { kind: 'move', to_location_id: room10.record_id });

  expect(
    await account.database.read((reader) => listRemainingItems(reader, runId, room2.record_id, 10)),
  ).toMatchObject({ itemCount: 1, items: [{ asset: { code: 'A-3' } }] });
});

it('keeps the progress counts through scans and an undo', async () => {
  await queueChanges(
    buildScanChange(runId, shelf.record_id),
    buildScanChange(runId, desk.record_id),
    buildUndoChange(runId, desk.record_id),
  );

  expect(await account.database.read((reader) => findRun(reader, runId))).toMatchObject({
    expected_count: 4,
    found_count: 1,
    missing_count: 3,
  });
});

it('previews the results that submitting then records', async () => {
  await queueMovement(shelf.record_id, { kind: 'move', to_location_id: room2.record_id });
  await queueMovement(desk.record_id, { kind: 'verify' });
  const preview = await account.database.read((reader) => countItemGroups(reader, runId));

  await queueChanges(buildRunStatusUpdate(runId, 'submitted'));

  expect(preview).toMatchObject({ accounted: 2, unaccounted: 2 });
  expect(await account.database.read((reader) => findRun(reader, runId))).toMatchObject({
    accounted_count: 2,
    missing_count: 2,
  });
});
