import { RuleError } from '@/domain/changes/rule-error';
import { TABLE_STREAMS } from '@/domain/rows';

import type { Routes } from '../route';
import { findOwningTask, getAccess } from '../visibility';

export const PULL_ROUTES: Routes = {
  /** The fake's data is small, so every pull is one page. */
  'GET /sync': async ({ url, requireCaller }) => {
    const caller = await requireCaller();
    const stream = url.searchParams.get('stream');
    const [role, revisionText] = (url.searchParams.get('since') || `${caller.actor.role}.0`).split('.');
    const revision = Number(revisionText);
    if (!Number.isInteger(revision)) throw new RuleError('invalid_request', { field: 'since' });
    const entries = await caller.store.listEntries();
    const lastRevision = Math.max(...entries.map((entry) => entry.revision));
    if (role !== caller.actor.role || revision > lastRevision) throw new RuleError('cursor_expired');

    const tables: Record<string, object[]> = {};
    const removed_ids: Record<string, string[]> = {};
    for (const entry of entries) {
      // Notes and photos follow their task, so that they reach a new assignee and leave the old one.
      const isChanged =
        Math.max(entry.revision, findOwningTask(caller.store, entry)?.revision ?? 0) > revision;
      const access = getAccess(caller, entry);
      if (!isChanged || access === 'none' || (stream && TABLE_STREAMS[entry.table] !== stream)) continue;
      if (access === 'current' && !entry.isDeleted) (tables[entry.table] ??= []).push(entry.row);
      else if (revision > 0) (removed_ids[entry.table] ??= []).push(entry.row.id);
    }
    return Response.json({
      tables,
      removed_ids,
      cursor: `${role}.${lastRevision}`,
      has_more: false,
      progress_ratio: 1,
      server_time: new Date().toISOString(),
    });
  },
};
