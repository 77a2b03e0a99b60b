import type { Login, Role } from '../demo/demo-logins';
import { inviteLogins } from '../demo/invite-logins';
import { runServerCommand } from './server-process';

export type ServerAddress = { url: string; databaseUrl: string };

type OrganisationSettings = { name: string; timeZone: string };

/** Creates an organisation and its supervisor through the command line. */
export async function runCreateOrganisation(
  server: ServerAddress,
  organisation: OrganisationSettings,
  { email, displayName, password }: Login,
): Promise<void> {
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
}

/** Creates an organisation and its supervisor, then invites the other logins. */
export async function createOrganisationWithLogins(
  server: ServerAddress,
  organisation: OrganisationSettings,
  logins: Record<Role, Login>,
): ReturnType<typeof inviteLogins> {
  await runCreateOrganisation(server, organisation, logins.supervisor);
  return inviteLogins(server.url, logins);
}
