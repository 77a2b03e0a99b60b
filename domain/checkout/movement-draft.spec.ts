import {
  addItem,
  createItem,
  getDestination,
  includeItem,
  updateDetails,
} from '@/domain/checkout/movement-draft';
import { NO_POSITION } from '@/domain/position/position-stamp';
import { buildAssetRow } from '@/tests/support/build-asset-row';
import { buildDraft } from '@/tests/support/build-draft';

const asset = buildAssetRow();
const signature = { id: 'signature', taken_at: '2027-01-02T08:00:00.000Z' };
const signedDraft = buildDraft('check_out', [asset], { to_user_id: 'priya', signature });

it('ignores a repeated asset', () => {
  expect(addItem(signedDraft, createItem(asset, 'second', NO_POSITION))).toBe(signedDraft);
});

it('removes the signature when an asset is added after it', () => {
  expect(addItem(signedDraft, createItem(buildAssetRow(), 'second', NO_POSITION)).signature).toBeNull();
});

it('removes the signature when its signer is replaced', () => {
  expect(updateDetails(signedDraft, { to_user_id: 'lea' }).signature).toBeNull();
});

it('removes the signature when a location replaces its signer', () => {
  const draft = updateDetails(signedDraft, { recipient_type: 'location', to_location_id: 'library' });
  expect(draft.signature).toBeNull();
});

it('removes the signature when an excluded asset is included after it', () => {
  expect(includeItem(signedDraft, createItem(asset, 'second', NO_POSITION), asset).signature).toBeNull();
});

it('keeps a signature that was given before the recipient was chosen', () => {
  const draft = buildDraft('check_out', [asset], { signature });
  expect(updateDetails(draft, { to_user_id: 'priya' }).signature).toBe(signature);
});

it('sends only the recipient of the selected type', () => {
  const draft = updateDetails(signedDraft, { recipient_type: 'location', to_location_id: 'library' });
  expect(getDestination(draft)).toEqual({ to_user_id: null, to_location_id: 'library' });
});
