import type { SqliteService, SqlValue } from '@/services/services';

type WorkerRequest = {
  operation: 'open' | 'execute' | 'close' | 'delete';
  name: string;
  sql?: string;
  parameters?: readonly SqlValue[];
};

/** Runs SQLite in public/sqlite-worker.js, with its files in the origin's private file system. */
export function createSqliteStandIn(): SqliteService {
  const worker = new Worker('/sqlite-worker.js', { type: 'module' });

  function callWorker<Result = void>(request: WorkerRequest): Promise<Result> {
    return new Promise((resolve, reject) => {
      const { port1: replyPort, port2: workerPort } = new MessageChannel();
      replyPort.onmessage = ({ data }: MessageEvent<{ rows: Result; errorMessage?: string }>) => {
        replyPort.close();
        if (data.errorMessage === undefined) resolve(data.rows);
        else reject(new Error(data.errorMessage));
      };
      worker.postMessage(request, [workerPort]);
    });
  }

  return {
    async openDatabase(name) {
      await callWorker({ operation: 'open', name });
      return {
        executeScript: (sql) => callWorker({ operation: 'execute', name, sql }),
        execute: (sql, parameters) => callWorker({ operation: 'execute', name, sql, parameters }),
        selectRows: (sql, parameters) => callWorker({ operation: 'execute', name, sql, parameters }),
        close: () => callWorker({ operation: 'close', name }),
      };
    },
    deleteDatabase: (name) => callWorker({ operation: 'delete', name }),
  };
}
