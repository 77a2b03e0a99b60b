import { findItemProblem, listDraftEntries, listTargetLocationIds } from '@/domain/checkout/draft-entries';
import { acceptCustody, createItem, type DraftKind } from '@/domain/checkout/movement-draft';
import { NO_POSITION } from '@/domain/position/position-stamp';
import type { Asset } from '@/domain/rows';
import { buildAssetRow } from '@/tests/support/build-asset-row';
import { buildDraft } from '@/tests/support/build-draft';

const HELD: Partial<Asset> = {
  status: 'checked_out',
  holder_user_id: 'lea',
  checked_out_at: '2027-01-02T08:00:00.000Z',
};

it.each<[DraftKind, Partial<Asset>, string | null]>([
  ['check_out', {}, null],
  ['check_out', { status: 'missing' }, null],
  ['check_out', HELD, 'already_checked_out'],
  ['check_out', { status: 'disposed' }, 'asset_disposed'],
  ['check_in', HELD, null],
  ['check_in', { status: 'missing' }, null],
  ['check_in', {}, 'not_checked_out'],
  ['move', HELD, null],
  ['move', { deleted_at: '2027-01-02T08:00:00.000Z' }, 'asset_deleted'],
])('a %s of an asset with %j has the problem %s', (kind, values, expected) => {
  const asset = buildAssetRow(values);
  expect(findItemProblem(kind, createItem(asset, 'movement', NO_POSITION), asset)).toBe(expected);
});

it('flags an asset whose custody changed after it was scanned', () => {
  const asset = buildAssetRow();
  const item = createItem(asset, 'movement', NO_POSITION);
  expect(findItemProblem('move', item, { ...asset, custody_movement_id: 'later' })).toBe('custody_conflict');
});

describe('an accepted transfer', () => {
  const asset = buildAssetRow(HELD);
  const item = acceptCustody('check_out', createItem(asset, 'movement', NO_POSITION), asset);

  it('is eligible', () => {
    expect(findItemProblem('check_out', item, asset)).toBeNull();
  });

  it('needs a new decision when the asset changes hands again', () => {
    const transferredAsset = { ...asset, holder_user_id: 'tunde', custody_movement_id: 'later' };
    expect(findItemProblem('check_out', item, transferredAsset)).toBe('already_checked_out');
  });
});

it('returns each asset of a check-in to its own location by default', () => {
  const assets = ['store', 'yard', 'store'].map((id) => buildAssetRow({ ...HELD, return_location_id: id }));
  const draft = buildDraft('check_in', assets);
  expect(listTargetLocationIds(draft, listDraftEntries(draft, assets))).toEqual(['store', 'yard']);
});
