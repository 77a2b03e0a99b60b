import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { Pill } from '@/components/ui/Pill';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { listRemainingRooms } from '@/db/verification/run-items';
import type { VerificationRun } from '@/domain/rows';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';

type RemainingRoomsProps = {
  readonly run: VerificationRun;
  /** Above the rooms. */
  readonly header?: ReactElement;
  readonly onSelect: (roomId: string) => void;
};

/** The room picker offers the others. */
const MAX_LISTED_COUNT = 20;

/** The rooms that still have assets to find, or the way to the summary when there are none. */
export function RemainingRooms({ run, header, onSelect }: RemainingRoomsProps): ReactElement | null {
  const { t } = useTranslation('verification');
  const { data: rooms } = useDatabaseQuery(['remainingRooms', run.id], (reader) =>
    listRemainingRooms(reader, run.id),
  );

  if (rooms === undefined) return null;
  if (rooms.length === 0) {
    return (
      <>
        <Banner tone="success" message={t('scanner.runDone')} />
        <Button
          label={t(run.status === 'open' ? 'run.complete' : 'run.viewSummary')}
          onPress={() => router.replace(`/run/${run.id}/summary`)}
        />
      </>
    );
  }
  return (
    <>
      {header}
      <SectionHeader size="small" title={t('scanner.remainingRooms', { count: rooms.length })} />
      <ListGroup>
        {rooms.slice(0, MAX_LISTED_COUNT).map(({ id, path, item_count }) => (
          <ListRow
            key={id}
            title={path || t('item.unknownRoom')}
            trailing={<Pill label={t('scanner.leftCount', { count: item_count })} />}
            hasChevron
            onPress={() => onSelect(id)}
          />
        ))}
      </ListGroup>
    </>
  );
}
