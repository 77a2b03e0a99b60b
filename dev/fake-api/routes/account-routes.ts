import { randomUUID } from 'node:crypto';

import { addDays } from 'date-fns';

import { RuleError } from '@/domain/changes/rule-error';
import { requireRow, validateName } from '@/domain/changes/validation';
import type { Schemas, UserProfile } from '@/domain/rows';

import { buildUserProfile, normaliseEmail, type FakeAccount } from '../accounts';
import { createEmptyResponse, type Routes } from '../route';

function issueOneTimeCode(account: FakeAccount): string {
  account.oneTimeCode = randomUUID().slice(0, 8).toUpperCase();
  return account.oneTimeCode;
}

function createInvitationResponse(profile: UserProfile, account: FakeAccount): Response {
  const invitation: Schemas['Invitation'] = {
    profile,
    one_time_code: issueOneTimeCode(account),
    expires_at: addDays(Date.now(), account.password === null ? 7 : 1).toISOString(),
    is_mail_queued: false,
  };
  return Response.json(invitation, { status: 201 });
}

export const ACCOUNT_ROUTES: Routes = {
  'POST /auth/login': async ({ accounts, readJson }) => Response.json(await accounts.login(await readJson())),

  'POST /auth/refresh': async ({ accounts, readJson }) => {
    const { refresh_token } = await readJson<Schemas['RefreshTokenRequest']>();
    return Response.json(await accounts.refreshSession(refresh_token));
  },

  'POST /auth/logout': async ({ accounts, readJson }) => {
    accounts.logout((await readJson<Schemas['RefreshTokenRequest']>()).refresh_token);
    return createEmptyResponse();
  },

  'POST /auth/request-password-reset': async ({ accounts, readJson }) => {
    const email = normaliseEmail((await readJson<Schemas['PasswordResetRequest']>()).email);
    const account = accounts.accountsByEmail.get(email);
    // The terminal stands in for the mailbox.
    if (account) process.stdout.write(`One-time code for ${email}: ${issueOneTimeCode(account)}\n`);
    return createEmptyResponse(202);
  },

  'POST /auth/set-password': async ({ accounts, readJson }) => {
    const { email, one_time_code, password } = await readJson<Schemas['SetPasswordRequest']>();
    const account = accounts.accountsByEmail.get(normaliseEmail(email));
    if (account?.oneTimeCode !== one_time_code.trim().toUpperCase())
      throw new RuleError('invalid_one_time_code');
    accounts.setPassword(account, password);
    return createEmptyResponse();
  },

  'POST /auth/change-password': async ({ accounts, readJson, requireCaller }) => {
    const caller = await requireCaller();
    const { current_password, new_password } = await readJson<Schemas['ChangePasswordRequest']>();
    if (caller.account.password !== current_password)
      throw new RuleError('invalid_value', { field: 'current_password' });
    accounts.setPassword(caller.account, new_password);
    return Response.json(accounts.createSession(caller));
  },

  'POST /users': async ({ accounts, readJson, requireCaller }) => {
    const { actor, store } = await requireCaller('manageOrganisation');
    const {
      display_name,
      role,
      person_id,
      language = 'en',
      ...body
    } = await readJson<Schemas['CreateUserRequest']>();
    const email = normaliseEmail(body.email);
    validateName('display_name', display_name);
    if (!email.includes('@')) throw new RuleError('invalid_value', { field: 'email' });
    if (accounts.accountsByEmail.has(email)) throw new RuleError('duplicate_email');

    const person = person_id ? await store.findRow('user_profiles', person_id) : undefined;
    if (person === null || person?.email || person?.merged_into_id) throw new RuleError('unknown_reference');

    const base = person ?? buildUserProfile(actor.org_id, display_name, email, role);
    const profile = { ...base, display_name, email, role, language, active: true };
    await store.write(actor, new Date().toISOString(), (rows) => rows.putRows('user_profiles', [profile]));
    const account: FakeAccount = { userId: profile.id, store, password: null, oneTimeCode: null };
    accounts.accountsByEmail.set(email, account);
    return createInvitationResponse(profile, account);
  },

  'POST /users/{id}/one-time-code': async ({ accounts, id, requireCaller }) => {
    const { store } = await requireCaller('manageOrganisation');
    const profile = await requireRow(store, 'user_profiles', id);
    const account = accounts.accountsByEmail.get(profile.email ?? '');
    if (account === undefined || !profile.active) throw new RuleError('not_found');
    return createInvitationResponse(profile, account);
  },
};
