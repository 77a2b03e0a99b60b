import { execFile, spawn } from 'node:child_process';
import { once } from 'node:events';
import { closeSync, mkdirSync, openSync, readFileSync } from 'node:fs';
import { type AddressInfo, createServer } from 'node:net';
import path from 'node:path';
import { setTimeout as delay } from 'node:timers/promises';
import { promisify } from 'node:util';

const BINARY_PATH = path.resolve('build', process.platform === 'win32' ? 'tagstead.exe' : 'tagstead');
const DEVELOPMENT_JWT_SECRET = 'development-only-secret-never-use-in-production';
const START_TIMEOUT_MS = 60_000;
const HEALTH_POLL_INTERVAL_MS = 50;

export type Environment = Record<string, string>;

export type ServerOptions = {
  databaseUrl: string;
  photoDirectory: string;
  logPath: string;
  /** Defaults to the loopback interface. */
  host?: string;
  port: number;
  environment?: Environment;
};

export type ServerProcess = {
  url: string;
  pid: number;
  /** Sends `signal` and resolves when the process has exited. */
  terminate(signal: NodeJS.Signals): Promise<void>;
  exited: Promise<unknown>;
};

const runFile = promisify(execFile);

/** Compiles the server to build/. Go skips the work when the binary is current. */
export async function buildServer(): Promise<void> {
  await runFile('go', ['-C', 'server', 'build', '-buildvcs=false', '-o', BINARY_PATH, './cmd/tagstead']);
}

function createEnvironment(databaseUrl: string, environment?: Environment): NodeJS.ProcessEnv {
  return { ...process.env, JWT_SECRET: DEVELOPMENT_JWT_SECRET, DATABASE_URL: databaseUrl, ...environment };
}

/** Runs a `tagstead` subcommand and resolves to its standard output. */
export async function runServerCommand(
  databaseUrl: string,
  commandArguments: readonly string[],
  environment?: Environment,
): Promise<string> {
  const { stdout } = await runFile(BINARY_PATH, commandArguments, {
    env: createEnvironment(databaseUrl, environment),
    maxBuffer: Infinity,
  });
  return stdout;
}

/** Resolves to `port`, or to a free port when it is 0. Rejects when `port` is in use. */
export async function findFreePort(port = 0): Promise<number> {
  const listener = createServer().listen(port, '127.0.0.1');
  await once(listener, 'listening');
  const address = listener.address() as AddressInfo;
  await once(listener.close(), 'close');
  return address.port;
}

function isHealthy(url: string): Promise<boolean> {
  return fetch(`${url}/healthz`).then(
    (response) => response.ok,
    () => false,
  );
}

/** Runs `tagstead serve` and resolves when it answers `/healthz`. */
export async function launchServer(options: ServerOptions): Promise<ServerProcess> {
  const { databaseUrl, photoDirectory, logPath, host = '127.0.0.1', port, environment } = options;
  mkdirSync(photoDirectory, { recursive: true });
  mkdirSync(path.dirname(logPath), { recursive: true });
  const logFile = openSync(logPath, 'a');
  const child = spawn(BINARY_PATH, ['serve'], {
    env: createEnvironment(databaseUrl, {
      LISTEN_ADDRESS: `${host}:${port}`,
      PHOTO_DIRECTORY: photoDirectory,
      ...environment,
    }),
    stdio: ['ignore', logFile, logFile],
  });
  closeSync(logFile);
  const exited = once(child, 'exit');
  const url = `http://127.0.0.1:${port}`;

  const deadline = Date.now() + START_TIMEOUT_MS;
  while (!(await isHealthy(url))) {
    if (child.exitCode !== null || Date.now() > deadline) {
      child.kill('SIGKILL');
      const lastLogLine = readFileSync(logPath, 'utf8').trim().split('\n').at(-1);
      throw new Error(`The server did not start on port ${port}: ${lastLogLine}`);
    }
    await delay(HEALTH_POLL_INTERVAL_MS);
  }

  async function terminate(signal: NodeJS.Signals): Promise<void> {
    child.kill(signal);
    await exited;
  }
  return { url, pid: Number(child.pid), terminate, exited };
}
