import { rmSync } from 'node:fs';
import path from 'node:path';

import { DEMO_LOGINS } from '../demo/demo-logins';
import { API_PORT, PREVIEW_PORT } from '../dev-ports';
import { createDemoOrganisation } from '../server/create-demo-organisation';
import { printMail, startMailCatcher } from '../server/mail-catcher';
import {
  createDatabase,
  dropDatabase,
  getDatabaseUrl,
  hasDatabase,
  renameDatabase,
} from '../server/postgres';
import { buildServer, findFreePort, launchServer } from '../server/server-process';
import { runScript } from './run-script';

const DATABASE_NAME = 'tagstead_dev';
const DATA_DIRECTORY = 'dev/.data';
const SERVER_PATHS = {
  photoDirectory: path.resolve(DATA_DIRECTORY, 'photos'),
  logPath: path.join(DATA_DIRECTORY, 'server.log'),
};

/** Seeds under another name and then renames, so that an interrupted run leaves no half-seeded database. */
async function seedDatabase(): Promise<void> {
  console.log(`Creating the ${DATABASE_NAME} database with demo data…`);
  const seedingName = `${DATABASE_NAME}_seeding`;
  await dropDatabase(seedingName);
  await createDatabase(seedingName);
  const databaseUrl = getDatabaseUrl(seedingName);
  const server = await launchServer({ ...SERVER_PATHS, databaseUrl, port: await findFreePort() });
  try {
    await createDemoOrganisation({ url: server.url, databaseUrl });
  } finally {
    await server.terminate('SIGTERM');
  }
  await renameDatabase(seedingName, DATABASE_NAME);
}

runScript(async () => {
  const isSeeded = await hasDatabase(DATABASE_NAME);
  const port = await findFreePort(API_PORT);
  console.log('Building the server…');
  await buildServer();
  rmSync(SERVER_PATHS.logPath, { force: true });
  if (!isSeeded) await seedDatabase();

  const mailCatcher = await startMailCatcher(printMail);
  const server = await launchServer({
    ...SERVER_PATHS,
    databaseUrl: getDatabaseUrl(DATABASE_NAME),
    // A phone connects over the local network.
    host: '0.0.0.0',
    port,
    environment: {
      ...mailCatcher.environment,
      CORS_ORIGINS: `http://localhost:${PREVIEW_PORT},http://127.0.0.1:${PREVIEW_PORT}`,
    },
  });
  console.log('Mail is printed here instead of being sent.');
  console.log(`The server is ready at ${server.url} and logs to ${SERVER_PATHS.logPath}. Sign in as:`);
  for (const [role, { email, password }] of Object.entries(DEMO_LOGINS)) {
    console.log(`  ${role.padEnd(11)} ${email}  ${password}`);
  }

  for (const signal of ['SIGINT', 'SIGTERM'] as const) process.once(signal, () => server.terminate(signal));
  await server.exited;
  await mailCatcher.stop();
  console.log('The server has stopped.');
});
