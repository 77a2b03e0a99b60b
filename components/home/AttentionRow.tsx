import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { IconName } from '@/components/ui/Icon';
import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import type { Tone } from '@/constants/theme';
import type { AttentionItem, AttentionKind } from '@/db/home/attention-items';
import { useFormat } from '@/hooks/useFormat';
import { useTimeZone } from '@/hooks/useOrganisation';

const APPEARANCES: Record<AttentionKind, { icon: IconName; tone: Tone; basePath: string }> = {
  overdue_asset: { icon: 'alarm-outline', tone: 'danger', basePath: '/asset' },
  due_task: { icon: 'checkmark-circle-outline', tone: 'warning', basePath: '/task' },
  submitted_run: { icon: 'shield-checkmark-outline', tone: 'brand', basePath: '/run' },
  submitted_take: { icon: 'clipboard-outline', tone: 'success', basePath: '/take' },
  open_run: { icon: 'shield-checkmark-outline', tone: 'info', basePath: '/run' },
};

export function AttentionRow({ item }: { readonly item: AttentionItem }): ReactElement {
  const { t } = useTranslation('home');
  const { formatDueStatus } = useFormat();
  const timeZone = useTimeZone();
  const { icon, tone, basePath } = APPEARANCES[item.kind];

  function listDetails(): (string | null)[] {
    const dueStatus = item.due_at && formatDueStatus(item.due_at, timeZone);
    switch (item.kind) {
      case 'overdue_asset':
        return [item.related_name && t('attention.withHolder', { name: item.related_name }), dueStatus];
      case 'due_task':
        return [dueStatus, item.related_name];
      case 'submitted_run':
        return [t('attention.submittedRun')];
      case 'submitted_take':
        return [t('attention.submittedTake')];
      case 'open_run':
        return [
          t('attention.runProgress', { found: item.found_count, expected: item.expected_count }),
          dueStatus,
        ];
    }
  }

  return (
    <ListRow
      title={item.title}
      subtitle={listDetails().filter(Boolean).join(' · ')}
      leading={<IconTile icon={item.is_service ? 'construct-outline' : icon} tone={tone} />}
      hasChevron
      onPress={() => router.push(`${basePath}/${item.id}`)}
    />
  );
}
