import { randomUUID } from 'node:crypto';

import { fireEvent, screen } from '@testing-library/react-native';

import { HomeScreen } from '@/components/screens/home/HomeScreen';
import { upsertRows } from '@/db/rows';
import type { Row } from '@/domain/rows';
import type { Account } from '@/services/account/open-account';
import { buildHeldRadio, storeCustodyRows } from '@/tests/support/arrange-custody';
import { buildMovementInsert, buildPersonInsert } from '@/tests/support/build-changes';
import { queueAsset } from '@/tests/support/queue-asset';
import { renderScreen } from '@/tests/support/render-screen';

const services = { getCurrentTime: () => Date.parse('2027-01-12T09:00:00Z') };
const TIMESTAMPS = { created_at: '2027-01-01T00:00:00.000Z', updated_at: '2027-01-01T00:00:00.000Z' };

function storeTask({ database, userId }: Account, values: Partial<Row<'tasks'>>): Promise<void> {
  const task = {
    id: randomUUID(),
    title: 'Task',
    description: '',
    type: 'general',
    status: 'open',
    work_description: '',
  };
  return database.write((transaction) =>
    upsertRows(transaction, 'tasks', [
      { ...task, ...TIMESTAMPS, assignee_id: userId, created_by: userId, version: 1, ...values },
    ]),
  );
}

function storeRun({ database, userId }: Account, values: Partial<Row<'verification_runs'>>): Promise<void> {
  const run = {
    id: randomUUID(),
    name: 'Civic centre',
    location_id: randomUUID(),
    status: 'open',
    assignee_ids: [],
    includes_checked_out: false,
  };
  return database.write((transaction) =>
    upsertRows(transaction, 'verification_runs', [
      { ...run, ...TIMESTAMPS, created_by: userId, version: 1, ...values },
    ]),
  );
}

it('counts open and started tasks only', async () => {
  await renderScreen(<HomeScreen />, {
    arrange: (account) =>
      Promise.all((['open', 'in_progress', 'done'] as const).map((status) => storeTask(account, { status }))),
  });

  expect(await screen.findByRole('button', { name: 'Open tasks: 2' })).toBeOnTheScreen();
});

it.each([
  ['Open tasks', '/tasks'],
  ['Verification runs', '/verification'],
  ['Stock takes', '/stock-takes'],
  ['Unsynced changes', '/settings'],
])('opens the list behind %s', async (label, expectedRoute) => {
  const { getRoute } = await renderScreen(<HomeScreen />);

  fireEvent.press(await screen.findByRole('button', { name: `${label}: 0` }));

  expect(getRoute()).toBe(expectedRoute);
});

it('lists an overdue check-out with its holder', async () => {
  await renderScreen(<HomeScreen />, {
    services,
    async arrange(account) {
      const person = buildPersonInsert('Priya Nair');
      const values = {
        kind: 'check_out',
        to_user_id: person.record_id,
        due_at: '2027-01-10T23:59:59.999Z',
      } as const;
      await account.queueChanges({
        changes: [person, buildMovementInsert(await queueAsset(account), values)],
      });
    },
  });

  expect(await screen.findByText('With Priya Nair · 2 days overdue')).toBeOnTheScreen();
});

it('lists a task that is due today and not one that is due tomorrow', async () => {
  await renderScreen(<HomeScreen />, {
    services,
    async arrange(account) {
      await storeTask(account, { title: 'Service the pump', due_at: '2027-01-12T23:59:59.999Z' });
      await storeTask(account, { title: 'Tag the chairs', due_at: '2027-01-13T23:59:59.999Z' });
    },
  });

  expect(await screen.findByText('Service the pump')).toBeOnTheScreen();
  expect(screen.queryByText('Tag the chairs')).toBeNull();
});

it('asks a supervisor to review a submitted run', async () => {
  await renderScreen(<HomeScreen />, {
    role: 'supervisor',
    arrange: (account) => storeRun(account, { status: 'submitted' }),
  });

  expect(await screen.findByText('Verification ready for your review')).toBeOnTheScreen();
});

it.each([
  ['is submitted', { status: 'submitted' as const }],
  ['is assigned to someone else', { assignee_ids: [randomUUID()] }],
])('does not show an officer a run that %s', async (_, values) => {
  await renderScreen(<HomeScreen />, { role: 'officer', arrange: (account) => storeRun(account, values) });

  expect(await screen.findByText('You’re all caught up')).toBeOnTheScreen();
});

it('lists the assets that the user holds', async () => {
  await renderScreen(<HomeScreen />, {
    async arrange(account) {
      const asset = await queueAsset(account, { description: 'Rotary hammer' });
      await account.queueChanges({
        changes: [buildMovementInsert(asset, { kind: 'check_out', to_user_id: account.userId })],
      });
    },
  });

  expect(await screen.findByText('Rotary hammer')).toBeOnTheScreen();
});

it('leads from the assets that the user holds to their page', async () => {
  const { account, getRoute } = await renderScreen(<HomeScreen />, {
    arrange: (arrangedAccount) =>
      storeCustodyRows(arrangedAccount, [buildHeldRadio('R-1', { id: arrangedAccount.userId })]),
  });

  fireEvent.press(await screen.findByRole('button', { name: 'See everything with me' }));

  expect(getRoute()).toBe(`/person/${account.userId}`);
});

it.each([
  ['Move', '/batch/move'],
  ['Who has what', '/checked-out'],
  ['Field services', '/services'],
])('has a shortcut for %s', async (name, expectedRoute) => {
  const { getRoute } = await renderScreen(<HomeScreen />);

  fireEvent.press(await screen.findByRole('button', { name }));

  expect(getRoute()).toBe(expectedRoute);
});
