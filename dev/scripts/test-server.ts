import { getAdminDatabaseUrl } from '../server/postgres';
import { runCommand, runScript } from './run-script';

// Go does not read .env, so this script passes the database address on.
runScript(() => {
  const flags = process.env.GO_TEST_FLAGS?.split(' ') ?? [];
  runCommand('go', ['-C', 'server', 'test', ...flags, './...', ...process.argv.slice(2)], {
    DATABASE_URL: getAdminDatabaseUrl(),
  });
});
