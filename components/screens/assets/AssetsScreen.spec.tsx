import { act, screen } from '@testing-library/react-native';

import { AssetsScreen } from '@/components/screens/assets/AssetsScreen';
import { resetAssetIndex } from '@/db/assets/asset-index';
import type { Role } from '@/domain/rows';
import { enterText, LAPTOP, pressControl, storeRegister } from '@/tests/support/asset-screens';
import { buildAssetRow } from '@/tests/support/build-asset-row';
import { completeAssetIndex } from '@/tests/support/complete-asset-index';
import { renderScreen, type RenderedScreen } from '@/tests/support/render-screen';

const DELETED_DESK = buildAssetRow({ code: 'D-1', description: 'Desk', deleted_at: LAPTOP.created_at });

function renderList(role: Role, assets = [LAPTOP, DELETED_DESK]): Promise<RenderedScreen> {
  return renderScreen(<AssetsScreen />, { role, arrange: (account) => storeRegister(account, [], assets) });
}

it.each<[Role, number]>([
  ['supervisor', 1],
  ['officer', 0],
])('offers a %s %i import links in an empty register', async (role, expectedCount) => {
  await renderList(role, []);
  await screen.findByText(/No assets yet/);
  expect(screen.queryAllByText('Import a spreadsheet')).toHaveLength(expectedCount);
});

it('lists deleted assets for a supervisor who filters by them', async () => {
  await renderList('supervisor');
  await pressControl('Status');
  await pressControl(/Deleted/, 'checkbox');
  await pressControl('Done');
  expect(await screen.findByText('Desk')).toBeOnTheScreen();
  expect(screen.queryByText('Dell Latitude')).toBeNull();
});

it('has no Deleted filter for an officer', async () => {
  await renderList('officer');
  await pressControl('Status');
  expect(await screen.findByText('Disposed')).toBeOnTheScreen();
  expect(screen.queryByText('Deleted')).toBeNull();
});

it('says that search is preparing, then shows the results by itself', async () => {
  const { account } = await renderList('officer');
  await act(() => account.database.write(resetAssetIndex));
  await enterText('Search', 'latitude');
  expect(await screen.findByText('Search is getting ready')).toBeOnTheScreen();

  await act(() => account.database.write(completeAssetIndex));
  expect(await screen.findByText('Dell Latitude')).toBeOnTheScreen();
});
