import type { Reader } from '@/db/database';
import type { PhotoUpload } from '@/db/photos/photo-uploads';
import { listPendingChanges } from '@/db/sync/pending-changes';
import { findRecordNames, type RecordNames } from '@/db/sync/record-names';
import type { PendingChange } from '@/domain/changes/change';
import { listReferencedIds } from '@/domain/changes/find-dependants';
import type { Schemas } from '@/domain/rows';

export type RefusedChanges = {
  changes: PendingChange[];
  names: RecordNames;
  /** The custom fields by category id, for the labels of conflicting values. */
  fieldsByCategory: Partial<Record<string, Schemas['FormField'][]>>;
  hasMore: boolean;
};

/** `subject_id` is the record that users know the photo by. */
export type QueuedUpload = PhotoUpload & { subject_id: string };

export type WaitingWork = {
  changes: PendingChange[];
  uploads: QueuedUpload[];
  names: RecordNames;
  hasMore: boolean;
};

function listMentionedIds({ record_id, subject_id, payload, problem }: PendingChange): unknown[] {
  return [
    record_id,
    subject_id,
    problem?.changed_by_user_id,
    ...listReferencedIds({ payload }),
    ...listReferencedIds({ payload: problem?.current_row ?? {} }),
  ];
}

async function getFieldsByCategory(reader: Reader): Promise<RefusedChanges['fieldsByCategory']> {
  const rows = await reader.selectRows<{ id: string; fields: Schemas['FormField'][] }>(
    `SELECT categories.id, form_templates.fields
     FROM categories JOIN form_templates ON form_templates.id = categories.form_template_id`,
  );
  return Object.fromEntries(rows.map(({ id, fields }) => [id, fields]));
}

/** The first `limit` conflicts and rejected changes, with the names of the records that they mention. */
export async function getRefusedChanges(
  reader: Reader,
  limit: number,
  subjectId: string | null = null,
): Promise<RefusedChanges> {
  const changes = await reader.selectRows<PendingChange>(
    `SELECT * FROM pending_changes WHERE state IN ('conflict', 'rejected') AND subject_id = coalesce(?, subject_id)
     ORDER BY sequence LIMIT ?`,
    [subjectId, limit + 1],
  );
  return {
    changes: changes.slice(0, limit),
    names: await findRecordNames(reader, changes.flatMap(listMentionedIds)),
    fieldsByCategory: changes.length === 0 ? {} : await getFieldsByCategory(reader),
    hasMore: changes.length > limit,
  };
}

/** The first `limit` queued changes and the first `limit` photos, failed photos first. */
export async function getWaitingWork(reader: Reader, limit: number): Promise<WaitingWork> {
  const changes = await listPendingChanges(reader, ['queued'], limit + 1);
  const uploads = await reader.selectRows<QueuedUpload>(
    `SELECT *, coalesce(
       (SELECT subject_id FROM pending_changes WHERE photo_parent_id = photo_uploads.parent_id), parent_id
     ) AS subject_id
     FROM photo_uploads WHERE state IN ('pending', 'failed')
     ORDER BY state = 'failed' DESC, rowid LIMIT ?`,
    [limit + 1],
  );
  const ids = [...changes.flatMap(listMentionedIds), ...uploads.map((upload) => upload.subject_id)];
  return {
    changes: changes.slice(0, limit),
    uploads: uploads.slice(0, limit),
    names: await findRecordNames(reader, ids),
    hasMore: changes.length > limit || uploads.length > limit,
  };
}
