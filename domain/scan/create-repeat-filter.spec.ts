import { createRepeatFilter, REPEAT_INTERVAL_MS } from '@/domain/scan/create-repeat-filter';

it('reports a label once for as long as it stays in view', () => {
  const isNewScan = createRepeatFilter();

  expect([0, 1000, 2000, 3000].map((time) => isNewScan('A', time))).toEqual([true, false, false, false]);
});

it('reports each of two alternating labels once', () => {
  const isNewScan = createRepeatFilter();

  expect(['A', 'B', 'A', 'B'].map((code, time) => isNewScan(code, time))).toEqual([true, true, false, false]);
});

it('reports a label again after it was out of view', () => {
  const isNewScan = createRepeatFilter();
  isNewScan('A', 0);

  expect(isNewScan('A', REPEAT_INTERVAL_MS)).toBe(true);
});
