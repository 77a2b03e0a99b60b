import { findRow, findRows } from '@/db/rows';
import { listPendingChanges } from '@/db/sync/pending-changes';
import type { ChangeInput, PendingChange } from '@/domain/changes/change';
import type { RowFilter } from '@/domain/changes/change-handler';
import type { Row, TableName } from '@/domain/rows';
import type { Account } from '@/services/account/open-account';
import {
  createSessionManager,
  type Credentials,
  type SessionManager,
} from '@/services/account/session-manager';
import { createNodeServices, type NodeServices } from '@/tests/support/node-services';

/** The app without its screens. It syncs only when told to, so a test decides the order of events. */
export class TestDevice {
  session: SessionManager;

  constructor(readonly services: NodeServices = createNodeServices()) {
    this.session = createSessionManager(services, () => undefined);
  }

  /** Signs in and completes the first download. */
  static async signIn(credentials: Credentials, services?: NodeServices): Promise<TestDevice> {
    const device = new TestDevice(services);
    await device.session.signIn(credentials);
    await device.sync();
    return device;
  }

  get account(): Account {
    const state = this.session.state.getState();
    if (state.status !== 'signed_in') throw new Error(`Expected status signed_in, got ${state.status}`);
    return state.account;
  }

  queueChanges(...changes: ChangeInput[]): Promise<void> {
    return this.account.queueChanges({ changes });
  }

  /** Throws when the sync fails. Call `account.sync.syncNow` where a failure is expected. */
  async sync(): Promise<void> {
    const { sync } = this.account;
    await sync.syncNow();
    const { failureCode } = sync.activity.getState();
    if (failureCode !== null) throw new Error(`Sync failed with ${failureCode}`);
  }

  /** Keeps only what a killed app keeps: its storage. */
  async restart(): Promise<void> {
    await this.account.close();
    await this.reopen();
  }

  /** Starts the app on its storage, after its account was closed. */
  async reopen(): Promise<void> {
    this.session = createSessionManager(this.services, () => undefined);
    await this.session.restoreSession();
  }

  async getRow<Table extends TableName>(table: Table, id: string): Promise<Row<Table>> {
    const row = await this.account.database.read((reader) => findRow(reader, table, id));
    if (row === null) throw new Error(`Table ${table} has no row ${id}`);
    return row;
  }

  findRows<Table extends TableName>(table: Table, filter: RowFilter<Table> = {}): Promise<Row<Table>[]> {
    return this.account.database.read((reader) => findRows(reader, table, filter));
  }

  /** The changes that the server has not accepted. */
  listPendingChanges(): Promise<PendingChange[]> {
    return this.account.database.read(listPendingChanges);
  }
}
