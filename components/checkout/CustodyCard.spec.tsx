import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { AssetDetailScreen } from '@/components/screens/assets/AssetDetailScreen';
import { findRow } from '@/db/rows';
import { buildHeldRadio, LEA, storeCustodyRows } from '@/tests/support/arrange-custody';
import { renderScreen, type RenderedScreen } from '@/tests/support/render-screen';

const asset = buildHeldRadio('R-1', LEA, { due_at: '2027-03-10T21:59:59.999Z' });

function renderHeldAsset(time: string): Promise<RenderedScreen> {
  return renderScreen(<AssetDetailScreen assetId={asset.id} />, {
    services: { getCurrentTime: () => Date.parse(time) },
    async arrange(account) {
      await storeCustodyRows(account, [asset]);
      await account.database.write((transaction) =>
        transaction.execute("UPDATE organisations SET time_zone = 'Africa/Johannesburg'"),
      );
    },
  });
}

it.each([
  ['2027-03-10T23:59:00+02:00', 'Due today'],
  ['2027-03-11T00:01:00+02:00', '1 day overdue'],
])('shows an asset due on 10 March at UTC+2, at %s, as "%s"', async (time, expected) => {
  await renderHeldAsset(time);
  expect(await screen.findByText(expected)).toBeOnTheScreen();
});

it('extends the due date to the end of a day in the organisation’s time zone', async () => {
  const { account } = await renderHeldAsset('2027-03-11T00:01:00+02:00');
  fireEvent.press(await screen.findByRole('button', { name: 'Extend' }));

  fireEvent.press(await screen.findByRole('radio', { name: '1 week' }));
  fireEvent.press(screen.getByRole('button', { name: 'Change to Thu 18 Mar' }));

  await screen.findAllByText('Due date changed to Thu 18 Mar');
  expect(await account.database.read((reader) => findRow(reader, 'assets', asset.id))).toMatchObject({
    due_at: '2027-03-18T21:59:59.999Z',
    holder_user_id: LEA.id,
  });
});

it('adds a week to a due date that has not passed', async () => {
  await renderHeldAsset('2027-03-05T12:00:00+02:00');
  fireEvent.press(await screen.findByRole('button', { name: 'Extend' }));

  fireEvent.press(await screen.findByRole('radio', { name: '+1 week' }));

  expect(screen.getByRole('button', { name: 'Change to Wed 17 Mar' })).toBeEnabled();
});

it('keeps the note when the due date sheet is closed and opened again', async () => {
  await renderHeldAsset('2027-03-09T12:00:00+02:00');
  fireEvent.press(await screen.findByRole('button', { name: 'Extend' }));
  fireEvent.changeText(await screen.findByLabelText('Note'), 'The job overran');

  fireEvent.press(screen.getByRole('button', { name: 'Close' }));
  await waitFor(() => expect(screen.queryByLabelText('Note', { includeHiddenElements: true })).toBeNull());
  fireEvent.press(await screen.findByRole('button', { name: 'Extend' }));

  expect(await screen.findByLabelText('Note')).toHaveDisplayValue('The job overran');
});
