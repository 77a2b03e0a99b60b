// Runs SQLite for the preview. expo-sqlite's own web build lacks FTS5.
import initialiseSqlite from './sqlite/sqlite3.mjs';

const POOL_DIRECTORY = 'sqlite-pool';
// A database, its journal and temporary files each take one file of the pool.
const FILES_PER_DATABASE = 4;
const LOCK_POLL_INTERVAL_MS = 50;

// SQLite warns that its other OPFS driver, which the preview does not use, is unavailable.
globalThis.sqlite3ApiConfig = { warn: () => undefined };

async function assertUnlocked(handle) {
  if (handle.kind === 'file') (await handle.createSyncAccessHandle()).close();
  else for await (const child of handle.values()) await assertUnlocked(child);
}

// After a reload the previous worker can hold the files a little longer, and the pool deletes its data when it
// fails to open them. A second tab waits here until the first one closes.
async function waitForPoolRelease() {
  const rootDirectory = await navigator.storage.getDirectory();
  const poolDirectory = await rootDirectory.getDirectoryHandle(POOL_DIRECTORY, { create: true });
  for (;;) {
    try {
      return await assertUnlocked(poolDirectory);
    } catch (error) {
      if (error.name !== 'NoModificationAllowedError') throw error;
      await new Promise((resolve) => setTimeout(resolve, LOCK_POLL_INTERVAL_MS));
    }
  }
}

async function openPool() {
  const [sqlite] = await Promise.all([initialiseSqlite(), waitForPoolRelease()]);
  return sqlite.installOpfsSAHPoolVfs({ directory: POOL_DIRECTORY });
}

const poolPromise = openPool();
const databases = new Map();

const operations = {
  async open(pool, { name }) {
    await pool.reserveMinimumCapacity(pool.getFileCount() + FILES_PER_DATABASE);
    if (!databases.has(name)) databases.set(name, new pool.OpfsSAHPoolDb(`/${name}`));
  },
  execute(pool, { name, sql, parameters }) {
    if (!databases.has(name)) throw new Error(`Database ${name} is closed`);
    return databases.get(name).exec({ sql, bind: parameters, rowMode: 'object', returnValue: 'resultRows' });
  },
  close(pool, { name }) {
    databases.get(name)?.close();
    databases.delete(name);
  },
  delete(pool, { name }) {
    pool.unlink(`/${name}`);
  },
};

self.onmessage = async ({ data: request, ports: [replyPort] }) => {
  try {
    replyPort.postMessage({ rows: await operations[request.operation](await poolPromise, request) });
  } catch (error) {
    replyPort.postMessage({ errorMessage: error.message });
  }
};
