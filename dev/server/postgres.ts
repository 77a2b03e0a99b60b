import { existsSync, readFileSync } from 'node:fs';
import { parseEnv } from 'node:util';

import { Client, escapeIdentifier } from 'pg';

const DEFAULT_DATABASE_URL = 'postgres://postgres@localhost:5432/postgres';
const CONNECTION_TIMEOUT_MS = 5_000;

/** The database through which the scripts and tests create their own. Its role needs `CREATEDB`. */
export function getAdminDatabaseUrl(): string {
  const fileVariables: NodeJS.Dict<string> = existsSync('.env')
    ? { ...parseEnv(readFileSync('.env', 'utf8')) }
    : {};
  return process.env.DATABASE_URL ?? fileVariables.DATABASE_URL ?? DEFAULT_DATABASE_URL;
}

export function getDatabaseUrl(databaseName: string): string {
  const url = new URL(getAdminDatabaseUrl());
  url.pathname = databaseName;
  return url.href;
}

export async function queryDatabase<Row extends object>(
  databaseUrl: string,
  sql: string,
  parameters?: unknown[],
): Promise<Row[]> {
  const client = new Client({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
  });
  await client.connect().catch((error: NodeJS.ErrnoException) => {
    throw new Error(
      `Cannot connect to PostgreSQL at ${client.host}:${client.port} (${error.message || error.code}): start it, or set DATABASE_URL in .env.`,
    );
  });
  try {
    return (await client.query<Row>(sql, parameters)).rows;
  } finally {
    await client.end();
  }
}

export async function hasDatabase(databaseName: string): Promise<boolean> {
  const rows = await queryDatabase(getAdminDatabaseUrl(), 'SELECT FROM pg_database WHERE datname = $1', [
    databaseName,
  ]);
  return rows.length > 0;
}

export async function createDatabase(databaseName: string): Promise<void> {
  await queryDatabase(
    getAdminDatabaseUrl(),
    `CREATE DATABASE ${escapeIdentifier(databaseName)} TEMPLATE template0 ENCODING 'UTF8'`,
  );
}

export async function renameDatabase(oldName: string, newName: string): Promise<void> {
  await queryDatabase(
    getAdminDatabaseUrl(),
    `ALTER DATABASE ${escapeIdentifier(oldName)} RENAME TO ${escapeIdentifier(newName)}`,
  );
}

export async function dropDatabase(databaseName: string): Promise<void> {
  await queryDatabase(
    getAdminDatabaseUrl(),
    `DROP DATABASE IF EXISTS ${escapeIdentifier(databaseName)} WITH (FORCE)`,
  );
}
