import { startGoServer, type GoServer } from '@/tests/support/go-server';

import { runSimulation } from './run-simulation';

const ACTION_COUNT = 700;
const TIMEOUT_MS = 180_000;

let server: GoServer;

beforeEach(async () => {
  server = await startGoServer();
}, TIMEOUT_MS);

afterEach(() => server.stop());

it.each([1, 2, 3])(
  'loses and repeats nothing under the faults of seed %i',
  async (seed) => {
    const { savedCount, violations } = await runSimulation(server, seed, ACTION_COUNT);

    expect(violations).toEqual([]);
    expect(savedCount).toBeGreaterThan(ACTION_COUNT / 3);
  },
  TIMEOUT_MS,
);
