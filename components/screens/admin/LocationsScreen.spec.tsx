import { act, fireEvent, screen } from '@testing-library/react-native';

import { LocationFormScreen } from '@/components/screens/admin/LocationFormScreen';
import { LocationsScreen } from '@/components/screens/admin/LocationsScreen';
import { findRow } from '@/db/rows';
import type { Account } from '@/services/account/open-account';
import { buildLocationInsert } from '@/tests/support/build-changes';
import { renderScreen } from '@/tests/support/render-screen';

const site = buildLocationInsert('Civic centre', { kind: 'site' });
const room = buildLocationInsert('Room 12', { parent_id: site.record_id });
const arrange = (account: Account): Promise<void> => account.queueChanges({ changes: [site, room] });

async function pressControl(name: string | RegExp, role = 'button'): Promise<void> {
  fireEvent.press(screen.getByRole(role, { name }));
  await act(() => jest.advanceTimersByTimeAsync(1000));
}

function findLocation(account: Account, id: string) {
  return account.database.read((reader) => findRow(reader, 'locations', id));
}

describe('the tree', () => {
  it('shows a room once its site is expanded', async () => {
    await renderScreen(<LocationsScreen />, { arrange });
    expect(screen.queryByText('Room 12')).toBeNull();

    await pressControl(/^Expand Civic centre/);

    expect(screen.getByText('Room 12')).toBeOnTheScreen();
  });

  it('finds a collapsed room and gives its path', async () => {
    await renderScreen(<LocationsScreen />, { arrange });

    fireEvent.changeText(screen.getByLabelText('Search'), '12');

    expect(await screen.findByText('Civic centre · 0 assets')).toBeOnTheScreen();
  });

  it('archives an unused location without a connection', async () => {
    const { account } = await renderScreen(<LocationsScreen />, { arrange });

    for (const name of [/^Expand/, 'Actions for Room 12', 'Archive']) await pressControl(name);

    expect((await findLocation(account, room.record_id))?.archived_at).toEqual(expect.any(String));
  });

  it('asks where the contents of a location in use go', async () => {
    const { getRoute } = await renderScreen(<LocationsScreen />, { arrange });

    for (const name of ['Actions for Civic centre', 'Archive']) await pressControl(name);

    expect(getRoute()).toBe(`/manage/archive?table=locations&id=${site.record_id}`);
  });
});

describe('the form', () => {
  it('saves the device’s position', async () => {
    const { account } = await renderScreen(<LocationFormScreen id={site.record_id} />, { arrange });

    for (const name of ['Use my position', 'Save']) await pressControl(name);

    expect(await findLocation(account, site.record_id)).toMatchObject({ lat: -26.2041, lng: 28.0473 });
  });

  it('warns about a sibling of the same name', async () => {
    await renderScreen(<LocationFormScreen parentId={site.record_id} />, { arrange });

    fireEvent.changeText(screen.getByLabelText('Name'), 'room 12');

    expect(await screen.findByText(/already a location with this name/)).toBeOnTheScreen();
  });

  it('refuses to put a location inside its own room', async () => {
    await renderScreen(<LocationFormScreen id={site.record_id} />, { arrange });

    await pressControl(/^Inside/);
    await pressControl(/Room 12/, 'radio');
    await pressControl('Save');

    expect(screen.getByText('A location cannot be placed inside itself.')).toBeOnTheScreen();
  });
});
