const FIRST_DELAY_MS = 1000;
const MAX_DELAY_MS = 60_000;

/** Doubles with each failure, with jitter so that devices do not return all at once. */
export function getBackoffDelay(failureCount: number): number {
  const delayMs = Math.min(MAX_DELAY_MS, FIRST_DELAY_MS * 2 ** (failureCount - 1));
  return delayMs * (0.5 + Math.random() / 2);
}

export type RetryLoop = {
  /** Runs the task now, or once more after the current run. Resolves when no run is left, and never rejects. */
  requestRun(): Promise<void>;
  /** Cancels the scheduled run and waits for the current one. */
  stop(): Promise<void>;
};

/**
 * Runs `task` one at a time. The task resolves to the delay until its next run in milliseconds, or to null for none.
 * When it rejects, it runs again after a backoff.
 */
export function createRetryLoop(task: () => Promise<number | null>): RetryLoop {
  let currentRun: Promise<void> | null = null;
  let isRequested = false;
  let isStopped = false;
  let failureCount = 0;
  let timer: ReturnType<typeof setTimeout> | undefined;

  async function runTask(): Promise<number | null> {
    try {
      const delayMs = await task();
      failureCount = 0;
      return delayMs;
    } catch {
      failureCount += 1;
      return getBackoffDelay(failureCount);
    }
  }

  async function runUntilIdle(): Promise<void> {
    let delayMs: number | null;
    do {
      isRequested = false;
      delayMs = await runTask();
    } while ((isRequested || delayMs === 0) && !isStopped);
    currentRun = null;
    if (delayMs !== null && !isStopped) timer = setTimeout(() => void requestRun(), delayMs);
  }

  async function requestRun(): Promise<void> {
    if (isStopped) return;
    clearTimeout(timer);
    isRequested = true;
    await (currentRun ??= runUntilIdle());
  }

  return {
    requestRun,
    async stop() {
      isStopped = true;
      clearTimeout(timer);
      await currentRun;
    },
  };
}
