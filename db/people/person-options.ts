import type { Reader } from '@/db/database';
import type { UserProfile } from '@/domain/rows';
import { buildSearchKeys, sortNaturally, type SearchKeys } from '@/utils/search-index';

type PersonRow = Pick<UserProfile, 'id' | 'display_name' | 'email' | 'staff_number' | 'role' | 'active'>;

export type Person = PersonRow & SearchKeys;
export type PersonOption = Person & { title: string; code?: string; subtitle: string | null };

/** The people who are not merged, by name. A search also finds their staff number and email. */
export async function listPeople(reader: Reader): Promise<Person[]> {
  const rows = await reader.selectRows<PersonRow>(
    'SELECT id, display_name, email, staff_number, role, active FROM user_profiles WHERE merged_into_id IS NULL',
  );
  const people = rows.map((row) =>
    Object.assign(row, buildSearchKeys(row.display_name, `${row.staff_number ?? ''} ${row.email ?? ''}`)),
  );
  return sortNaturally(people, ({ nameKey }) => nameKey);
}

/** The people that a picker offers, by name. */
export async function listPersonOptions(reader: Reader): Promise<PersonOption[]> {
  return (await listPeople(reader))
    .filter(({ active }) => active)
    .map((person) =>
      Object.assign(person, {
        title: person.display_name,
        code: person.staff_number ?? undefined,
        subtitle: person.email,
      }),
    );
}
