import type { Login, Role } from '../demo/demo-logins';
import { inviteLogins } from '../demo/invite-logins';
import { runServerCommand } from './server-process';

export type ServerAddress = { url: string; databaseUrl: string };

/** Creates an organisation and its supervisor through the command line, then invites the other logins. */
export async function createOrganisationWithLogins(
  server: ServerAddress,
  organisation: { name: string; timeZone: string },
  logins: Record<Role, Login>,
): ReturnType<typeof inviteLogins> {
  const { email, displayName, password } = logins.supervisor;
  await runServerCommand(
    server.databaseUrl,
    [
      'create-organisation',
      `--name=${organisation.name}`,
      `--time-zone=${organisation.timeZone}`,
      `--email=${email}`,
      `--display-name=${displayName}`,
    ],
    { TAGSTEAD_PASSWORD: password },
  );
  return inviteLogins(server.url, logins);
}
