import type { Reader } from '@/db/database';

/** A run or a take that can be exported. */
export type ExportSource = { id: string; name: string; created_at: string };

const QUERIES = {
  run: 'SELECT id, name, created_at FROM verification_runs ORDER BY created_at DESC',
  take: `SELECT stock_takes.id, coalesce(locations.name, '') AS name, stock_takes.created_at
         FROM stock_takes LEFT JOIN locations ON locations.id = stock_takes.location_id
         WHERE stock_takes.status <> 'rejected' ORDER BY stock_takes.created_at DESC`,
};

export function listExportSources(reader: Reader, type: keyof typeof QUERIES): Promise<ExportSource[]> {
  return reader.selectRows(QUERIES[type], []);
}
