import { DEMO_LOGINS, DEMO_ORGANISATION } from '../demo/demo-logins';
import { seedDemoData } from '../demo/seed-demo-data';
import { createOrganisationWithLogins, type ServerAddress } from './create-organisation';

export async function createDemoOrganisation(server: ServerAddress): Promise<void> {
  await seedDemoData(await createOrganisationWithLogins(server, DEMO_ORGANISATION, DEMO_LOGINS));
}
