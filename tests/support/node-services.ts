import { randomUUID } from 'node:crypto';

import type { CoreServices } from '@/services/services';
import { createMemoryFileStore, createMemoryStorage } from '@/tests/support/memory-storage';
import { createMemorySqlite } from '@/tests/support/node-sqlite';
import { createTestNetwork, type TestNetwork } from '@/tests/support/test-network';

export type NodeServices = CoreServices & { network: TestNetwork };

/** The services of one device: real SQLite and a real network, with its storage in memory. */
export function createNodeServices(overrides: Partial<NodeServices> = {}): NodeServices {
  return {
    sqlite: createMemorySqlite(),
    secureStorage: createMemoryStorage(),
    settingsStorage: createMemoryStorage(),
    documentFiles: createMemoryFileStore(),
    cacheFiles: createMemoryFileStore(),
    network: createTestNetwork(),
    appState: { subscribeToForeground: () => () => undefined, openSystemSettings: async () => undefined },
    getCurrentTime: () => Date.now(),
    createUuid: () => randomUUID(),
    ...overrides,
  };
}
