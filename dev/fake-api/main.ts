import { DEMO_LOGINS, DEMO_ORGANISATION } from '../demo/demo-logins';
import { inviteLogins } from '../demo/invite-logins';
import { seedDemoData } from '../demo/seed-demo-data';
import { API_PORT } from '../dev-ports';
import { runScript } from '../scripts/run-script';
import { NETWORK_MODES, startFakeApi } from './start-fake-api';

runScript(async () => {
  const { url, accounts } = await startFakeApi(API_PORT);
  await accounts.createOrganisation(DEMO_ORGANISATION, DEMO_LOGINS.supervisor);
  await seedDemoData(await inviteLogins(url, DEMO_LOGINS));
  console.log(
    `Fake API at ${url}. Switch it with: curl -X POST ${url}/dev/network/<${NETWORK_MODES.join('|')}>`,
  );
});
