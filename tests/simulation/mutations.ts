import { mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

/** Defects that the simulation must detect, as replacements in the server's source. */
export const MUTATIONS = {
  idempotency: {
    file: 'server/internal/changes/push.go',
    original: 'result.RowsAffected() == 0',
    replacement: 'result.RowsAffected() < 0',
  },
  // The counter is incremented outside the transaction, so its lock is released before the write.
  'counter-lock': {
    file: 'server/internal/database/write.go',
    original: 'err := tx.QueryRow(ctx,',
    replacement: 'err := db.(Querier).QueryRow(ctx,',
  },
};

export type MutationName = keyof typeof MUTATIONS;

/** Makes every later Go build of this process use the mutated source. The files in the checkout stay as they are. */
export function applyMutation(name: MutationName): void {
  const { file, original, replacement } = MUTATIONS[name];
  const source = readFileSync(file, 'utf8');
  if (!source.includes(original)) throw new Error(`${file} no longer contains ${JSON.stringify(original)}`);
  const mutatedPath = path.resolve('build', `${name}.go.mutated`);
  const overlayPath = path.resolve('build', `${name}-overlay.json`);
  mkdirSync('build', { recursive: true });
  writeFileSync(mutatedPath, source.replace(original, replacement));
  writeFileSync(overlayPath, JSON.stringify({ Replace: { [path.resolve(file)]: mutatedPath } }));
  process.env.GOFLAGS = `${process.env.GOFLAGS ?? ''} -overlay=${overlayPath}`;
}
