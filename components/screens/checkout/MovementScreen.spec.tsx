import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { MovementScreen } from '@/components/screens/checkout/MovementScreen';
import { findRows } from '@/db/rows';
import type { DraftKind } from '@/domain/checkout/movement-draft';
import type { Movement } from '@/domain/rows';
import type { AppStateService, LocationService, PermissionStatus } from '@/services/services';
import {
  buildHeldRadio,
  buildRadio,
  LEA,
  LIBRARY,
  PRIYA,
  STORE,
  storeCustodyRows,
} from '@/tests/support/arrange-custody';
import { renderScreen, type RenderedScreen, type RenderScreenOptions } from '@/tests/support/render-screen';
import { createScreenServices } from '@/tests/support/screen-services';

const ASSETS = [
  buildRadio('available'),
  buildHeldRadio('held-1', LEA),
  buildHeldRadio('held-2', LEA),
  buildHeldRadio('other', PRIYA, { due_at: '2020-01-01T23:59:59.999Z' }),
];

async function renderForm(
  kind: DraftKind,
  params: { assetId: string } | { personId: string },
  options: RenderScreenOptions = {},
): Promise<RenderedScreen> {
  const rendered = await renderScreen(<MovementScreen kind={kind} {...params} />, {
    ...options,
    arrange: (account) => storeCustodyRows(account, ASSETS),
  });
  await screen.findAllByText(/^Radio/);
  return rendered;
}

async function pressButton(name: string | RegExp): Promise<void> {
  const button = await screen.findByRole('button', { name });
  await act(async () => fireEvent.press(button));
}

async function pressRadio(name: string | RegExp): Promise<void> {
  fireEvent.press(await screen.findByRole('radio', { name }));
}

async function waitForMovements({ account, getRoute }: RenderedScreen): Promise<Movement[]> {
  await waitFor(() => expect(getRoute()).toBe('/'));
  return account.database.read((reader) => findRows(reader, 'movements', {}));
}

describe('check out', () => {
  it('saves one movement when the button is tapped twice', async () => {
    const rendered = await renderForm('check_out', { assetId: 'available' });
    await pressRadio('Me');
    const button = await screen.findByRole('button', { name: 'Check out to Sam Dlamini' });

    await act(async () => {
      fireEvent.press(button);
      fireEvent.press(button);
    });

    expect(await waitForMovements(rendered)).toHaveLength(1);
  });

  it('asks for a recipient', async () => {
    await renderForm('check_out', { assetId: 'available' });

    await pressButton('Check out');

    expect(await screen.findByText('Choose a recipient')).toBeOnTheScreen();
  });

  it('does not offer the holder as the recipient of a transfer', async () => {
    await renderForm('check_out', { assetId: 'held-1' });

    await pressButton('Search people');

    await screen.findByRole('radio', { name: /Priya Nair/ });
    expect(screen.queryByRole('radio', { name: /Léa Moreau/ })).toBeNull();
  });

  it('adds a person on the spot', async () => {
    await renderForm('check_out', { assetId: 'available' });
    await pressButton('Search people');

    fireEvent.changeText(await screen.findByLabelText('Search'), 'Thabo Khumalo');
    await pressButton('Add “Thabo Khumalo”');

    expect(await screen.findByText('Check out to Thabo Khumalo')).toBeOnTheScreen();
  });

  it('saves without a position while the fix is pending', async () => {
    const location = {
      ...createScreenServices().location,
      getCurrentPosition: () => new Promise<never>(() => undefined),
    };
    const rendered = await renderForm('check_out', { assetId: 'available' }, { services: { location } });

    await pressRadio('Me');
    await pressButton('Check out to Sam Dlamini');

    expect(await waitForMovements(rendered)).toMatchObject([{ lat: null, lng: null }]);
  });
});

describe('move', () => {
  it('warns about a location over 500 m away, and saves on "Continue"', async () => {
    const rendered = await renderForm('move', { assetId: 'available' });
    await pressButton(/^Move to:/);
    await pressRadio(/Library/);
    await pressButton('Move to Library');

    await screen.findByText('You are 11.1 km from Library');
    await pressButton('Continue');

    expect(await waitForMovements(rendered)).toMatchObject([{ to_location_id: LIBRARY.id, accuracy_m: 6 }]);
  });

  it('flags a fix that is worse than 100 m', async () => {
    const position = { lat: 0, lng: 0, accuracyMetres: 240, timestamp: 0 };
    const location = { ...createScreenServices().location, getCurrentPosition: async () => position };

    await renderForm('move', { assetId: 'available' }, { services: { location } });

    expect(await screen.findByText('Low accuracy · ±240 m')).toBeOnTheScreen();
  });
});

describe('location access', () => {
  function createLocationService(firstStatus: PermissionStatus): LocationService {
    const requestPermission = jest.fn().mockResolvedValueOnce(firstStatus).mockResolvedValue('granted');
    return { ...createScreenServices().location, requestPermission };
  }

  it('is requested again on "Allow"', async () => {
    await renderForm(
      'move',
      { assetId: 'available' },
      { services: { location: createLocationService('denied') } },
    );

    await pressButton('Allow');

    expect(await screen.findByText(/^Location found/)).toBeOnTheScreen();
  });

  it('takes effect when the user returns from the system settings', async () => {
    const listeners = new Set<(isInForeground: boolean) => void>();
    const appState: AppStateService = {
      openSystemSettings: jest.fn(),
      subscribeToForeground(listener) {
        listeners.add(listener);
        return () => listeners.delete(listener);
      },
    };
    const services = { appState, location: createLocationService('blocked') };
    await renderForm('move', { assetId: 'available' }, { services });
    await pressButton('Open settings');

    await act(async () => listeners.forEach((listener) => listener(true)));

    expect(await screen.findByText(/^Location found/)).toBeOnTheScreen();
  });
});

describe('check in', () => {
  it('returns everything that a person holds, and nothing else', async () => {
    const rendered = await renderForm('check_in', { personId: LEA.id });

    await pressButton('Check in 2 assets');

    const expected = { kind: 'check_in', from_user_id: LEA.id, to_location_id: STORE.id };
    expect(await waitForMovements(rendered)).toMatchObject([expected, expected]);
  });

  it('says that a return is late', async () => {
    await renderForm('check_in', { assetId: 'other' });

    expect(screen.getByText(/days overdue$/)).toBeOnTheScreen();
  });

  it('offers a supervisor a repair task for a broken return', async () => {
    const { getRoute } = await renderForm('check_in', { assetId: 'held-1' }, { role: 'supervisor' });
    await pressRadio('Broken');
    await pressButton('Check in held-1');

    await pressButton('Create task held-1');

    expect(getRoute()).toBe('/task/new?assetId=held-1&type=service&title=Repair+Radio+held-1');
  });

  it('offers an officer no repair task', async () => {
    const rendered = await renderForm('check_in', { assetId: 'held-1' }, { role: 'officer' });
    await pressRadio('Broken');

    await pressButton('Check in held-1');

    expect(await waitForMovements(rendered)).toMatchObject([{ condition: 'broken' }]);
  });
});
