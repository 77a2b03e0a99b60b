import { randomUUID } from 'node:crypto';

import { act, fireEvent, screen } from '@testing-library/react-native';
import type { ReactElement } from 'react';

import { DigestRow } from '@/components/admin/DigestRow';
import { SetupChecklist } from '@/components/admin/SetupChecklist';
import { InviteScreen } from '@/components/screens/admin/InviteScreen';
import { ManagedPersonScreen } from '@/components/screens/admin/ManagedPersonScreen';
import { PeopleScreen } from '@/components/screens/admin/PeopleScreen';
import { PersonFormScreen } from '@/components/screens/admin/PersonFormScreen';
import { useAccount } from '@/context/AccountContext';
import { findRow } from '@/db/rows';
import type { Account } from '@/services/account/open-account';
import { renderScreen } from '@/tests/support/render-screen';

const personId = randomUUID();

function arrange(account: Account): Promise<void> {
  const payload = { display_name: 'Léa Moreau', staff_number: '0042' };
  return account.queueChanges({ changes: [{ type: 'user_profiles.insert', record_id: personId, payload }] });
}

function advanceTimers(): Promise<void> {
  return act(() => jest.advanceTimersByTimeAsync(1000));
}

async function pressControl(name: string | RegExp, role = 'button'): Promise<void> {
  fireEvent.press(screen.getAllByRole(role, { name }).at(-1)!);
  await advanceTimers();
}

function findProfile(account: Account, id: string) {
  return account.database.read((reader) => findRow(reader, 'user_profiles', id));
}

function OwnProfileScreen(): ReactElement {
  return <ManagedPersonScreen id={useAccount().userId} />;
}

it('finds a person by staff number', async () => {
  await renderScreen(<PeopleScreen />, { arrange });

  fireEvent.changeText(screen.getByLabelText('Search'), '0042');
  await advanceTimers();

  expect(screen.getByText('Léa Moreau')).toBeOnTheScreen();
  expect(screen.queryByText('Sam Dlamini')).toBeNull();
});

it('refuses a staff number that is taken', async () => {
  await renderScreen(<PersonFormScreen />, { arrange });

  fireEvent.changeText(screen.getByLabelText('Name'), 'Mei Chen');
  fireEvent.changeText(screen.getByLabelText('Staff number'), '0042');
  await pressControl('Save');

  expect(screen.getByText('Someone else already has this staff number.')).toBeOnTheScreen();
});

it('warns that a new person’s name is already on the list', async () => {
  await renderScreen(<PersonFormScreen />, { arrange });

  fireEvent.changeText(screen.getByLabelText('Name'), 'lea moreau ');

  expect(await screen.findByText('Someone on the list already has this name')).toBeOnTheScreen();
});

it('deactivates a person after a confirmation', async () => {
  const { account } = await renderScreen(<ManagedPersonScreen id={personId} />, { arrange });

  await pressControl('Deactivate');
  await pressControl('Deactivate');

  expect((await findProfile(account, personId))?.active).toBe(false);
});

it('keeps the last supervisor', async () => {
  await renderScreen(<OwnProfileScreen />);

  await pressControl(/^Role/);
  await pressControl(/Field officer/, 'radio');
  await pressControl('Change role');
  await pressControl('Change role');

  expect(screen.getByText('The organisation needs at least one active supervisor.')).toBeOnTheScreen();
});

it('keeps a failed invitation and offers the person of the same name', async () => {
  await renderScreen(<InviteScreen />, { arrange });

  fireEvent.changeText(screen.getByLabelText('Name'), 'lea moreau');
  fireEvent.changeText(screen.getByLabelText('E-mail'), 'lea@example.org');
  await pressControl('Invite');

  expect(screen.getByText(/Can’t reach the server/)).toBeOnTheScreen();
  expect(screen.getByDisplayValue('lea@example.org')).toBeOnTheScreen();
  expect(screen.getByText('This is Léa Moreau · 0042')).toBeOnTheScreen();
});

it('lets an officer turn the digest off', async () => {
  const { account } = await renderScreen(<DigestRow />, { role: 'officer' });

  fireEvent(screen.getByLabelText('Daily digest'), 'valueChange', false);
  await advanceTimers();

  expect((await findProfile(account, account.userId))?.is_digest_enabled).toBe(false);
});

describe('the set-up checklist', () => {
  it('can be hidden', async () => {
    await renderScreen(<SetupChecklist />);
    expect(screen.getByText('0 of 3 steps done')).toBeOnTheScreen();

    await pressControl('Hide the set-up steps');

    expect(screen.queryByText('Get set up')).toBeNull();
  });

  it('is not shown to an officer', async () => {
    await renderScreen(<SetupChecklist />, { role: 'officer' });

    expect(screen.queryByText('Get set up')).toBeNull();
  });
});
