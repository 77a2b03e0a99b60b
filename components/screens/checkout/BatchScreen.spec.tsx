import { randomUUID } from 'node:crypto';

import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';

import { BatchScreen } from '@/components/screens/checkout/BatchScreen';
import { findRows, upsertRows } from '@/db/rows';
import type { DraftKind } from '@/domain/checkout/movement-draft';
import type { Asset } from '@/domain/rows';
import { buildHeldRadio, buildRadio, LEA, STORE, storeCustodyRows } from '@/tests/support/arrange-custody';
import { buildBatchAction } from '@/tests/support/build-draft';
import { renderScreen, type RenderedScreen } from '@/tests/support/render-screen';
import { scanCode } from '@/tests/support/screen-services';

function renderBatch(kind: DraftKind, assets: readonly Asset[]): Promise<RenderedScreen> {
  return renderScreen(<BatchScreen kind={kind} />, {
    arrange: (account) => storeCustodyRows(account, assets),
  });
}

async function pressButton(name: string | RegExp): Promise<void> {
  await waitFor(() => expect(screen.getByRole('button', { name })).toBeEnabled());
  await act(async () => fireEvent.press(screen.getByRole('button', { name })));
}

async function expectMovements({ account, getRoute }: RenderedScreen, expected: object[]): Promise<void> {
  await waitFor(() => expect(getRoute()).toBe('/'));
  expect(await account.database.read((reader) => findRows(reader, 'movements', {}))).toMatchObject(expected);
}

it('transfers an asset that someone else holds once the user agrees', async () => {
  const rendered = await renderBatch('check_out', [buildHeldRadio('R-1', LEA)]);
  await scanCode('R-1');

  await pressButton('Transfer R-1');
  await pressButton('Continue with 1 asset');
  fireEvent.press(await screen.findByRole('radio', { name: 'Me' }));
  await pressButton('Transfer to Sam Dlamini');

  await expectMovements(rendered, [
    { is_transfer: true, from_user_id: LEA.id, to_user_id: rendered.account.userId },
  ]);
});

it('checks out to a recent location with one tap on the form', async () => {
  const earlierRadio = buildRadio('R-1');
  const { account } = await renderBatch('check_out', [earlierRadio, buildRadio('R-2')]);
  const details = { recipient_type: 'location', to_location_id: STORE.id } as const;
  await act(() => account.queueChanges(buildBatchAction('check_out', [earlierRadio], details)));
  await scanCode('R-2');
  await pressButton('Continue with 1 asset');

  fireEvent.press(await screen.findByRole('radio', { name: 'Store' }));

  expect(await screen.findByRole('button', { name: 'Check out to Store' })).toBeEnabled();
});

it('offers a near match for an unknown code', async () => {
  await renderBatch('check_out', [buildRadio('R-001')]);
  await scanCode('R1');

  await pressButton(/Radio R-001/);

  expect(await screen.findByText('Continue with 1 asset')).toBeOnTheScreen();
});

it('sends a condition only for the asset on which the user changed it', async () => {
  const rendered = await renderBatch('check_in', [buildHeldRadio('R-1', LEA), buildHeldRadio('R-2', LEA)]);
  await scanCode('R-1');
  await scanCode('R-2');

  await pressButton('Radio R-2, R-2, condition: Good');
  fireEvent.press(await screen.findByRole('radio', { name: 'Fair' }));
  await pressButton('Check in 2 assets');

  await expectMovements(rendered, [
    { asset_id: 'R-1', condition: null },
    { asset_id: 'R-2', condition: 'fair' },
  ]);
});

it('offers to move an asset that is not checked out instead of checking it in', async () => {
  const { getRoute } = await renderBatch('check_in', [buildRadio('R-1')]);
  await scanCode('R-1');

  await pressButton('Move R-1');

  expect(getRoute()).toBe('/move?assetId=R-1');
});

it('excludes an asset that a colleague takes after it was scanned', async () => {
  const { account } = await renderBatch('check_out', [buildRadio('R-1')]);
  await scanCode('R-1');
  await screen.findByText('Continue with 1 asset');

  await storeCustodyRows(account, [buildHeldRadio('R-1', LEA)]);

  expect(await screen.findByText(/Already with Léa Moreau/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Continue' })).toBeDisabled();
});

it('moves a batch to the room whose label was scanned', async () => {
  const rendered = await renderBatch('move', [buildRadio('R-1')]);
  const room = { ...STORE, id: randomUUID(), name: 'Room 1' };
  await rendered.account.database.write((transaction) => upsertRows(transaction, 'locations', [room]));

  await scanCode('R-1');
  await scanCode(`tagstead:location:${room.id}`);
  await pressButton('Continue with 1 asset');
  await pressButton('Move to Room 1');

  await expectMovements(rendered, [{ kind: 'move', to_location_id: room.id, accuracy_m: 6 }]);
});

it('adds an asset from the list', async () => {
  await renderBatch('check_out', [buildRadio('R-1')]);
  await pressButton('Add from list');

  fireEvent.press(await screen.findByRole('checkbox', { name: /Radio R-1/ }));
  await pressButton('Done');

  expect(await screen.findByText('Continue with 1 asset')).toBeOnTheScreen();
});

it('returns from the form to the scan list on the system’s back action', async () => {
  const { getRoute } = await renderBatch('check_out', [buildRadio('R-1')]);
  await scanCode('R-1');
  await pressButton('Continue with 1 asset');

  await act(async () => router.back());

  expect(await screen.findByText('1 scanned')).toBeOnTheScreen();
  expect(getRoute()).toBe('/screen');
});
