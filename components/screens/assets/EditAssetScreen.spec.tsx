import { act, screen } from '@testing-library/react-native';

import { EditAssetScreen } from '@/components/screens/assets/EditAssetScreen';
import { upsertRows } from '@/db/rows';
import type { Asset, FormField } from '@/domain/rows';
import {
  DEPOT_ID,
  enterText,
  LAPTOP,
  listQueuedChanges,
  pressControl,
  storeRegister,
} from '@/tests/support/asset-screens';
import { renderScreen, type RenderedScreen } from '@/tests/support/render-screen';

const OWNER: FormField = { key: 'owner', label: 'Owner', type: 'text', required: true, options: [] };

function renderEdit(asset: Asset = LAPTOP): Promise<RenderedScreen> {
  return renderScreen(<EditAssetScreen assetId={asset.id} />, {
    arrange: (account) => storeRegister(account, [OWNER], [asset]),
  });
}

it('saves a new condition although a required field is empty', async () => {
  const { account } = await renderEdit();
  await pressControl('Poor', 'radio');
  await pressControl('Save');
  expect((await listQueuedChanges(account)).map(({ payload }) => payload)).toEqual([{ condition: 'poor' }]);
});

it('queues a stamped move for another location', async () => {
  const { account } = await renderEdit();
  await pressControl('Location: Room 1');
  await pressControl(/Depot/, 'radio');
  await pressControl('Save and move');
  expect(await listQueuedChanges(account)).toMatchObject([
    { type: 'movements.insert', payload: { kind: 'move', to_location_id: DEPOT_ID, accuracy_m: 6 } },
  ]);
});

it('bases the edit on the row that the user saw, not on one pulled meanwhile', async () => {
  const { account } = await renderEdit();
  await enterText('Description', 'Mine');
  await act(() =>
    account.database.write((transaction) =>
      upsertRows(transaction, 'assets', [{ ...LAPTOP, description: 'Theirs', version: 2 }]),
    ),
  );
  await pressControl('Save');
  expect(await listQueuedChanges(account)).toMatchObject([
    { base_version: 1, payload: { description: 'Mine' } },
  ]);
});

it('has no form for a disposed asset', async () => {
  await renderEdit({ ...LAPTOP, status: 'disposed' });
  expect(await screen.findByText(/can no longer be changed/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Save' })).toBeNull();
});
