import { Mutex } from 'async-mutex';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Reader } from '@/db/database';
import { countUnsynced } from '@/db/sync/pending-changes';
import { deleteAccountData, openAccount, type Account } from '@/services/account/open-account';
import { createPublicClient, getData, type Session } from '@/services/api/api-client';
import type { CoreServices } from '@/services/services';

const SESSION_KEY = 'session';
const SERVER_URL_KEY = 'server_url';

export type Credentials = { serverUrl: string; email: string; password: string };

export type SessionState =
  | { status: 'loading' }
  /** The stored session could not be opened. `restoreSession` tries again. */
  | { status: 'failed'; error: unknown }
  | { status: 'signed_out'; lastServerUrl: string | null; wasSessionRejected: boolean }
  | { status: 'signed_in'; account: Account };

export type SessionManager = {
  state: StoreApi<SessionState>;
  /** Opens the stored session, if there is one. It needs no connection. */
  restoreSession(): Promise<void>;
  /** `serverUrl` has no trailing slash. Throws `ApiError` or `NetworkError`. */
  signIn(credentials: Credentials): Promise<void>;
  /** Removes the account's data from the device, unless some of it is unsynced. */
  signOut(): Promise<void>;
};

export async function hasUnsyncedWork(reader: Reader): Promise<boolean> {
  const { unsynced_count } = await countUnsynced(reader);
  return unsynced_count > 0 || (await reader.selectRow('SELECT 1 FROM drafts')) !== null;
}

/** `onAccountOpened` starts what runs in the background, such as the sync engine. */
export function createSessionManager(
  services: CoreServices,
  onAccountOpened: (account: Account) => void,
): SessionManager {
  const state = createStore<SessionState>(() => ({ status: 'loading' }));
  // Transitions run one at a time, so a sign-in never opens a database that a sign-out is still deleting.
  const mutex = new Mutex();

  async function startSession(serverUrl: string, session: Session): Promise<void> {
    const account: Account = await openAccount(services, {
      serverUrl,
      session,
      saveSession: (newSession) => storeSession(serverUrl, newSession),
      // The data stays: the token may be unknown because the server was restored and needs this device's changes.
      onSessionRejected: () => void mutex.runExclusive(() => endSession(account, true)),
    });
    onAccountOpened(account);
    state.setState({ status: 'signed_in', account }, true);
  }

  function storeSession(serverUrl: string, session: Session): Promise<void> {
    return services.secureStorage.setItem(SESSION_KEY, JSON.stringify({ serverUrl, session }));
  }

  function findAccount(): Account | null {
    const current = state.getState();
    return current.status === 'signed_in' ? current.account : null;
  }

  async function endSession(account: Account, wasSessionRejected: boolean): Promise<void> {
    if (findAccount() !== account) return;
    // The session is gone before Sign-in shows, so closing the app then does not sign the user back in.
    await services.secureStorage.removeItem(SESSION_KEY);
    state.setState({ status: 'signed_out', lastServerUrl: account.serverUrl, wasSessionRejected }, true);
    await account.close();
    // A refresh that was in flight may have stored it again.
    await services.secureStorage.removeItem(SESSION_KEY);
  }

  async function restoreSession(): Promise<void> {
    if (findAccount() !== null) return;
    try {
      const stored = await services.secureStorage.getItem(SESSION_KEY);
      const lastServerUrl = await services.settingsStorage.getItem(SERVER_URL_KEY);
      // The iOS keychain outlives an uninstall, so a session without settings is from an earlier installation.
      if (stored === null || lastServerUrl === null) {
        state.setState({ status: 'signed_out', lastServerUrl, wasSessionRejected: false }, true);
        return;
      }
      const { serverUrl, session } = JSON.parse(stored) as { serverUrl: string; session: Session };
      await startSession(serverUrl, session);
    } catch (error) {
      state.setState({ status: 'failed', error }, true);
    }
  }

  async function signIn({ serverUrl, email, password }: Credentials): Promise<void> {
    if (findAccount() !== null) return;
    const client = createPublicClient(services.network, serverUrl);
    const session = await getData(client.POST('/auth/login', { body: { email, password } }));
    await services.settingsStorage.setItem(SERVER_URL_KEY, serverUrl);
    await storeSession(serverUrl, session);
    await startSession(serverUrl, session);
  }

  async function signOut(): Promise<void> {
    const account = findAccount();
    if (account === null) return;
    const shouldKeepData = await account.database.read(hasUnsyncedWork);
    await endSession(account, false);
    if (!shouldKeepData) await deleteAccountData(services, account.key);
    // Signing out works offline too. The token is then only forgotten, and expires on the server.
    const { refresh_token } = account.api.getSession();
    createPublicClient(services.network, account.serverUrl)
      .POST('/auth/logout', { body: { refresh_token } })
      .catch(() => undefined);
  }

  return {
    state,
    restoreSession: () => mutex.runExclusive(restoreSession),
    signIn: (credentials) => mutex.runExclusive(() => signIn(credentials)),
    signOut: () => mutex.runExclusive(signOut),
  };
}
