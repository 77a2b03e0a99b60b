import type { Reader } from '@/db/database';

export type RecordName = { name: string; code: string | null };
export type RecordNames = Partial<Record<string, RecordName>>;

/** What users call each of `ids`, whichever table it is in. A record without a name takes its parent's. */
export async function findRecordNames(reader: Reader, ids: readonly unknown[]): Promise<RecordNames> {
  const rows = await reader.selectRows<RecordName & { id: string }>(
    `WITH ids AS (SELECT value FROM json_each(?))
     SELECT id, description AS name, code FROM assets WHERE id IN ids
     UNION ALL SELECT id, name, code FROM stock_items WHERE id IN ids
     UNION ALL SELECT id, display_name, NULL FROM user_profiles WHERE id IN ids
     UNION ALL SELECT id, name, NULL FROM organisations WHERE id IN ids
     UNION ALL SELECT id, name, NULL FROM locations WHERE id IN ids
     UNION ALL SELECT id, name, NULL FROM categories WHERE id IN ids
     UNION ALL SELECT id, name, NULL FROM form_templates WHERE id IN ids
     UNION ALL SELECT id, name, NULL FROM cost_centres WHERE id IN ids
     UNION ALL SELECT id, name, NULL FROM verification_runs WHERE id IN ids
     UNION ALL SELECT id, title, NULL FROM tasks WHERE id IN ids
     UNION ALL SELECT note.id, tasks.title, NULL
       FROM task_notes AS note JOIN tasks ON tasks.id = note.task_id WHERE note.id IN ids
     UNION ALL SELECT take.id, locations.name, NULL
       FROM stock_takes AS take JOIN locations ON locations.id = take.location_id WHERE take.id IN ids
     UNION ALL SELECT item.id, assets.description, assets.code
       FROM verification_items AS item JOIN assets ON assets.id = item.asset_id WHERE item.id IN ids`,
    [JSON.stringify(ids.filter((id) => typeof id === 'string'))],
  );
  return Object.fromEntries(rows.map(({ id, name, code }) => [id, { name, code }]));
}
