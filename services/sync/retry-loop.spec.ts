import { createRetryLoop, getBackoffDelay } from '@/services/sync/retry-loop';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it('folds the requests made during a run into one more run', async () => {
  const task = jest.fn(async () => null);
  const loop = createRetryLoop(task);
  await Promise.all([loop.requestRun(), loop.requestRun(), loop.requestRun()]);

  expect(task).toHaveBeenCalledTimes(2);
});

it('runs a failed task again after a backoff', async () => {
  const task = jest.fn(async () => null).mockRejectedValueOnce(new Error('Failed'));
  await createRetryLoop(task).requestRun();
  await jest.advanceTimersByTimeAsync(1000);

  expect(task).toHaveBeenCalledTimes(2);
});

it('runs nothing after it is stopped', async () => {
  const task = jest.fn(async () => 1000);
  const loop = createRetryLoop(task);
  await loop.requestRun();
  await loop.stop();
  await jest.advanceTimersByTimeAsync(5000);

  expect(task).toHaveBeenCalledTimes(1);
});

it('never waits longer than a minute', () => {
  expect(getBackoffDelay(5000)).toBeLessThanOrEqual(60_000);
});
