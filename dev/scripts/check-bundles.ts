import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { runCommand, runScript } from './run-script';

const OUTPUT_DIRECTORY = 'build/bundles';
const PLATFORMS = ['ios', 'android'];

/** Returns the bundled source paths, relative to the repository root. */
function listBundledSources(platform: string): string[] {
  const bundleDirectory = path.join(OUTPUT_DIRECTORY, '_expo/static/js', platform);
  return readdirSync(bundleDirectory)
    .filter((fileName) => fileName.endsWith('.hbc.map'))
    .flatMap(
      (fileName): string[] => JSON.parse(readFileSync(path.join(bundleDirectory, fileName), 'utf8')).sources,
    )
    .map((source) => source.replace(process.cwd(), '').replace(/^\//, ''));
}

runScript(() => {
  const platformFlags = PLATFORMS.map((platform) => `--platform=${platform}`);
  runCommand('expo', ['export', ...platformFlags, `--output-dir=${OUTPUT_DIRECTORY}`, '--source-maps']);

  for (const platform of PLATFORMS) {
    const sources = listBundledSources(platform);
    if (!sources.includes('index.ts')) throw new Error(`The ${platform} source map does not list index.ts`);
    const developmentSources = sources.filter((source) => /^(dev|tests)\//.test(source));
    if (developmentSources.length > 0) {
      throw new Error(`The ${platform} bundle contains development code: ${developmentSources.join(', ')}`);
    }
    console.log(`The ${platform} bundle has ${sources.length} modules, none from dev/ or tests/.`);
  }
});
