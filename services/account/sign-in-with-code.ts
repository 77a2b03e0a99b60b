import type { Credentials, SessionManager } from '@/services/account/session-manager';
import { createPublicClient } from '@/services/api/api-client';
import { describeFailure } from '@/services/api/errors';
import type { NetworkService } from '@/services/services';

export type CodeCredentials = Credentials & { code: string };

/** Sets a password with a one-time code and signs in with it. Throws `ApiError` or `NetworkError`. */
export async function signInWithCode(
  network: NetworkService,
  sessionManager: SessionManager,
  { code, ...credentials }: CodeCredentials,
): Promise<void> {
  const { serverUrl, email, password } = credentials;
  try {
    await createPublicClient(network, serverUrl).POST('/auth/set-password', {
      body: { email, password, one_time_code: code },
    });
  } catch (error) {
    if (describeFailure(error).error_code !== 'invalid_one_time_code') throw error;
    // An earlier attempt whose response was lost has used the code and set this password.
    return sessionManager.signIn(credentials).catch(() => Promise.reject(error));
  }
  await sessionManager.signIn(credentials);
}
