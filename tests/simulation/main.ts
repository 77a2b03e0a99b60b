import { parseArgs } from 'node:util';

import { runScript } from '@/dev/scripts/run-script';
import { startGoServer } from '@/tests/support/go-server';

import { applyMutation, MUTATIONS, type MutationName } from './mutations';
import { runSimulation } from './run-simulation';

const MAX_PRINTED_VIOLATIONS = 10;

runScript(async () => {
  const { values } = parseArgs({
    options: {
      seed: { type: 'string', default: '1' },
      actions: { type: 'string', default: '100000' },
      without: { type: 'string' },
    },
  });
  if (values.without !== undefined) {
    if (!(values.without in MUTATIONS))
      throw new Error(`--without must be one of ${Object.keys(MUTATIONS).join(', ')}`);
    applyMutation(values.without as MutationName);
  }

  const server = await startGoServer();
  try {
    const { violations, ...counts } = await runSimulation(
      server,
      Number(values.seed),
      Number(values.actions),
    );
    console.table({ ...counts, violationCount: violations.length });
    if (violations.length > 0) throw new Error(violations.slice(0, MAX_PRINTED_VIOLATIONS).join('\n'));
  } finally {
    await server.stop();
  }
});
