import { execFileSync } from 'node:child_process';
import { statSync, utimesSync } from 'node:fs';

import { context as createEsbuildContext } from 'esbuild';

const BUILD_DIRECTORY = 'dev/dist';
const INDEX_PATH = `${BUILD_DIRECTORY}/index.html`;
const UNBUNDLED_PATH_PATTERN = /^(tests|server|docs|dev\/(scripts|server|fake-api))\/|\.(spec\.tsx?|md)$/;

function getModifiedTime(filePath: string): number | undefined {
  return statSync(filePath, { throwIfNoEntry: false })?.mtimeMs;
}

function isBuildCurrent(): boolean {
  const buildTime = getModifiedTime(INDEX_PATH) ?? 0;
  return execFileSync('git', ['ls-files', '--cached', '--others', '--exclude-standard'], { encoding: 'utf8' })
    .split('\n')
    .filter((filePath) => !UNBUNDLED_PATH_PATTERN.test(filePath))
    .every((filePath) => (getModifiedTime(filePath) ?? 0) < buildTime);
}

/** Exports the preview, unless no bundled file has changed since the last export. */
export function buildPreview(): void {
  if (isBuildCurrent()) return;
  console.log('Building the preview…');
  const startTime = new Date();
  execFileSync('npx', ['expo', 'export', '--platform=web', '--no-minify'], { cwd: 'dev', stdio: 'pipe' });
  // A file that was edited during the export must count as newer than it.
  utimesSync(INDEX_PATH, startTime, startTime);
}

/** Serves the export on a free port. Unknown paths get the index page, so that routes load directly. */
export async function servePreview(): Promise<{ url: string; stop(): Promise<void> }> {
  const context = await createEsbuildContext({});
  const { port } = await context.serve({
    host: '127.0.0.1',
    port: 0,
    servedir: BUILD_DIRECTORY,
    fallback: INDEX_PATH,
  });
  return { url: `http://127.0.0.1:${port}`, stop: () => context.dispose() };
}
