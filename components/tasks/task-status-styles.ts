import type { IconName } from '@/components/ui/Icon';
import type { Tone } from '@/constants/theme';
import type { TaskStatus } from '@/domain/tasks/task-rules';

export const TASK_STATUS_STYLES: Record<TaskStatus, { icon: IconName; tone: Tone }> = {
  open: { icon: 'ellipse-outline', tone: 'neutral' },
  in_progress: { icon: 'play', tone: 'info' },
  done: { icon: 'checkmark', tone: 'success' },
  cancelled: { icon: 'close', tone: 'neutral' },
};
