import type { Tone } from '@/constants/theme';

export function getDueTone(remainingDayCount: number): Tone {
  if (remainingDayCount < 0) return 'danger';
  return remainingDayCount === 0 ? 'warning' : 'neutral';
}
