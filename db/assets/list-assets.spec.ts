import { runAssetIndexStep, resetAssetIndex } from '@/db/assets/asset-index';
import { listAssets, MAX_COUNTED_MATCHES, summariseAssetList } from '@/db/assets/list-assets';
import { findRow, upsertRows } from '@/db/rows';
import { resetServerState, storePage, type SyncPage } from '@/db/sync/store-page';
import { ASSET_SORTS, NO_FILTERS, type AssetFilters, type AssetQuery } from '@/domain/assets/asset-query';
import type { ChangeInput } from '@/domain/changes/change';
import type { Asset } from '@/domain/rows';
import type { Account } from '@/services/account/open-account';
import { buildAssetRow } from '@/tests/support/build-asset-row';
import {
  buildAssetInsert,
  buildAssetUpdate,
  buildCategoryInsert,
  buildLocationInsert,
  buildPersonInsert,
} from '@/tests/support/build-changes';
import { completeAssetIndex } from '@/tests/support/complete-asset-index';
import { openOfflineAccount } from '@/tests/support/offline-account';

const category = buildCategoryInsert('Equipment');
const site = buildLocationInsert('Civic centre', { kind: 'site' });
const room = buildLocationInsert('Room 12', { parent_id: site.record_id });
const depot = buildLocationInsert('Depot');
const references = { category_id: category.record_id, location_id: room.record_id };
let account: Account;

beforeEach(async () => {
  account = await openOfflineAccount();
  await queueChanges(category, site, room, depot);
});
afterEach(() => account.close());

function queueChanges(...changes: ChangeInput[]): Promise<void> {
  return account.queueChanges({ changes });
}

function pullTables(tables: SyncPage['tables']): Promise<void> {
  const page = { tables, removed_ids: {}, cursor: '1', has_more: false, progress_ratio: 1, server_time: '' };
  return account.database.write((transaction) =>
    storePage(transaction, account.api.getSession().profile, 'state', page),
  );
}

async function pullAssets(...values: Partial<Asset>[]): Promise<Asset[]> {
  const assets = values.map((value, index) => buildAssetRow({ code: `X-${index}`, ...references, ...value }));
  await pullTables({ assets });
  return assets;
}

function summarise(query: Partial<AssetQuery>): ReturnType<typeof summariseAssetList> {
  return account.database.read((reader) =>
    summariseAssetList(reader, { searchText: '', filters: NO_FILTERS, sort: 'code', ...query }),
  );
}

async function listCodes(query: Partial<AssetQuery>, page = { limit: 50, offset: 0 }): Promise<string[]> {
  const { plan } = await summarise(query);
  return (await account.database.read((reader) => listAssets(reader, plan, page))).map(({ code }) => code);
}

const searchCodes = (searchText: string): Promise<string[]> => listCodes({ searchText });

