import { DEMO_LOGINS, DEMO_ORGANISATION } from '../demo/demo-logins';
import { createOrganisationWithLogins, type ServerAddress } from './create-organisation';

export async function createDemoOrganisation(server: ServerAddress): Promise<void> {
  await createOrganisationWithLogins(server, DEMO_ORGANISATION, DEMO_LOGINS);
}
