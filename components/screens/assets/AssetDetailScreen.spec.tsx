import { act, screen } from '@testing-library/react-native';

import { AssetDetailScreen } from '@/components/screens/assets/AssetDetailScreen';
import { insertPhotoUploads } from '@/db/photos/photo-uploads';
import { attachPhotos } from '@/domain/photos/draft-photo';
import type { FormField } from '@/domain/rows';
import { LAPTOP, listQueuedChanges, pressControl, storeRegister } from '@/tests/support/asset-screens';
import { buildAssetRow } from '@/tests/support/build-asset-row';
import { buildAssetUpdate } from '@/tests/support/build-changes';
import { renderScreen, type RenderedScreen } from '@/tests/support/render-screen';

const ENCRYPTED: FormField = {
  key: 'encrypted',
  label: 'Encrypted',
  type: 'bool',
  required: false,
  options: [],
};

function renderDetail(assets = [LAPTOP]): Promise<RenderedScreen> {
  return renderScreen(<AssetDetailScreen assetId={LAPTOP.id} />, {
    role: 'supervisor',
    arrange: (account) => storeRegister(account, [ENCRYPTED], assets),
  });
}

it('shows what an edit changed, and from what', async () => {
  const { account } = await renderDetail();
  await act(() =>
    account.queueChanges({
      changes: [buildAssetUpdate(LAPTOP.id, { code: 'B-1', custom: { encrypted: false } })],
    }),
  );
  expect(await screen.findByText('Code: A-0001 → B-1 Encrypted: Not set → No')).toBeOnTheScreen();
});

it('says that history is still downloading', async () => {
  const { account } = await renderDetail();
  await act(() =>
    account.database.write((transaction) =>
      transaction.execute('UPDATE sync_state SET is_history_complete = 0'),
    ),
  );
  expect(await screen.findByText(/History is still downloading/)).toBeOnTheScreen();
});

it('verifies a missing asset from its banner', async () => {
  const { account } = await renderDetail([{ ...LAPTOP, status: 'missing' }]);
  await pressControl('I found it');
  await pressControl('Mark as verified');
  expect(await listQueuedChanges(account)).toMatchObject([{ payload: { kind: 'verify' } }]);
});

it.each([
  ['officer', 0],
  ['controller', 0],
  ['supervisor', 2],
] as const)('offers the field actions to the role %s, and %i ways to retire', async (role, expectedCount) => {
  await renderScreen(<AssetDetailScreen assetId={LAPTOP.id} />, { role, arrange: storeRegister });
  expect(await screen.findAllByRole('button', { name: /^(Edit|Move|Check out|Add photo)$/ })).toHaveLength(4);

  await pressControl('More actions');
  expect(screen.queryAllByRole('button', { name: /Delete|Dispose/ })).toHaveLength(expectedCount);
});

it('deletes and restores', async () => {
  const { account } = await renderDetail();
  await pressControl('More actions');
  await pressControl(/Delete/);
  await pressControl('Delete');
  await pressControl('Restore');
  expect(await listQueuedChanges(account)).toMatchObject([
    { type: 'assets.delete' },
    { type: 'assets.update', payload: { deleted_at: null } },
  ]);
});

it('does not restore an asset whose code was reused', async () => {
  await renderDetail([{ ...LAPTOP, deleted_at: LAPTOP.created_at }, buildAssetRow({ description: 'Desk' })]);
  await pressControl('Restore');
  expect(await screen.findByText('Code already in use by asset Desk')).toBeOnTheScreen();
});

it('disposes only with a reason, and is read-only afterwards', async () => {
  const { account } = await renderDetail();
  await pressControl('More actions');
  await pressControl(/Dispose of asset/);
  await pressControl('Dispose of A-0001');
  expect(await listQueuedChanges(account)).toEqual([]);

  await pressControl('Sold');
  await pressControl('Dispose of A-0001');
  await screen.findByText(/was disposed of/);
  expect(await listQueuedChanges(account)).toMatchObject([{ payload: { kind: 'dispose', note: 'Sold' } }]);
  expect(screen.queryByRole('button', { name: /^(Edit|Move|Check out|Add photo)$/ })).toBeNull();
});

it('makes another photo the cover', async () => {
  const { account } = await renderDetail();
  const photos = ['first', 'second'].map((id) => ({ id, taken_at: LAPTOP.created_at }));
  await act(() =>
    account.database.write((transaction) =>
      insertPhotoUploads(transaction, attachPhotos(photos, 'asset', LAPTOP.id)),
    ),
  );
  await pressControl('Photo 2 of 2');
  await pressControl('Use as cover');
  expect(await listQueuedChanges(account)).toMatchObject([{ payload: { cover_photo_id: 'second' } }]);
});
