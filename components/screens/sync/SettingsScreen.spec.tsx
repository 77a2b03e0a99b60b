import { randomUUID } from 'node:crypto';

import { act, fireEvent, screen, waitFor, within } from '@testing-library/react-native';

import { SettingsScreen } from '@/components/screens/sync/SettingsScreen';
import { listPhotoUploads } from '@/db/photos/photo-uploads';
import { listPendingChanges, markChangeRefused } from '@/db/sync/pending-changes';
import type { PendingChange } from '@/domain/changes/change';
import type { Asset, Problem } from '@/domain/rows';
import { i18n } from '@/locales/i18n';
import type { Account } from '@/services/account/open-account';
import {
  buildHeldRadio,
  buildRadio,
  LEA,
  LIBRARY,
  PRIYA,
  storeCustodyRows,
} from '@/tests/support/arrange-custody';
import {
  buildAssetUpdate,
  buildCategoryInsert,
  buildMovementInsert,
  buildPersonInsert,
} from '@/tests/support/build-changes';
import { queueAsset } from '@/tests/support/queue-asset';
import { renderScreen, type RenderedScreen } from '@/tests/support/render-screen';

async function findLastChange({ database }: Account): Promise<PendingChange | undefined> {
  return (await database.read(listPendingChanges)).at(-1);
}

async function refuseLastChange(account: Account, problem: Omit<Problem, 'title'>): Promise<void> {
  const changeId = String((await findLastChange(account))?.id);
  await account.database.write((transaction) =>
    markChangeRefused(transaction, changeId, { title: '', ...problem }),
  );
}

async function press(name: string | RegExp): Promise<void> {
  fireEvent.press(await screen.findByRole('button', { name }));
}

function renderEditConflict(serverValues: Partial<Asset>): Promise<RenderedScreen> {
  return renderScreen(<SettingsScreen />, {
    async arrange(account) {
      const asset = await queueAsset(account);
      await account.queueChanges({ changes: [buildAssetUpdate(asset.id, { condition: 'poor' })] });
      const current_row = { ...asset, version: 2, ...serverValues };
      await refuseLastChange(account, { status: 409, error_code: 'edit_conflict', current_row });
    },
  });
}

function renderDuplicateCode(): Promise<RenderedScreen> {
  return renderScreen(<SettingsScreen />, {
    async arrange(account) {
      await queueAsset(account);
      const existing_asset = { id: randomUUID(), description: 'Epson projector' };
      await refuseLastChange(account, { status: 422, error_code: 'duplicate_code', existing_asset });
    },
  });
}

afterEach(() => act(() => i18n.changeLanguage('en')));

describe('queued changes', () => {
  it('names the asset and the recipient of a check-out', async () => {
    await renderScreen(<SettingsScreen />, {
      async arrange(account) {
        const person = buildPersonInsert('Priya Nair');
        const checkOut = buildMovementInsert(await queueAsset(account), {
          kind: 'check_out',
          to_user_id: person.record_id,
        });
        await account.queueChanges({ changes: [person, checkOut] });
      },
    });

    expect(await screen.findByText('Checked out A-0001')).toBeOnTheScreen();
    expect(screen.getByText(/To Priya Nair$/)).toBeOnTheScreen();
  });

  it('words a check-out as a loan in French', async () => {
    await renderScreen(<SettingsScreen />, {
      async arrange(account) {
        const radio = buildRadio('R-1');
        await storeCustodyRows(account, [radio]);
        await account.queueChanges({
          changes: [buildMovementInsert(radio, { kind: 'check_out', to_user_id: LEA.id })],
        });
      },
    });

    await act(() => i18n.changeLanguage('fr'));

    expect(await screen.findByText(/Prêté à Léa Moreau$/)).toBeOnTheScreen();
  });

  it('shows a long queue a page at a time', async () => {
    const changes = Array.from({ length: 10 }, (_, index) => buildCategoryInsert(`Category ${index}`));
    await renderScreen(<SettingsScreen />, { arrange: (account) => account.queueChanges({ changes }) });
    expect(await screen.findAllByText(/^Added category/)).toHaveLength(6);

    await press('Show more');

    expect(await screen.findByText('Added category Category 9')).toBeOnTheScreen();
  });

  it('marks a change that keeps failing', async () => {
    await renderScreen(<SettingsScreen />, {
      async arrange(account) {
        await account.queueChanges({ changes: [buildCategoryInsert()] });
        await account.database.write((transaction) =>
          transaction.execute('UPDATE pending_changes SET failure_count = 3'),
        );
      },
    });

    expect(await screen.findByText('Failing')).toBeOnTheScreen();
  });

  it('retries a failed photo', async () => {
    const { account } = await renderScreen(<SettingsScreen />, {
      async arrange(account) {
        const { id, created_at } = await queueAsset(account);
        await account.queueChanges({
          photos: [
            {
              id: randomUUID(),
              parent_type: 'asset',
              parent_id: id,
              taken_at: created_at,
              is_signature: false,
            },
          ],
        });
        await account.database.write((transaction) =>
          transaction.execute("UPDATE photo_uploads SET state = 'failed', failure_count = 5"),
        );
      },
    });
    expect(await screen.findByText('Failed after 5 tries')).toBeOnTheScreen();

    await press('Retry');

    await waitFor(async () =>
      expect(await account.database.read(listPhotoUploads)).toMatchObject([{ state: 'pending' }]),
    );
  });
});

