import { type ApiSession, openApiSession, requireData } from './api-session';
import type { Login, Role } from './demo-logins';

/** Has the existing supervisor of `logins` invite the other two, and resolves to a session for each role. */
export async function inviteLogins(
  serverUrl: string,
  logins: Record<Role, Login>,
): Promise<Record<Role, ApiSession>> {
  const supervisor = await openApiSession(serverUrl, logins.supervisor);

  async function inviteLogin(role: Role): Promise<ApiSession> {
    const { displayName, email, password } = logins[role];
    const { one_time_code } = await requireData(
      supervisor.client.POST('/users', { body: { display_name: displayName, email, role } }),
    );
    await requireData(
      supervisor.client.POST('/auth/set-password', { body: { email, one_time_code, password } }),
    );
    return openApiSession(serverUrl, logins[role]);
  }

  const [officer, controller] = await Promise.all([inviteLogin('officer'), inviteLogin('controller')]);
  return { officer, controller, supervisor };
}
