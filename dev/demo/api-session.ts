import { randomUUID } from 'node:crypto';

import createClient, { type Client } from 'openapi-fetch';

import type { components, paths } from '@/services/api/schema';

import type { Login } from './demo-logins';

type Schemas = components['schemas'];
type Tables = Required<Schemas['SyncTables']>;

export type TableName = keyof Tables;
export type NewChange = Omit<Schemas['Change'], 'id'> & { id?: string };

/** A signed-in client of the public API, for seeding and for arranging and checking test data. */
export type ApiSession = {
  profile: Schemas['UserProfile'];
  /** Reaches every route. Its access token is not refreshed. */
  client: Client<paths>;
  /** Rejects unless the server applies all of `changes`. */
  pushChanges(changes: readonly NewChange[]): Promise<void>;
  /** Resolves to the id of the new row. */
  insertRow(table: TableName, payload: Record<string, unknown>): Promise<string>;
  /** Resolves to every row of `table` that this account can see. */
  pullRows<Name extends TableName>(table: Name): Promise<Tables[Name][number][]>;
};

const MAX_CHANGES_PER_REQUEST = 500;

/** Resolves to the body of a successful response, and rejects with the problem of any other. */
export async function requireData<Data>(
  request: Promise<{ data?: Data; error?: unknown; response: Response }>,
): Promise<Data> {
  const { data, error, response } = await request;
  if (!response.ok) throw new Error(`${response.url} responded ${response.status}: ${JSON.stringify(error)}`);
  return data as Data;
}

export async function openApiSession(serverUrl: string, { email, password }: Login): Promise<ApiSession> {
  const { access_token, profile } = await requireData(
    createClient<paths>({ baseUrl: serverUrl }).POST('/auth/login', { body: { email, password } }),
  );
  const client = createClient<paths>({
    baseUrl: serverUrl,
    headers: { Authorization: `Bearer ${access_token}` },
  });

  async function pushChanges(newChanges: readonly NewChange[]): Promise<void> {
    for (let index = 0; index < newChanges.length; index += MAX_CHANGES_PER_REQUEST) {
      const changes = newChanges
        .slice(index, index + MAX_CHANGES_PER_REQUEST)
        .map((change) => ({ id: randomUUID(), occurred_at: new Date().toISOString(), ...change }));
      await requireData(client.POST('/changes', { body: { changes } }));
    }
  }

  async function insertRow(table: TableName, payload: Record<string, unknown>): Promise<string> {
    const recordId = randomUUID();
    await pushChanges([{ table, record_id: recordId, op: 'insert', payload }]);
    return recordId;
  }

  async function pullRows<Name extends TableName>(table: Name): Promise<Tables[Name][number][]> {
    const rows: Tables[Name][number][] = [];
    let page: Schemas['SyncPage'] | undefined;
    do {
      page = await requireData(client.GET('/sync', { params: { query: { since: page?.cursor } } }));
      rows.push(...((page.tables as Partial<Tables>)[table] ?? []));
    } while (page.has_more);
    return rows;
  }

  return { profile, client, pushChanges, insertRow, pullRows };
}
