import { randomUUID } from 'node:crypto';

import type Sqlite from 'better-sqlite3';

import type { Resolution } from '@/db/sync/resolve-changes';
import type { Role, Row, TableName } from '@/domain/rows';
import type { UserAction } from '@/services/account/open-account';
import type { Credentials } from '@/services/account/session-manager';
import type { SqliteService } from '@/services/services';
import { createNodeServices } from '@/tests/support/node-services';
import { createMemorySqlite } from '@/tests/support/node-sqlite';
import { TestDevice } from '@/tests/support/test-device';

import { createNetworkFaults, type NetworkFaults } from './network-faults';
import type { Random } from './random';

/** A device with faults, and a record of its work that is kept outside the app. */
export class SimulatedDevice {
  /** The changes and photos that the app told its user were saved. */
  readonly savedChangeIds = new Set<string>();
  readonly savedPhotoIds = new Set<string>();
  /** Those that the user gave up after seeing why they were refused. */
  readonly discardedIds = new Set<string>();
  readonly app: TestDevice;
  clockErrorMs = 0;
  hasNetworkFaults = false;
  private readonly storage = createMemorySqlite();
  private readonly networkFaults: NetworkFaults;
  private createdIds: string[] = [];
  private stepsUntilKill = Infinity;

  constructor(
    readonly role: Role,
    readonly credentials: Credentials,
    readonly random: Random,
  ) {
    this.networkFaults = createNetworkFaults(random);
    const services = createNodeServices({
      sqlite: this.createKillableSqlite(),
      getCurrentTime: () => Date.now() + this.clockErrorMs,
      // The core of the app creates no ids but those of changes.
      createUuid: () => {
        this.createdIds.push(randomUUID());
        return this.createdIds.at(-1) as string;
      },
    });
    const { setItem } = services.secureStorage;
    services.secureStorage.setItem = (key, value) => this.runStep(() => setItem(key, value));
    services.network.setInterceptor((request, send) =>
      this.runStep(() => (this.hasNetworkFaults ? this.networkFaults.intercept(request, send) : send())),
    );
    this.app = new TestDevice(services);
  }

  get isKilled(): boolean {
    return this.stepsUntilKill <= 0;
  }

  /** From that step on, no statement and no request of the app has any effect. */
  scheduleKill(stepCount: number): void {
    this.stepsUntilKill = stepCount;
  }

  async restart(): Promise<void> {
    this.stepsUntilKill = 0;
    await this.app.account.close();
    this.stepsUntilKill = Infinity;
    await this.app.reopen();
  }

  async saveAction(action: UserAction): Promise<void> {
    this.createdIds = [];
    await this.app.account.queueChanges(action);
    this.createdIds.forEach((id) => this.savedChangeIds.add(id));
    action.photos?.forEach(({ id }) => this.savedPhotoIds.add(id));
  }

  async resolveChange(changeId: string, resolution: Resolution): Promise<void> {
    // A person takes longer to decide than a request can stay in flight.
    await this.networkFaults.waitForLateRequests();
    const idsBefore = this.listQueuedIds();
    try {
      await this.app.account.resolveChange(changeId, resolution);
    } finally {
      // After a kill inside the transaction, the next start would roll it back.
      if (this.getDatabase().inTransaction) this.getDatabase().exec('ROLLBACK');
      const idsAfter = new Set(this.listQueuedIds());
      idsBefore.filter((id) => !idsAfter.has(id)).forEach((id) => this.discardedIds.add(id));
    }
  }

  /** One of the last 30 rows that match, so that devices keep acting on the same records. */
  async pickRow<Table extends TableName>(table: Table, condition = 'true'): Promise<Row<Table> | undefined> {
    const rows = await this.app.account.database.read((reader) =>
      reader.selectRows<Row<Table>>(`SELECT * FROM ${table} WHERE ${condition} ORDER BY rowid DESC LIMIT 30`),
    );
    return this.random.pickItem(rows);
  }

  async stopFaults(): Promise<void> {
    this.hasNetworkFaults = false;
    this.app.services.network.setConnected(true);
    await this.networkFaults.waitForLateRequests();
    await this.restart();
  }

  private getDatabase(): Sqlite.Database {
    const [database] = this.storage.databases.values();
    if (database === undefined) throw new Error('The device has not opened its database');
    return database;
  }

  private listQueuedIds(): string[] {
    return this.getDatabase()
      .prepare(
        `SELECT id FROM pending_changes WHERE state IN ('queued', 'conflict', 'rejected')
         UNION ALL SELECT id FROM photo_uploads WHERE state IN ('pending', 'failed')`,
      )
      .pluck()
      .all() as string[];
  }

  /** A kill lands before or after the effect of a step. */
  private async runStep<Result>(step: () => Promise<Result>): Promise<Result> {
    const decrementKillCounter = (): void => {
      this.stepsUntilKill -= 1;
      if (this.isKilled) throw new Error('The app was killed');
    };
    decrementKillCounter();
    const result = await step();
    decrementKillCounter();
    return result;
  }

  private createKillableSqlite(): SqliteService {
    return {
      ...this.storage,
      openDatabase: async (name) => {
        const connection = await this.storage.openDatabase(name);
        return {
          executeScript: (sql) => this.runStep(() => connection.executeScript(sql)),
          execute: (sql, parameters) => this.runStep(() => connection.execute(sql, parameters)),
          selectRows: (sql, parameters) => this.runStep(() => connection.selectRows(sql, parameters)),
          close: connection.close,
        };
      },
    };
  }
}
