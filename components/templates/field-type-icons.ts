import type { IconName } from '@/components/ui/Icon';
import type { FormField } from '@/domain/rows';

export const FIELD_TYPE_ICONS: Record<FormField['type'], IconName> = {
  text: 'text-outline',
  number: 'calculator-outline',
  date: 'calendar-outline',
  choice: 'list-outline',
  bool: 'toggle-outline',
};
