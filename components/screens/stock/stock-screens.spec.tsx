import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { LedgerFormScreen } from '@/components/screens/stock/LedgerFormScreen';
import { StockItemFormScreen } from '@/components/screens/stock/StockItemFormScreen';
import { StockItemScreen } from '@/components/screens/stock/StockItemScreen';
import { StockTakeScreen } from '@/components/screens/stock/StockTakeScreen';
import { findRow, findRows, upsertRows } from '@/db/rows';
import { listPendingChanges } from '@/db/sync/pending-changes';
import type { Account } from '@/services/account/open-account';
import { renderScreen } from '@/tests/support/render-screen';
import { scanCode } from '@/tests/support/screen-services';

const TAKE_ID = '5f0c1f0e-7c0b-4a57-9d53-0d0e6f1a2b3c';

function storeOpenTake({ database, userId }: Account): Promise<void> {
  const item = { unit: 'each', reorder_level: 0, version: 1 };
  return database.write(async (transaction) => {
    await upsertRows(transaction, 'locations', [
      { id: 'depot', name: 'Depot store', kind: 'store', version: 1 },
    ]);
    await upsertRows(transaction, 'stock_items', [
      { ...item, id: 'gasket', code: 'S-1', code_key: 's-1', name: 'Gasket' },
      { ...item, id: 'seal', code: 'S-2', code_key: 's-2', name: 'Shaft seal' },
      { ...item, id: 'toner', code: 'S-3', code_key: 's-3', name: 'Toner' },
    ]);
    await upsertRows(
      transaction,
      'stock_balances',
      ['gasket', 'seal'].map((id) => ({ id, item_id: id, location_id: 'depot', quantity: 20 })),
    );
    await upsertRows(transaction, 'stock_takes', [
      {
        id: TAKE_ID,
        location_id: 'depot',
        status: 'open',
        created_by: userId,
        created_at: '2027-01-04T08:00:00.000Z',
        version: 1,
      },
    ]);
  });
}

async function pressButton(name: string | RegExp): Promise<void> {
  const button = await screen.findByRole('button', { name });
  await act(async () => void fireEvent.press(button));
}

describe('counting', () => {
  async function typeGasketCount(text: string): Promise<Account> {
    const { account } = await renderScreen(<StockTakeScreen takeId={TAKE_ID} />, { arrange: storeOpenTake });
    await pressButton(/^Gasket/);
    fireEvent.changeText(await screen.findByLabelText('Counted quantity'), text);
    return account;
  }

  it.each([
    ['-1', 'A quantity cannot be negative'],
    ['1e9999', 'Use digits only, such as 12 or 1.5'],
    ['0.0001', 'Use at most 3 decimal places'],
  ])('refuses %s with the reason', async (text, reason) => {
    await typeGasketCount(text);

    expect(await screen.findByText(reason)).toBeOnTheScreen();
  });

  it('announces the variance of the typed count', async () => {
    await typeGasketCount('17');

    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith('Variance −3');
  });

  it('saves a count of zero and continues with the next uncounted item', async () => {
    const { database } = await typeGasketCount('0');

    await pressButton('Save and go to next');

    expect(await screen.findByText('S-2 · each')).toBeOnTheScreen();
    expect(await database.read((reader) => findRows(reader, 'stock_counts', {}))).toMatchObject([
      { counted_qty: 0 },
    ]);
  });

  it('asks before another item replaces a typed count', async () => {
    await typeGasketCount('17');

    await pressButton(/^Shaft seal/);

    expect(await screen.findByText('Discard this count?')).toBeOnTheScreen();
  });

  it('shows an officer the take without controls', async () => {
    await renderScreen(<StockTakeScreen takeId={TAKE_ID} />, { role: 'officer', arrange: storeOpenTake });

    await screen.findByText('0 of 2 items counted');

    expect(screen.queryByRole('button', { name: /scan|submit/i })).toBeNull();
  });
});

