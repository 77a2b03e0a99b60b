import type { IconName } from '@/components/ui/Icon';
import type { Tone } from '@/constants/theme';
import type { CallOutcome } from '@/domain/stock/stock-call';

export const OUTCOME_STYLES: Record<CallOutcome, { icon: IconName; tone: Tone }> = {
  applied: { icon: 'checkmark', tone: 'success' },
  unknown: { icon: 'hourglass-outline', tone: 'warning' },
  not_applied: { icon: 'alert', tone: 'danger' },
};
