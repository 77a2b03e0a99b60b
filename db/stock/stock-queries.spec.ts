import { upsertRows } from '@/db/rows';
import { listLedgerEntries, listTaskParts } from '@/db/stock/ledger-entries';
import { listStockItems, NO_ITEM_FILTER, type StockItemFilter } from '@/db/stock/stock-items';
import { findNextUncountedLine, findTakeLine, findTakeSummary } from '@/db/stock/stock-takes';
import type { StockItem, StockTransaction, TableName } from '@/domain/rows';
import { buildCountInsert } from '@/domain/stock/stock-count';
import type { Account } from '@/services/account/open-account';
import { openOfflineAccount } from '@/tests/support/offline-account';

const TAKE_ID = '5f0c1f0e-7c0b-4a57-9d53-0d0e6f1a2b3c';
const FIRST_PAGE = { limit: 50, offset: 0, lastItem: null };

let account: Account;

function buildItem(id: string, code: string, name: string, reorder_level = 0): StockItem {
  return { id, code, code_key: code.toLowerCase(), name, unit: 'each', reorder_level, version: 1 };
}

function storeRows(table: TableName, rows: readonly object[]): Promise<void> {
  return account.database.write((transaction) => upsertRows(transaction, table, rows));
}

beforeEach(async () => {
  account = await openOfflineAccount('controller');
  await storeRows('locations', [{ id: 'depot', name: 'Depot store', kind: 'store', version: 1 }]);
  await storeRows('stock_items', [
    buildItem('oil', 'S-1210', 'Huile hydraulique épaisse', 0.3),
    buildItem('seal', 'S-1044', 'Shaft seal', 8),
    buildItem('tape', 'T-7', '絶縁テープ'),
  ]);
  await storeRows('stock_balances', [
    { id: '1', item_id: 'oil', location_id: 'depot', quantity: 0.1 },
    { id: '2', item_id: 'oil', location_id: 'annex', quantity: 0.2 },
    { id: '3', item_id: 'seal', location_id: 'depot', quantity: 20 },
  ]);
});

afterEach(() => account.close());

describe('listStockItems', () => {
  const listItems = (filter: Partial<StockItemFilter>) =>
    account.database.read((reader) => listStockItems(reader, { ...NO_ITEM_FILTER, ...filter }, FIRST_PAGE));
  const listIds = async (filter: Partial<StockItemFilter>) => (await listItems(filter)).map(({ id }) => id);

  it('sums the stores exactly', async () => {
    expect((await listItems({})).map(({ quantity }) => quantity)).toEqual([0.3, 20, 0]);
  });

  it.each([
    ['EPAIS hui', ['oil']],
    ['1044', ['seal']],
    ['テープ', ['tape']],
    ['"*', []],
  ])('searches for %j', async (searchText, ids) => {
    expect(await listIds({ searchText })).toEqual(ids);
  });

  it('finds a renamed item by its new name only', async () => {
    await storeRows('stock_items', [buildItem('seal', 'S-1044', 'Gasket')]);

    expect([await listIds({ searchText: 'gasket' }), await listIds({ searchText: 'shaft' })]).toEqual([
      ['seal'],
      [],
    ]);
  });

  it('lists the items of a store with their quantity there', async () => {
    expect(await listItems({ storeId: 'annex' })).toMatchObject([{ id: 'oil', quantity: 0.2 }]);
  });

  it('lists as low an item at its reorder level, and none without a level', async () => {
    expect(await listIds({ isLowOnly: true })).toEqual(['oil']);
  });
});

describe('the ledger', () => {
  function buildEntry(id: string, values: Partial<StockTransaction> = {}): Partial<StockTransaction> {
    const at = '2027-01-04T08:00:00.000Z';
    return {
      id,
      item_id: 'seal',
      location_id: 'depot',
      qty_change: -1,
      kind: 'disburse',
      recipient: '',
      reason: '',
      at,
      ...values,
    };
  }

  it('continues a page among entries with the same time', async () => {
    await storeRows('stock_transactions', [buildEntry('a'), buildEntry('b'), buildEntry('c')]);

    const secondPage = await account.database.read(async (reader) => {
      const [, lastItem = null] = await listLedgerEntries(reader, 'seal', { limit: 2, lastItem: null });
      return listLedgerEntries(reader, 'seal', { limit: 2, lastItem });
    });

    expect(secondPage).toMatchObject([{ id: 'a' }]);
  });

  it('lists a reversed part once, marked as reversed', async () => {
    await storeRows('stock_transactions', [
      buildEntry('a', { task_id: 'job' }),
      buildEntry('b', { task_id: 'job', kind: 'reversal', qty_change: 1, reversed_transaction_id: 'a' }),
    ]);

    expect(await account.database.read((reader) => listTaskParts(reader, 'job'))).toMatchObject([
      { id: 'a', is_reversed: true },
    ]);
  });
});

describe('a take', () => {
  const queueCount = (item_id: string, system_qty: number, counted_qty: number) =>
    account.queueChanges({
      changes: [buildCountInsert({ take_id: TAKE_ID, item_id, system_qty, counted_qty })],
    });
  const getSummary = () => account.database.read((reader) => findTakeSummary(reader, TAKE_ID));

  beforeEach(() =>
    account.queueChanges({
      changes: [{ type: 'stock_takes.insert', record_id: TAKE_ID, payload: { location_id: 'depot' } }],
    }),
  );

  it('counts an unexpected item without reducing what is uncounted', async () => {
    await queueCount('tape', 0, 4);

    expect(await getSummary()).toMatchObject({ counted_count: 1, variance_count: 1, uncounted_count: 2 });
  });

  it('keeps the latest count of an item', async () => {
    await queueCount('seal', 20, 17);
    await queueCount('seal', 20, 20);

    expect(await account.database.read((reader) => findTakeLine(reader, TAKE_ID, 'seal'))).toMatchObject({
      counted_qty: 20,
    });
  });

  it('continues with the first uncounted item after the last one', async () => {
    await queueCount('seal', 20, 17);

    const line = await account.database.read((reader) =>
      findNextUncountedLine(reader, TAKE_ID, 'Shaft seal'),
    );

    expect(line?.item_id).toBe('oil');
  });

  it('refuses a count once it is submitted', async () => {
    await account.queueChanges({
      changes: [{ type: 'stock_takes.update', record_id: TAKE_ID, payload: { status: 'submitted' } }],
    });

    await expect(queueCount('seal', 20, 17)).rejects.toMatchObject({ errorCode: 'take_not_open' });
  });
});
