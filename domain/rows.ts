import type { components } from '@/services/api/schema';

export type Schemas = components['schemas'];
export type TableName = keyof Schemas['SyncTables'];
export type Row<Table extends TableName> = NonNullable<Schemas['SyncTables'][Table]>[number];

export type Asset = Schemas['Asset'];
export type AssetEdit = Schemas['AssetEdit'];
export type AssetStatus = Schemas['AssetStatus'];
export type Category = Schemas['Category'];
export type Condition = Schemas['Condition'];
export type ErrorCode = Schemas['ErrorCode'];
export type FormField = Schemas['FormField'];
export type FormTemplate = Schemas['FormTemplate'];
export type Location = Schemas['Location'];
export type Movement = Schemas['Movement'];
export type Organisation = Schemas['Organisation'];
export type Photo = Schemas['Photo'];
export type Problem = Schemas['Problem'];
export type Role = Schemas['Role'];
export type StockBalance = Schemas['StockBalance'];
export type StockCount = Schemas['StockCount'];
export type StockItem = Schemas['StockItem'];
export type StockTake = Schemas['StockTake'];
export type StockTransaction = Schemas['StockTransaction'];
export type SyncStream = Schemas['SyncStream'];
export type Task = Schemas['Task'];
export type TaskNote = Schemas['TaskNote'];
export type UserProfile = Schemas['UserProfile'];
export type VerificationItem = Schemas['VerificationItem'];
export type VerificationRun = Schemas['VerificationRun'];

export const TABLE_STREAMS: Record<TableName, SyncStream> = {
  organisations: 'state',
  user_profiles: 'state',
  locations: 'state',
  categories: 'state',
  form_templates: 'state',
  cost_centres: 'state',
  assets: 'state',
  photos: 'state',
  tasks: 'state',
  task_notes: 'state',
  verification_runs: 'state',
  verification_items: 'state',
  stock_items: 'state',
  stock_balances: 'state',
  stock_takes: 'state',
  stock_counts: 'state',
  movements: 'history',
  asset_edits: 'history',
  stock_transactions: 'history',
};

export const TABLE_NAMES = Object.keys(TABLE_STREAMS) as TableName[];
