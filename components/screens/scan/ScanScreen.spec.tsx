import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { ScanScreen } from '@/components/screens/scan/ScanScreen';
import { findRow } from '@/db/rows';
import { queueAsset } from '@/tests/support/queue-asset';
import { renderScreen } from '@/tests/support/render-screen';
import { scanCode } from '@/tests/support/screen-services';

it('opens the asset of a code', async () => {
  const { account, getRoute } = await renderScreen(<ScanScreen />);
  const asset = await queueAsset(account, { code: 'A-0001' });

  await scanCode('https://assets.example/t/A-0001');

  await waitFor(() => expect(getRoute()).toBe(`/asset/${asset.id}`));
});

it('opens the location of a room label', async () => {
  const { account, getRoute } = await renderScreen(<ScanScreen />);
  const { location_id } = await queueAsset(account);

  await scanCode(`tagstead:location:${location_id}`);

  await waitFor(() => expect(getRoute()).toBe(`/location/${location_id}`));
});

it('lets the user choose among several matches', async () => {
  const { account, getRoute } = await renderScreen(<ScanScreen />);
  await queueAsset(account, { code: 'A-1', serial_number: 'X9' });
  const drill = await queueAsset(account, { code: 'A-2', serial_number: 'X9', description: 'Drill' });

  await scanCode('X9');
  fireEvent.press(await screen.findByText('Drill'));

  expect(getRoute()).toBe(`/asset/${drill.id}`);
});

it('offers a near match before registering and linking', async () => {
  const { account } = await renderScreen(<ScanScreen />);
  await queueAsset(account, { code: '12345', description: 'Drill' });

  await scanCode('012345');
  await screen.findByText('Drill');

  expect(screen.getAllByText(/^(Drill|Register new|Link to)/).map(({ props }) => props.children)).toEqual([
    'Drill',
    'Register new asset with this code',
    'Link to an existing asset',
  ]);
});

it('links an unknown code to an asset', async () => {
  const { account, getRoute } = await renderScreen(<ScanScreen />);
  const asset = await queueAsset(account, { description: 'Drill' });

  await scanCode('OLD-7');
  fireEvent.press(await screen.findByText('Link to an existing asset'));
  fireEvent.press(await screen.findByText('Drill'));

  await waitFor(() => expect(getRoute()).toBe(`/asset/${asset.id}`));
  expect(await account.database.read((reader) => findRow(reader, 'assets', asset.id))).toMatchObject({
    alternate_codes: ['OLD-7'],
  });
});
