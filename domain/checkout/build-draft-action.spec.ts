import { buildDraftAction } from '@/domain/checkout/build-draft-action';
import { listDraftEntries } from '@/domain/checkout/draft-entries';
import { addItem, createItem } from '@/domain/checkout/movement-draft';
import { buildAssetRow } from '@/tests/support/build-asset-row';
import { buildBatchAction, buildDraft } from '@/tests/support/build-draft';

const firstAsset = buildAssetRow();
const secondAsset = buildAssetRow();

it('builds one movement per asset, in scan order, on the custody that the user saw', () => {
  const { changes } = buildBatchAction('check_out', [firstAsset, secondAsset], { to_user_id: 'priya' });

  expect(changes.map(({ payload }) => payload)).toMatchObject([
    { asset_id: firstAsset.id, base_movement_id: firstAsset.custody_movement_id, to_user_id: 'priya' },
    { asset_id: secondAsset.id, base_movement_id: secondAsset.custody_movement_id, to_user_id: 'priya' },
  ]);
});

it('leaves out an ineligible asset', () => {
  const { changes } = buildBatchAction('move', [firstAsset, buildAssetRow({ status: 'disposed' })]);

  expect(changes).toMatchObject([{ payload: { asset_id: firstAsset.id } }]);
});

it('attaches the photos and the signature to the batch', () => {
  const taken_at = '2027-01-02T08:00:00.000Z';
  const { changes, photos } = buildBatchAction('check_out', [firstAsset], {
    photos: [{ id: 'photo', taken_at }],
    signature: { id: 'signature', taken_at },
  });

  const parent = { parent_type: 'movement_batch', parent_id: changes[0]?.payload.batch_id };
  expect(photos).toMatchObject([
    { id: 'photo', is_signature: false, ...parent },
    { id: 'signature', is_signature: true, ...parent },
  ]);
});

it('uses the current position only for an asset that was scanned without one', () => {
  const scanStamp = { lat: 1, lng: 2, accuracy_m: 5 };
  const currentStamp = { lat: 3, lng: 4, accuracy_m: 8 };
  const draft = addItem(buildDraft('move', [firstAsset]), createItem(secondAsset, 'movement', scanStamp));

  const { changes } = buildDraftAction(
    draft,
    listDraftEntries(draft, [firstAsset, secondAsset]),
    currentStamp,
  );

  expect(changes.map(({ payload }) => payload)).toMatchObject([currentStamp, scanStamp]);
});
