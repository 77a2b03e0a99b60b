import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListGroup } from '@/components/ui/ListGroup';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { RunItemRow } from '@/components/verification/RunItemRow';
import { listRemainingItems, MAX_REMAINING_COUNT } from '@/db/verification/run-items';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';

type RoomRemainderProps = {
  readonly runId: string;
  readonly roomId: string;
  readonly onOpenItem: (itemId: string) => void;
};

const MAX_LISTED_COUNT = 10;

/** What is still to be found in the current room. */
export function RoomRemainder({ runId, roomId, onOpenItem }: RoomRemainderProps): ReactElement | null {
  const { t } = useTranslation('verification');
  const { data } = useDatabaseQuery(['remainingItems', runId, roomId], (reader) =>
    listRemainingItems(reader, runId, roomId, MAX_LISTED_COUNT),
  );

  if (data === undefined) return null;
  if (data.itemCount === 0)
    return <SectionHeader size="small" tone="success" title={t('scanner.roomDone')} />;
  return (
    <>
      <SectionHeader
        size="small"
        title={t(data.itemCount < MAX_REMAINING_COUNT ? 'scanner.leftInRoom' : 'scanner.manyLeftInRoom', {
          count: data.itemCount,
        })}
      />
      <ListGroup>
        {data.items.map((item) => (
          <RunItemRow key={item.id} item={item} onPress={() => onOpenItem(item.id)} />
        ))}
      </ListGroup>
    </>
  );
}
