import { upsertRows } from '@/db/rows';
import { lookUpCode, type CodeMatch } from '@/db/scan/look-up-code';
import type { Schemas } from '@/domain/rows';
import type { Account } from '@/services/account/open-account';
import {
  buildAssetInsert,
  buildAssetUpdate,
  buildCategoryInsert,
  buildLocationInsert,
} from '@/tests/support/build-changes';
import { openOfflineAccount } from '@/tests/support/offline-account';

const category = buildCategoryInsert();
const room = buildLocationInsert();
let account: Account;

beforeEach(async () => {
  account = await openOfflineAccount();
  await account.queueChanges({ changes: [category, room] });
});

afterEach(() => account.close());

async function registerAsset(code: string, values: Partial<Schemas['AssetInsert']> = {}): Promise<string> {
  const change = buildAssetInsert({
    code,
    category_id: category.record_id,
    location_id: room.record_id,
    ...values,
  });
  await account.queueChanges({ changes: [change] });
  return change.record_id;
}

function getMatchName(match: CodeMatch): string {
  return match.kind === 'location' ? match.row.name : match.row.code;
}

async function lookUpNames(code: string): Promise<{ matches: string[]; nearMatches: string[] }> {
  const { matches, nearMatches } = await account.database.read((reader) => lookUpCode(reader, code));
  return { matches: matches.map(getMatchName), nearMatches: nearMatches.map(getMatchName) };
}

const NO_RESULT = { matches: [], nearMatches: [] };

it.each([
  [' A-0001 ', 'a-0001'],
  [' A-0001 ', 'A-0001\r\n'],
  ['Шкаф-1', 'ШКАФ-1'],
  ['0096619663712', '096619663712'],
  ['096619663712', '0096619663712'],
  ['096619663712', '00096619663712'],
  ['096619663712', '(01)00096619663712(21)77'],
  ['096619663712', ']d20100096619663712\u001d2177'],
  ['A-0001', 'https://assets.example/t/A-0001'],
  ['A 1', 'https://assets.example/t/A%201/?source=label'],
])('matches stored code %j to scanned code %j', async (storedCode, scannedCode) => {
  await registerAsset(storedCode);

  expect(await lookUpNames(scannedCode)).toEqual({ matches: [storedCode.trim()], nearMatches: [] });
});

it.each([
  ['12345', '012345'],
  ['012345', '12345'],
  ['A-0001', 'A0001'],
  ['A-0001', 'a 1'],
  ['10-01', '1001'],
])('offers stored code %j as a near match of %j', async (storedCode, scannedCode) => {
  await registerAsset(storedCode);

  expect(await lookUpNames(scannedCode)).toEqual({ matches: [], nearMatches: [storedCode] });
});

it.each([
  ['28', 'https://assets.example/hardware/28'],
  ['A-0100', 'A-0010'],
  ['A-0001', 'https://assets.example/100%'],
  ['A-0001', "'%"],
])('does not relate stored code %j to %j', async (storedCode, scannedCode) => {
  await registerAsset(storedCode);

  expect(await lookUpNames(scannedCode)).toEqual(NO_RESULT);
});

it('prefers a code to a serial number', async () => {
  await registerAsset('A-1', { serial_number: 'X9' });
  await registerAsset('X9');

  expect((await lookUpNames('x9')).matches).toEqual(['X9']);
});

it('returns every asset that shares an alternate key', async () => {
  await registerAsset('A-1', { serial_number: 'X9' });
  await registerAsset('A-2', { alternate_codes: ['X9', 'X-9'] });

  expect((await lookUpNames('X9')).matches).toEqual(['A-1', 'A-2']);
});

it('follows an edit of the alternate codes', async () => {
  const assetId = await registerAsset('A-1', { alternate_codes: ['OLD'] });
  await account.queueChanges({ changes: [buildAssetUpdate(assetId, { alternate_codes: ['NEW'] })] });

  expect(await lookUpNames('OLD')).toEqual(NO_RESULT);
  expect((await lookUpNames('NEW')).matches).toEqual(['A-1']);
});

it('ignores a deleted asset', async () => {
  const assetId = await registerAsset('A-1');
  await account.queueChanges({ changes: [{ type: 'assets.delete', record_id: assetId, payload: {} }] });

  expect(await lookUpNames('A-1')).toEqual(NO_RESULT);
});

it('finds a stock item only when its kind is requested', async () => {
  const item = {
    id: 'item',
    code: 'S-1',
    code_key: 's-1',
    name: 'Seal',
    unit: 'each',
    reorder_level: 0,
    version: 1,
  };
  await account.database.write((transaction) => upsertRows(transaction, 'stock_items', [item]));

  expect((await lookUpNames('S-1')).matches).toEqual(['S-1']);
  expect((await account.database.read((reader) => lookUpCode(reader, 'S-1', ['asset']))).matches).toEqual([]);
});

it('finds the location of a room label', async () => {
  expect((await lookUpNames(`tagstead:location:${room.record_id}`)).matches).toEqual(['Room 1']);
});

it('scans no table', async () => {
  const planSteps = await account.database.read(async (reader) => {
    const steps: { detail: string }[] = [];
    const selectRows = async <Row>(sql: string, parameters?: readonly (string | number | null)[]) => {
      steps.push(...(await reader.selectRows<{ detail: string }>(`EXPLAIN QUERY PLAN ${sql}`, parameters)));
      return [] as Row[];
    };
    await lookUpCode({ ...reader, selectRows }, 'A-0001');
    return steps.map(({ detail }) => detail);
  });

  expect(planSteps.filter((step) => /^SCAN (?!json_each)/.test(step))).toEqual([]);
});
