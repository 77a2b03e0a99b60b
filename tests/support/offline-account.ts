import { randomUUID } from 'node:crypto';

import { upsertRows } from '@/db/rows';
import type { Role, UserProfile } from '@/domain/rows';
import { openAccount, type Account } from '@/services/account/open-account';
import type { CoreServices } from '@/services/services';
import { completeAssetIndex } from '@/tests/support/complete-asset-index';
import { createNodeServices } from '@/tests/support/node-services';

export function buildProfile(values: Partial<UserProfile> = {}): UserProfile {
  return {
    id: randomUUID(),
    org_id: randomUUID(),
    display_name: 'Sam Dlamini',
    email: 'sam@example.test',
    staff_number: null,
    role: 'officer',
    active: true,
    language: 'en',
    is_digest_enabled: true,
    merged_into_id: null,
    version: 1,
    ...values,
  };
}

/** An account of an empty organisation, after its first download. It has no server, so its changes stay queued. */
export async function openOfflineAccount(
  role: Role = 'supervisor',
  services: CoreServices = createNodeServices(),
): Promise<Account> {
  const profile = buildProfile({ role });
  const account = await openAccount(
    {
      ...services,
      network: { ...services.network, fetch: () => Promise.reject(new TypeError('Network request failed')) },
    },
    {
      serverUrl: 'http://127.0.0.1',
      session: { access_token: 'access', refresh_token: 'refresh', profile },
      saveSession: async () => undefined,
      onSessionRejected: () => undefined,
    },
  );
  await account.database.write(async (transaction) => {
    await upsertRows(transaction, 'organisations', [
      { id: profile.org_id, name: 'Test Council', time_zone: 'UTC', version: 1 },
    ]);
    await upsertRows(transaction, 'user_profiles', [profile]);
    await transaction.execute('UPDATE sync_state SET is_state_complete = 1, is_history_complete = 1');
    await completeAssetIndex(transaction);
  });
  return account;
}
