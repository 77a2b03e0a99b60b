import type { ReactElement } from 'react';

import { describeChange, formatChangeSubtitle } from '@/components/sync/describe-change';
import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import { Pill } from '@/components/ui/Pill';
import { Text } from '@/components/ui/Text';
import type { RecordNames } from '@/db/sync/record-names';
import { isFailingChange, type PendingChange } from '@/domain/changes/change';
import { useDescriptionContext } from '@/hooks/sync/useDescriptionContext';

type QueuedChangeRowProps = { readonly change: PendingChange; readonly names: RecordNames };

export function QueuedChangeRow({ change, names }: QueuedChangeRowProps): ReactElement {
  const context = useDescriptionContext(names);
  const { t } = context;
  const { title, icon, tone } = describeChange(change, context);
  const isFailing = isFailingChange(change);

  return (
    <ListRow
      title={title}
      subtitle={formatChangeSubtitle(change, context)}
      leading={<IconTile icon={icon} tone={tone} />}
      badge={
        isFailing ? <Pill tone="danger" label={t('waiting.failing')} /> : <Pill label={t('waiting.queued')} />
      }
    >
      {isFailing && (
        <Text variant="caption" tone="danger">
          {t('waiting.failingMessage')}
        </Text>
      )}
    </ListRow>
  );
}
