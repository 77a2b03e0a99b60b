import type { Problem, Schemas, TableName } from '@/domain/rows';

type EmptyPayload = Record<string, never>;

/** The payload of each change type, keyed by `<table>.<op>`. */
export type ChangePayloads = {
  'organisations.update': Schemas['OrganisationUpdate'];
  'user_profiles.insert': Schemas['UserProfileInsert'];
  'user_profiles.update': Schemas['UserProfileUpdate'];
  'locations.insert': Schemas['LocationInsert'];
  'locations.update': Schemas['LocationUpdate'];
  'categories.insert': Schemas['CategoryInsert'];
  'categories.update': Schemas['CategoryUpdate'];
  'form_templates.insert': Schemas['FormTemplateInsert'];
  'form_templates.update': Schemas['FormTemplateUpdate'];
  'cost_centres.insert': Schemas['CostCentreInsert'];
  'cost_centres.update': Schemas['CostCentreUpdate'];
  'assets.insert': Schemas['AssetInsert'];
  'assets.update': Schemas['AssetUpdate'];
  'assets.delete': EmptyPayload;
  'movements.insert': Schemas['MovementInsert'];
  'photos.delete': EmptyPayload;
  'tasks.insert': Schemas['TaskInsert'];
  'tasks.update': Schemas['TaskUpdate'];
  'task_notes.insert': Schemas['TaskNoteInsert'];
  'verification_runs.insert': Schemas['VerificationRunInsert'];
  'verification_runs.update': Schemas['VerificationRunUpdate'];
  'verification_items.insert': Schemas['VerificationItemInsert'];
  'verification_items.delete': EmptyPayload;
  'stock_items.insert': Schemas['StockItemInsert'];
  'stock_items.update': Schemas['StockItemUpdate'];
  'stock_takes.insert': Schemas['StockTakeInsert'];
  'stock_takes.update': Schemas['StockTakeUpdate'];
  'stock_counts.insert': Schemas['StockCountInsert'];
};

export type ChangeType = keyof ChangePayloads;
export type FieldValues = Record<string, unknown>;

/** What a screen asks to be queued. */
export type ChangeInput<Type extends ChangeType = ChangeType> = {
  [Key in Type]: {
    type: Key;
    record_id: string;
    payload: ChangePayloads[Key];
    /** The row as the user saw it when the form opened. Defaults to the row as it is now. */
    base_row?: FieldValues & { version: number };
  };
}[Type];

export type Change<Type extends ChangeType = ChangeType> = {
  [Key in Type]: {
    id: string;
    type: Key;
    record_id: string;
    occurred_at: string;
    base_version: number | null;
    base_values: FieldValues | null;
    payload: ChangePayloads[Key];
  };
}[Type];

/**
 * A change goes from `queued` to `sent` when the server accepts it, and to `confirmed` when a later pull has
 * delivered its result. `conflict` and `rejected` wait for the user.
 */
export type ChangeState = 'queued' | 'sent' | 'confirmed' | 'conflict' | 'rejected';

export type PendingChange = Change & {
  sequence: number;
  state: ChangeState;
  /** The record on whose row the state shows, such as the asset of a movement. */
  subject_id: string;
  /** How many times the server answered 500 to this change alone. */
  failure_count: number;
  problem: Problem | null;
};

export function splitChangeType(type: ChangeType): { table: TableName; op: Schemas['ChangeOperation'] } {
  const [table, op] = type.split('.') as [TableName, Schemas['ChangeOperation']];
  return { table, op };
}

const FAILING_THRESHOLD = 3;

/** A failing change keeps being retried, but no longer holds back unrelated changes. */
export function isFailingChange(change: Pick<PendingChange, 'state' | 'failure_count'>): boolean {
  return change.state === 'queued' && change.failure_count >= FAILING_THRESHOLD;
}

export function isRefusedChange(change: Pick<PendingChange, 'state'>): boolean {
  return change.state === 'conflict' || change.state === 'rejected';
}