describe('conflicts', () => {
  it('shows both values of the edited field', async () => {
    await renderEditConflict({ condition: 'fair' });

    expect(within(await screen.findByLabelText('Mine')).getByText('Poor')).toBeOnTheScreen();
    expect(within(screen.getByLabelText('On the server')).getByText('Fair')).toBeOnTheScreen();
  });

  it('shows a field that only the colleague changed', async () => {
    await renderEditConflict({ serial_number: 'PF4K29XA' });

    expect(within(await screen.findByLabelText('On the server')).getByText('PF4K29XA')).toBeOnTheScreen();
  });

  it('queues "Keep mine" on the server version', async () => {
    const { account } = await renderEditConflict({ condition: 'fair' });

    await press('Keep mine');

    await waitFor(async () =>
      expect(await findLastChange(account)).toMatchObject({ state: 'queued', base_version: 2 }),
    );
  });

  it('drops the edit on "Use server"', async () => {
    const { account } = await renderEditConflict({ condition: 'fair' });

    await press('Use server');

    await waitFor(async () => expect(await findLastChange(account)).toMatchObject({ type: 'assets.insert' }));
  });

  it('shows the code of the asset', async () => {
    await renderEditConflict({ condition: 'fair' });

    expect(await screen.findByText('A-0001')).toBeOnTheScreen();
  });
});

describe('custody conflicts', () => {
  const radio = buildHeldRadio('R-1', PRIYA);
  const transfer = { kind: 'check_out', is_transfer: true, to_user_id: PRIYA.id } as const;

  function renderCustodyConflict(values: Parameters<typeof buildMovementInsert>[1]): Promise<RenderedScreen> {
    return renderScreen(<SettingsScreen />, {
      async arrange(account) {
        await storeCustodyRows(account, [radio]);
        await account.queueChanges({ changes: [buildMovementInsert(radio, values)] });
        const current_row = { ...radio, holder_user_id: LEA.id, due_at: '2040-03-09T23:59:59.999Z' };
        await refuseLastChange(account, { status: 409, error_code: 'custody_conflict', current_row });
      },
    });
  }

  it('say who has the asset', async () => {
    await renderCustodyConflict(transfer);

    expect(await screen.findByLabelText('On the server')).toHaveTextContent(/Checked out toLéa MoreauSince/);
  });

  it('say that keeping a check-out transfers the asset', async () => {
    await renderCustodyConflict(transfer);

    expect(await screen.findByText('Keeping yours transfers the asset from Léa Moreau.')).toBeOnTheScreen();
  });

  it('show the due date that an extension would replace', async () => {
    await renderCustodyConflict({ kind: 'extend', due_at: null });

    expect(await screen.findByLabelText('On the server')).toHaveTextContent(/Due dateFri 9 Mar 2040/);
  });

  it('show the location that a move would replace', async () => {
    await renderCustodyConflict({ kind: 'move', to_location_id: LIBRARY.id });

    expect(await screen.findByLabelText('On the server')).toHaveTextContent(/LocationStore/);
  });
});

describe('rejected changes', () => {
  it('names the asset that has the code', async () => {
    await renderDuplicateCode();

    expect(await screen.findByText('Code already in use by asset Epson projector')).toBeOnTheScreen();
  });

  it('queues the registration again with another code', async () => {
    const { account } = await renderDuplicateCode();

    await press('Choose another code');
    fireEvent.changeText(screen.getByLabelText('Code'), 'A-0002');
    await press('Use this code');

    await waitFor(async () =>
      expect(await findLastChange(account)).toMatchObject({ state: 'queued', payload: { code: 'A-0002' } }),
    );
  });

  it('keeps the change when the user cancels discarding it', async () => {
    const { account } = await renderDuplicateCode();

    await press('Discard');
    await press('Cancel');

    expect(await findLastChange(account)).toMatchObject({ state: 'rejected' });
  });
});

describe('account', () => {
  it('switches the language and queues it for the profile', async () => {
    const { account } = await renderScreen(<SettingsScreen />);

    await press(/^Language/);
    fireEvent.press(screen.getByRole('radio', { name: 'Français' }));

    expect(await screen.findByText('Synchro et réglages')).toBeOnTheScreen();
    await waitFor(async () =>
      expect(await findLastChange(account)).toMatchObject({ payload: { language: 'fr' } }),
    );
  });

  it('hides Manage from an officer', async () => {
    await renderScreen(<SettingsScreen />, { role: 'officer' });

    expect(screen.queryByText('Manage')).toBeNull();
  });

  it('says before signing out that unsynced changes stay', async () => {
    await renderScreen(<SettingsScreen />, {
      arrange: (account) => account.queueChanges({ changes: [buildCategoryInsert()] }),
    });

    await press('Sign out');

    expect(await screen.findByText(/^1 change has not reached the server/)).toBeOnTheScreen();
  });
});
