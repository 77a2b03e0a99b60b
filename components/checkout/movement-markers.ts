import type { IconName } from '@/components/ui/Icon';
import type { Tone } from '@/constants/theme';
import type { Movement } from '@/domain/rows';

export const MOVEMENT_MARKERS: Record<Movement['kind'], { icon: IconName; tone: Tone }> = {
  register: { icon: 'pricetag-outline', tone: 'brand' },
  check_out: { icon: 'log-out-outline', tone: 'info' },
  check_in: { icon: 'log-in-outline', tone: 'success' },
  move: { icon: 'swap-horizontal', tone: 'brand' },
  extend: { icon: 'calendar-outline', tone: 'warning' },
  verify: { icon: 'shield-checkmark-outline', tone: 'brand' },
  dispose: { icon: 'archive-outline', tone: 'neutral' },
};