describe('search', () => {
  beforeEach(() =>
    pullAssets(
      { code: 'SHELF', description: 'Étagère' },
      { code: 'DRILL', description: 'Шуруповерт' },
      { code: 'DELL', description: 'Dell Latitude', serial_number: 'PF4K29XA', alternate_codes: ['OLD-77'] },
      { code: 'A-000123', description: 'Desk', location_id: depot.record_id },
      { code: 'CJK', description: '会議室の椅子', location_id: depot.record_id },
    ),
  );

  it.each([
    ['etagere', ['SHELF']],
    ['шуруповерт', ['DRILL']],
    ['lattitude', ['DELL']],
    ['0123', ['A-000123']],
    ['a000123', ['A-000123']],
    [' a-000 ', ['A-000123']],
    ['pf4k', ['DELL']],
    ['old-77', ['DELL']],
    ['lat dell', ['DELL']],
    ['room 12', ['DELL', 'DRILL', 'SHELF']],
    ['椅子', ['CJK']],
    ['"', []],
    ['%', []],
    ['desk" OR "dell', []],
  ])('%j finds %j', async (searchText, expectedCodes) => {
    expect(await searchCodes(searchText)).toEqual(expectedCodes);
  });

  it('reports the corrected text', async () => {
    expect(await summarise({ searchText: 'dell lattitude' })).toMatchObject({
      isCorrected: true,
      plan: { searchText: 'dell latitude' },
    });
  });

  it('lists codes that start with the text before other matches', async () => {
    expect(await searchCodes('de')).toEqual(['DELL', 'A-000123', 'CJK']);
  });

  it('applies filters to the matches', async () => {
    const filters = { ...NO_FILTERS, locationId: depot.record_id };
    expect(await listCodes({ searchText: 'de', filters })).toEqual(['A-000123', 'CJK']);
  });

  it('pages a broad search without repeating or skipping an asset', async () => {
    const assetCount = MAX_COUNTED_MATCHES + 100;
    await pullAssets(
      ...Array.from({ length: assetCount }, (_, index) => ({
        code: `${index % 2 === 0 ? 'CHAIR' : 'N'}-${index}`,
        description: 'Chair',
      })),
    );
    const codes = new Set<string>();
    for (let offset = 0; offset < assetCount; offset += 400) {
      (await listCodes({ searchText: 'chair' }, { limit: 400, offset })).forEach((code) => codes.add(code));
    }
    expect((await summarise({ searchText: 'chair' })).plan.isBroad).toBe(true);
    expect(codes.size).toBe(assetCount);
  });

  it('sorts a broad search', async () => {
    await pullAssets(...Array(MAX_COUNTED_MATCHES + 1).fill({ description: 'Office chair' }));
    await pullAssets({ code: 'LAST', description: 'Folding chair' });
    expect((await listCodes({ searchText: 'chair', sort: 'description' }))[0]).toBe('LAST');
  });

  it('finds the matches of a broad search that sort after all its candidates', async () => {
    await pullAssets(
      ...Array(100).fill({ description: 'Bench' }),
      ...Array(MAX_COUNTED_MATCHES + 1).fill({ description: 'Chair' }),
    );
    const codes = await listCodes({ searchText: 'chair', sort: 'description' }, { limit: 2, offset: 0 });
    expect(codes).toEqual(['X-100', 'X-1000']);
  });

  it.each(ASSET_SORTS)('lists a broad search by %s in the order of the whole list', async (sort) => {
    const filters: AssetFilters = { ...NO_FILTERS, conditions: ['fair', 'poor'] };
    await pullAssets(
      ...Array.from({ length: MAX_COUNTED_MATCHES + 1 }, (_, index) => ({
        description: 'Chair',
        condition: filters.conditions[index % 2],
      })),
    );
    const page = { limit: 5, offset: 5 };
    expect(await listCodes({ searchText: 'chair', filters, sort }, page)).toEqual(
      await listCodes({ filters, sort }, page),
    );
  });
});

describe.each([
  ['with the index', true],
  ['before the index is built', false],
])('filters and sort orders %s', (_, isIndexReady) => {
  beforeEach(async () => {
    if (!isIndexReady) await account.database.write(resetAssetIndex);
    await pullAssets(
      { code: 'A', description: 'Zip saw', condition: 'poor', last_verified_at: '2026-12-01T00:00:00.000Z' },
      { code: 'B', description: 'Étagère', status: 'missing', updated_at: '2027-02-01T00:00:00.000Z' },
      {
        code: 'C',
        description: 'drill',
        category_id: 'not-arrived',
        location_id: depot.record_id,
        last_verified_at: '2025-01-01T00:00:00.000Z',
        updated_at: '2027-03-01T00:00:00.000Z',
      },
      { code: 'D', deleted_at: '2027-01-01T00:00:00.000Z' },
    );
  });

  it.each<[Partial<AssetFilters>, string[]]>([
    [{}, ['A', 'B', 'C']],
    [{ categoryIds: [category.record_id] }, ['A', 'B']],
    [{ conditions: ['poor', 'broken'] }, ['A']],
    [{ statuses: ['missing'] }, ['B']],
    [{ statuses: ['deleted'] }, ['D']],
    [{ locationId: site.record_id }, ['A', 'B']],
    [{ notVerifiedSince: '2026-01-10T00:00:00.000Z' }, ['B', 'C']],
  ])('%j lists and counts %j', async (values, expectedCodes) => {
    const filters = { ...NO_FILTERS, ...values };
    expect(await listCodes({ filters })).toEqual(expectedCodes);
    expect((await summarise({ filters })).assetCount).toBe(expectedCodes.length);
  });

  it.each<[AssetQuery['sort'], string[]]>([
    ['description', ['C', 'B', 'A']],
    ['updated', ['C', 'B', 'A']],
    ['verified', ['B', 'C', 'A']],
  ])('sorts by %s', async (sort, expectedCodes) => {
    expect(await listCodes({ sort })).toEqual(expectedCodes);
  });

  it('sorts assets that were never verified by code', async () => {
    await pullAssets({ code: 'Z' }, { code: 'AA' });
    expect(await listCodes({ sort: 'verified' })).toEqual(['AA', 'B', 'Z', 'C', 'A']);
  });
});

