import type { Row, Schemas } from '@/domain/rows';

type MergeableRecord = Row<Schemas['MergeableTable']>;

export function getRecordName(record: MergeableRecord): string {
  return 'display_name' in record ? record.display_name : record.name;
}

function isAccount(record: MergeableRecord): boolean {
  return 'email' in record && record.email !== null;
}

/** The id of the only namesake that `source` can be merged into. An account merges only into an account. */
export function suggestMergeTargetId(
  source: MergeableRecord,
  namesakes: readonly MergeableRecord[],
): string | null {
  const [target, secondTarget] = isAccount(source) ? namesakes.filter(isAccount) : namesakes;
  return target && !secondTarget ? target.id : null;
}
