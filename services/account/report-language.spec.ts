import { listPendingChanges } from '@/db/sync/pending-changes';
import type { Account } from '@/services/account/open-account';
import { reportLanguageOnce } from '@/services/account/report-language';
import { openOfflineAccount } from '@/tests/support/offline-account';

let account: Account;

beforeEach(async () => {
  account = await openOfflineAccount('officer');
});

afterEach(() => account.close());

async function listQueuedPayloads(): Promise<unknown[]> {
  return (await account.database.read(listPendingChanges)).map(({ payload }) => payload);
}

it('queues the language of the device for the profile', async () => {
  await reportLanguageOnce(account, 'fr');

  expect(await listQueuedPayloads()).toEqual([{ language: 'fr' }]);
});

it('queues nothing when the profile has the language', async () => {
  await reportLanguageOnce(account, 'en');

  expect(await listQueuedPayloads()).toEqual([]);
});

it('keeps a language that was chosen later on another device', async () => {
  await reportLanguageOnce(account, 'en');
  await account.database.write((transaction) =>
    transaction.execute("UPDATE user_profiles SET language = 'es'"),
  );

  await reportLanguageOnce(account, 'en');

  expect(await listQueuedPayloads()).toEqual([]);
});
