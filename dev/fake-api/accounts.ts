import { randomUUID } from 'node:crypto';

import { RuleError } from '@/domain/changes/rule-error';
import type { Role, Schemas, UserProfile } from '@/domain/rows';

import type { Login } from '../demo/demo-logins';
import { OrganisationStore } from './organisation-store';

export type FakeAccount = {
  userId: string;
  store: OrganisationStore;
  password: string | null;
  oneTimeCode: string | null;
};

export type Caller = { actor: UserProfile; account: FakeAccount; store: OrganisationStore };

export function buildUserProfile(orgId: string, displayName: string, email: string, role: Role): UserProfile {
  return {
    id: randomUUID(),
    org_id: orgId,
    display_name: displayName,
    email,
    staff_number: null,
    role,
    active: true,
    language: 'en',
    is_digest_enabled: true,
    merged_into_id: null,
    version: 1,
  };
}

export function normaliseEmail(email: string): string {
  return email.trim().toLowerCase();
}

/** The accounts and sessions of every organisation. */
export class Accounts {
  readonly accountsByEmail = new Map<string, FakeAccount>();
  private readonly accountsByAccessToken = new Map<string, FakeAccount>();
  private readonly refreshTokens = new Map<string, { account: FakeAccount; previousToken: string | null }>();

  async createOrganisation(
    { name, timeZone }: { name: string; timeZone: string },
    login: Login,
  ): Promise<void> {
    const store = new OrganisationStore();
    const profile = buildUserProfile(randomUUID(), login.displayName, login.email, 'supervisor');
    await store.write(profile, new Date().toISOString(), async (rows) => {
      await rows.putRows('organisations', [{ id: profile.org_id, name, time_zone: timeZone, version: 1 }]);
      await rows.putRows('user_profiles', [profile]);
    });
    this.accountsByEmail.set(login.email, {
      userId: profile.id,
      store,
      password: login.password,
      oneTimeCode: null,
    });
  }

  /** Null for an unknown token or a deactivated user. */
  findCaller(accessToken: string): Promise<Caller | null> {
    return findActiveCaller(this.accountsByAccessToken.get(accessToken));
  }

  async login({ email, password }: Schemas['LoginRequest']): Promise<Schemas['Session']> {
    const caller = await findActiveCaller(this.accountsByEmail.get(normaliseEmail(email)));
    if (caller === null || caller.account.password !== password) throw new RuleError('invalid_credentials');
    return this.createSession(caller);
  }

  /** A token stays valid until its successor is used. */
  async refreshSession(refreshToken: string): Promise<Schemas['Session']> {
    const entry = this.refreshTokens.get(refreshToken);
    const caller = await findActiveCaller(entry?.account);
    if (entry === undefined || caller === null) throw new RuleError('invalid_refresh_token');
    this.refreshTokens.delete(entry.previousToken ?? '');
    return this.createSession(caller, refreshToken);
  }

  logout(refreshToken: string): void {
    this.refreshTokens.delete(this.refreshTokens.get(refreshToken)?.previousToken ?? '');
    this.refreshTokens.delete(refreshToken);
  }

  /** Also ends every session of the account. */
  setPassword(account: FakeAccount, password: string): void {
    if (password.length < 8 || Buffer.byteLength(password) > 72) throw new RuleError('invalid_password');
    account.password = password;
    account.oneTimeCode = null;
    this.accountsByAccessToken.forEach(
      (owner, token) => owner === account && this.accountsByAccessToken.delete(token),
    );
    this.refreshTokens.forEach(
      (entry, token) => entry.account === account && this.refreshTokens.delete(token),
    );
  }

  createSession({ account, actor }: Caller, previousToken: string | null = null): Schemas['Session'] {
    const session = { access_token: randomUUID(), refresh_token: randomUUID(), profile: actor };
    this.accountsByAccessToken.set(session.access_token, account);
    this.refreshTokens.set(session.refresh_token, { account, previousToken });
    return session;
  }
}

async function findActiveCaller(account: FakeAccount | undefined): Promise<Caller | null> {
  const actor = await account?.store.findRow('user_profiles', account.userId);
  return account && actor?.active ? { actor, account, store: account.store } : null;
}
