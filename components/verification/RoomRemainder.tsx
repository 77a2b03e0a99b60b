import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { ListGroup } from '@/components/ui/ListGroup';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { RemainingRooms } from '@/components/verification/RemainingRooms';
import { RunItemRow } from '@/components/verification/RunItemRow';
import { listRemainingItems, MAX_REMAINING_COUNT } from '@/db/verification/run-items';
import type { VerificationRun } from '@/domain/rows';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';

type RoomRemainderProps = {
  readonly run: VerificationRun;
  readonly roomId: string;
  readonly onOpenItem: (itemId: string) => void;
  readonly onSelectRoom: (roomId: string) => void;
};

const PAGE_SIZE = 10;

/** What is still to be found in the current room, and then in the others. Give it `roomId` as its key. */
export function RoomRemainder({
  run,
  roomId,
  onOpenItem,
  onSelectRoom,
}: RoomRemainderProps): ReactElement | null {
  const { t } = useTranslation(['verification', 'common']);
  const [limit, setLimit] = useState(PAGE_SIZE);
  const { data } = useDatabaseQuery(
    ['remainingItems', run.id, roomId, limit],
    (reader) => listRemainingItems(reader, run.id, roomId, limit),
    { keepsPreviousData: true },
  );

  if (data === undefined) return null;
  if (data.itemCount === 0) {
    const header = <Banner tone="success" message={t('scanner.roomDone')} />;
    return <RemainingRooms run={run} header={header} onSelect={onSelectRoom} />;
  }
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
      {data.itemCount > limit && (
        <Button
          variant="text"
          size="medium"
          label={t('common:actions.showMore')}
          onPress={() => setLimit(limit * 3)}
        />
      )}
    </>
  );
}
