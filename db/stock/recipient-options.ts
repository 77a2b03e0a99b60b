import type { Reader } from '@/db/database';
import { findRows } from '@/db/rows';
import { listPersonOptions } from '@/db/people/person-options';
import { buildSearchKeys, sortNaturally, type SearchKeys } from '@/utils/search-index';

export type RecipientOption = SearchKeys & {
  id: string;
  title: string;
  subtitle?: string | null;
  isCostCentre: boolean;
};

/** Cost centres, then people. `costCentreLabel` is the subtitle of each cost centre. */
export async function listRecipientOptions(
  reader: Reader,
  costCentreLabel: string,
): Promise<RecipientOption[]> {
  const costCentres = (await findRows(reader, 'cost_centres', { archived_at: null })).map(({ id, name }) => ({
    id,
    title: name,
    subtitle: costCentreLabel,
    isCostCentre: true,
    ...buildSearchKeys(name, costCentreLabel),
  }));
  const people = (await listPersonOptions(reader)).map((person) => ({ ...person, isCostCentre: false }));
  return [...sortNaturally(costCentres, ({ nameKey }) => nameKey), ...people];
}

/** The name of the person or cost centre with `id`. */
export async function findRecipientName(reader: Reader, id: string | null): Promise<string | null> {
  const row = await reader.selectRow<{ name: string }>(
    'SELECT display_name AS name FROM user_profiles WHERE id = ? UNION ALL SELECT name FROM cost_centres WHERE id = ?',
    [id, id],
  );
  return row?.name ?? null;
}
