// Jest loads this file in its global setup, where the "@/" alias does not resolve.
import { randomUUID } from 'node:crypto';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import type { ApiSession } from '../../dev/demo/api-session';
import type { Login, Role } from '../../dev/demo/demo-logins';
import { createOrganisationWithLogins, type ServerAddress } from '../../dev/server/create-organisation';
import { createDatabase, dropDatabase, getDatabaseUrl } from '../../dev/server/postgres';
import { buildServer, type Environment, findFreePort, launchServer } from '../../dev/server/server-process';

export type GoServer = ServerAddress & {
  photoDirectory: string;
  logPath: string;
  getPid(): number;
  /** Ends the process with SIGKILL and keeps its data. */
  kill(): Promise<void>;
  /** Kills the process if it runs, and starts another on the same port and data. */
  restart(): Promise<void>;
  /** Ends the process and deletes its database and photos. */
  stop(): Promise<void>;
};

export type TestOrganisation = {
  id: string;
  serverUrl: string;
  logins: Record<Role, Login>;
  api: Record<Role, ApiSession>;
};

/** Builds the server and starts it on a free port, with a new database and photo directory. */
export async function startGoServer(environment?: Environment): Promise<GoServer> {
  await buildServer();
  const databaseName = `tagstead_test_${randomUUID().replaceAll('-', '')}`;
  await createDatabase(databaseName);
  const dataDirectory = mkdtempSync(path.join(tmpdir(), 'tagstead-server-'));
  const options = {
    databaseUrl: getDatabaseUrl(databaseName),
    photoDirectory: path.join(dataDirectory, 'photos'),
    logPath: path.join(dataDirectory, 'server.log'),
    port: await findFreePort(),
    environment,
  };

  async function deleteData(): Promise<void> {
    await dropDatabase(databaseName);
    rmSync(dataDirectory, { recursive: true, force: true });
  }

  let serverProcess = await launchServer(options).catch(async (error: Error) => {
    await deleteData();
    throw error;
  });
  const kill = (): Promise<void> => serverProcess.terminate('SIGKILL');

  return {
    url: serverProcess.url,
    databaseUrl: options.databaseUrl,
    photoDirectory: options.photoDirectory,
    logPath: options.logPath,
    getPid: () => serverProcess.pid,
    kill,
    async restart() {
      await kill();
      serverProcess = await launchServer(options);
    },
    async stop() {
      await kill();
      await deleteData();
    },
  };
}

/** Makes `server` the one that `getSharedServer` returns, also in the test runner's worker processes. */
export function shareServer({ url, databaseUrl }: ServerAddress): void {
  process.env.TAGSTEAD_TEST_SERVER = JSON.stringify({ url, databaseUrl });
}

/** Returns the server that the global setup of Jest or Playwright started. */
export function getSharedServer(): ServerAddress {
  const address = process.env.TAGSTEAD_TEST_SERVER;
  if (!address) throw new Error('TAGSTEAD_TEST_SERVER is not set: pass a server from startGoServer');
  return JSON.parse(address);
}

/** One login per role, at addresses that no other test uses. */
export function buildLogins(): Record<Role, Login> {
  const domain = `${randomUUID().slice(0, 8)}.example`;
  const password = randomUUID();
  return {
    officer: { displayName: 'Olivia Hart', email: `olivia@${domain}`, password },
    controller: { displayName: 'Carlos Vega', email: `carlos@${domain}`, password },
    supervisor: { displayName: 'Sofia Brandt', email: `sofia@${domain}`, password },
  };
}

/** Creates an empty organisation with one account per role. */
export async function createOrganisation(
  server: ServerAddress = getSharedServer(),
  timeZone = 'UTC',
): Promise<TestOrganisation> {
  const logins = buildLogins();
  const api = await createOrganisationWithLogins(server, { name: 'Hillview Council', timeZone }, logins);
  return { id: api.supervisor.profile.org_id, serverUrl: server.url, logins, api };
}
