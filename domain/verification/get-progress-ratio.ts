/** Rounded down to a whole percent, so that a run shows 100% only when every expected asset is found. */
export function getProgressRatio(run: { found_count: number; expected_count: number }): number {
  return run.expected_count === 0 ? 0 : Math.floor((run.found_count * 100) / run.expected_count) / 100;
}
