import type { Reader } from '@/db/database';
import type { UserProfile } from '@/domain/rows';
import { buildSearchKeys, sortNaturally, type SearchKeys } from '@/utils/search-index';

export type Person = Pick<UserProfile, 'id' | 'display_name' | 'email' | 'staff_number' | 'role'>;
export type PersonOption = Person & SearchKeys & { title: string; code?: string; subtitle: string | null };

/** The people that a picker offers, by name. */
export async function listPersonOptions(reader: Reader): Promise<PersonOption[]> {
  const people = await reader.selectRows<Person>(
    'SELECT id, display_name, email, staff_number, role FROM user_profiles WHERE active AND merged_into_id IS NULL',
  );
  const options = people.map((person) =>
    Object.assign(
      person,
      buildSearchKeys(person.display_name, [person.staff_number, person.email].join(' ')),
      {
        title: person.display_name,
        code: person.staff_number ?? undefined,
        subtitle: person.email,
      },
    ),
  );
  return sortNaturally(options, ({ nameKey }) => nameKey);
}
