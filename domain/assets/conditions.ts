import type { Condition } from '@/domain/rows';

/** From best to worst. */
export const CONDITIONS: readonly Condition[] = ['new', 'good', 'fair', 'poor', 'broken'];