describe('the index', () => {
  it('follows a local edit', async () => {
    const insert = buildAssetInsert({ ...references, description: 'Projector' });
    await queueChanges(insert, buildAssetUpdate(insert.record_id, { description: 'Whiteboard' }));
    expect(await searchCodes('projector')).toEqual([]);
    expect(await searchCodes('whiteboard')).toEqual(['A-0001']);
  });

  it('counts an edited asset under its new value only', async () => {
    const [asset] = (await pullAssets({ condition: 'good' })) as [Asset];
    await queueChanges(buildAssetUpdate(asset.id, { condition: 'poor' }));
    expect((await summarise({ filters: { ...NO_FILTERS, conditions: ['good'] } })).assetCount).toBe(0);
    expect((await summarise({ filters: { ...NO_FILTERS, conditions: ['poor'] } })).assetCount).toBe(1);
  });

  it('keeps a pending edit that is replayed after a pull', async () => {
    const [asset] = (await pullAssets({ description: 'Projector' })) as [Asset];
    await queueChanges(buildAssetUpdate(asset.id, { description: 'Whiteboard' }));
    await pullTables({ assets: [{ ...asset, code: 'Y-1', code_key: 'y-1' }] });
    expect(await searchCodes('whiteboard')).toEqual(['Y-1']);
  });

  it('follows the rename of a location', async () => {
    await pullAssets({ location_id: depot.record_id });
    await queueChanges({ type: 'locations.update', record_id: depot.record_id, payload: { name: 'Yard' } });
    expect(await searchCodes('depot')).toEqual([]);
    expect(await searchCodes('yard')).toEqual(['X-0']);
  });

  it('takes the name of a holder who arrives after the asset', async () => {
    const person = buildPersonInsert('Priya Nair');
    await pullAssets({ holder_user_id: person.record_id });
    await queueChanges(person);
    expect(await searchCodes('nair')).toEqual(['X-0']);
  });

  it('reports its tables as written, so that screens reload', async () => {
    const [asset] = (await pullAssets({})) as [Asset];
    const listener = jest.fn();
    account.database.subscribe(listener);
    await queueChanges(buildAssetUpdate(asset.id, { condition: 'poor' }));
    expect(listener.mock.calls[0][0]).toContain('asset_list');
    expect(listener.mock.calls[0][0]).toContain('asset_counts');
  });

  it('finds only code prefixes until it is complete', async () => {
    await account.database.write(resetAssetIndex);
    await pullAssets({ description: 'Projector' });
    expect(await searchCodes('x-')).toEqual(['X-0']);
    expect(await summarise({ searchText: 'projector' })).toMatchObject({
      assetCount: 0,
      plan: { isIndexReady: false },
    });
  });

  it('includes edits made half-way through the build, before and after its position', async () => {
    await account.database.write(resetAssetIndex);
    const assets = await pullAssets({}, {});
    await account.database.write((transaction) => runAssetIndexStep(transaction, 1));
    await queueChanges(...assets.map(({ id }) => buildAssetUpdate(id, { description: 'Whiteboard' })));
    await account.database.write(completeAssetIndex);
    expect(await searchCodes('whiteboard')).toEqual(['X-0', 'X-1']);
  });

  it('is built again after the server state is reset', async () => {
    const [asset] = (await pullAssets({ description: 'Projector' })) as [Asset];
    await account.database.write(async (transaction) => {
      const storedAsset = await findRow(transaction, 'assets', asset.id);
      await resetServerState(transaction, account.api.getSession().profile);
      await upsertRows(transaction, 'assets', [{ ...storedAsset, description: 'Whiteboard' }]);
      await completeAssetIndex(transaction);
    });
    expect(await searchCodes('projector')).toEqual([]);
    expect(await searchCodes('whiteboard')).toEqual(['X-0']);
  });
});
