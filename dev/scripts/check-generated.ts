import { execFileSync } from 'node:child_process';
import { existsSync, readFileSync } from 'node:fs';

import { runCommand, runScript } from './run-script';

function readSourceFiles(): Map<string, string> {
  const paths = execFileSync(
    'git',
    ['ls-files', '--cached', '--others', '--exclude-standard', 'server', 'services/api'],
    { encoding: 'utf8' },
  );
  return new Map(
    paths
      .split('\n')
      .filter(existsSync)
      .map((filePath) => [filePath, readFileSync(filePath, 'utf8')]),
  );
}

// Compares the files before and after, so that uncommitted work does not count as stale.
runScript(() => {
  const previousFiles = readSourceFiles();
  runCommand('npm', ['run', 'generate']);
  const stalePaths = [...readSourceFiles()]
    .filter(([filePath, content]) => previousFiles.get(filePath) !== content)
    .map(([filePath]) => filePath);
  if (stalePaths.length > 0)
    throw new Error(`Generated code was stale, and is now updated: ${stalePaths.join(', ')}`);
});
