import Fuse from 'fuse.js';

import type { Reader } from '@/db/database';
import { listTokens } from '@/domain/assets/parse-search';
import { foldText } from '@/utils/matches-search';

/** Shorter words have too many neighbours, and a different digit is a different thing. */
const CORRECTABLE_PATTERN = /^\D{4,}$/;
const MAX_LENGTH_DIFFERENCE = 2;
/** About one wrong letter in three. */
const FUSE_OPTIONS = { threshold: 0.4, ignoreLocation: true };

async function hasMatch(reader: Reader, token: string): Promise<boolean> {
  const match = await reader.selectRow('SELECT 1 FROM asset_search WHERE asset_search MATCH ? LIMIT 1', [
    `"${token}"*`,
  ]);
  return match !== null;
}

/** The indexed word with the same first letter that is closest to `token`. Among equals, the most frequent. */
async function findClosestTerm(reader: Reader, token: string): Promise<string | null> {
  const word = foldText(token);
  // Digits sort before "a", so the lower bound skips codes such as "a0142" without reading them.
  const rows = await reader.selectRows<{ term: string }>(
    `SELECT term FROM asset_search_terms
     WHERE term >= ? AND term < ? AND length(term) >= ? AND term NOT GLOB '*[0-9]*'
     ORDER BY abs(length(term) - ?), doc DESC`,
    [`${word[0]}a`, `${word[0]}\uFFFF`, word.length - MAX_LENGTH_DIFFERENCE, word.length],
  );
  const terms = rows.map(({ term }) => term);
  return new Fuse(terms, FUSE_OPTIONS).search(word)[0]?.item ?? null;
}

/** Replaces each word that no asset has with the closest one that some asset has. Null when none is replaced. */
export async function correctSearchText(reader: Reader, searchText: string): Promise<string | null> {
  const tokens = listTokens(searchText);
  const correctedTokens: string[] = [];
  for (const token of tokens) {
    const isMisspelt = CORRECTABLE_PATTERN.test(token) && !(await hasMatch(reader, token));
    correctedTokens.push((isMisspelt ? await findClosestTerm(reader, token) : null) ?? token);
  }
  return correctedTokens.some((token, index) => token !== tokens[index]) ? correctedTokens.join(' ') : null;
}
