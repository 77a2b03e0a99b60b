import { parseArgs } from 'node:util';

import { runCommand, runScript } from './run-script';

runScript(() => {
  const { values } = parseArgs({
    options: {
      area: { type: 'string' },
      scene: { type: 'string' },
      variant: { type: 'string' },
      axe: { type: 'boolean' },
    },
  });
  runCommand('playwright', ['test', '--project=screenshots'], { SCREENSHOT_OPTIONS: JSON.stringify(values) });
});
