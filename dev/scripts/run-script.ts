import { spawnSync } from 'node:child_process';

/** Runs a script's `main`, and reports a failure as its message instead of a stack trace. */
export function runScript(main: () => void | Promise<void>): void {
  Promise.resolve()
    .then(main)
    .catch((error: Error) => {
      console.error(error.message);
      process.exit(1);
    });
}

/** Runs `command` on this terminal, and throws when it fails. */
export function runCommand(
  command: string,
  commandArguments: readonly string[],
  environment?: NodeJS.Dict<string>,
): void {
  const { status, error } = spawnSync(command, commandArguments, {
    stdio: 'inherit',
    env: { ...process.env, ...environment },
  });
  if (status !== 0) throw new Error(`${command} failed: ${error?.message ?? `exit status ${status}`}`);
}