it('counts a line from the review of an open take', async () => {
  const { account } = await renderScreen(<StockTakeScreen takeId={TAKE_ID} isReview />, {
    arrange: storeOpenTake,
  });
  fireEvent.press(await screen.findByRole('radio', { name: 'Uncounted 2' }));

  await pressButton(/^Gasket/);
  fireEvent.changeText(await screen.findByLabelText('Counted quantity'), '17');
  await pressButton('Save count');

  await screen.findByText('1 of 2 items counted');
  expect(await account.database.read((reader) => findRows(reader, 'stock_counts', {}))).toMatchObject([
    { item_id: 'gasket', counted_qty: 17 },
  ]);
});

it('preselects the only store for a receipt', async () => {
  await renderScreen(<LedgerFormScreen kind="receive" itemId="seal" />, { arrange: storeOpenTake });

  expect(await screen.findByRole('button', { name: 'To store: Depot store' })).toBeOnTheScreen();
});

it('does not offer an officer to add the item of an unknown code', async () => {
  await renderScreen(<LedgerFormScreen kind="disburse" />, { role: 'officer', arrange: storeOpenTake });
  await pressButton('Scan item');

  await scanCode('S-404');

  await screen.findByText('No stock item has the code S-404');
  expect(screen.queryByRole('button', { name: 'Add item S-404' })).toBeNull();
});

it('does not offer to add an item for the label of a room', async () => {
  await renderScreen(<LedgerFormScreen kind="receive" />, { role: 'controller', arrange: storeOpenTake });
  await pressButton('Scan item');

  await scanCode('tagstead:location:0b8f6c1e-3d52-4c1a-9f47-2a6e5d7c8b90');

  await screen.findByText(/^No stock item has the code/);
  expect(screen.queryByRole('button', { name: /^Add item/ })).toBeNull();
});

describe('an item that no store has', () => {
  it('offers a controller Receive instead of Disburse', async () => {
    await renderScreen(<StockItemScreen itemId="toner" />, { role: 'controller', arrange: storeOpenTake });

    await screen.findByRole('button', { name: 'Receive' });

    expect(screen.queryByRole('button', { name: /Disburse|Transfer/ })).toBeNull();
  });

  it('tells an officer why it cannot be disbursed', async () => {
    await renderScreen(<StockItemScreen itemId="toner" />, { role: 'officer', arrange: storeOpenTake });

    expect(await screen.findByRole('button', { name: 'Out of stock' })).toBeDisabled();
  });
});

describe('editing an item', () => {
  const renderForm = () => renderScreen(<StockItemFormScreen itemId="seal" />, { arrange: storeOpenTake });

  it('queues only the changed field', async () => {
    const { account } = await renderForm();

    fireEvent.changeText(await screen.findByLabelText('Reorder level'), '2,5');
    await pressButton('Save item');

    await waitFor(async () => {
      const changes = await account.database.read(listPendingChanges);
      expect(changes.map(({ payload }) => payload)).toEqual([{ reorder_level: 2.5 }]);
    });
  });

  it('shows a duplicate code beside its field', async () => {
    const { account } = await renderForm();

    fireEvent.changeText(await screen.findByLabelText('Code'), 's-1');
    await pressButton('Save item');

    expect(await screen.findByText('Another stock item already has this code')).toBeOnTheScreen();
    expect(await account.database.read((reader) => findRow(reader, 'stock_items', 'seal'))).toMatchObject({
      code: 'S-2',
    });
  });
});

it.each([
  [1, 'boxes', '1 box'],
  [2, 'boxes', '2 boxes'],
  [1, 'drums', '1 drums'],
])('shows a balance of %d in the unit "%s" as "%s"', async (quantity, unit, expectedText) => {
  await renderScreen(<StockItemScreen itemId="gasket" />, {
    async arrange(account) {
      await storeOpenTake(account);
      await account.database.write(async (transaction) => {
        await transaction.execute('UPDATE stock_items SET unit = ?', [unit]);
        await transaction.execute('UPDATE stock_balances SET quantity = ?', [quantity]);
      });
    },
  });

  expect(await screen.findAllByText(expectedText)).toHaveLength(2);
});
