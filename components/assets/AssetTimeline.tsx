import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AssetEditEntry } from '@/components/assets/AssetEditEntry';
import { ServiceJobEntry } from '@/components/assets/ServiceJobEntry';
import { MovementEntry } from '@/components/checkout/MovementEntry';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { QueryState } from '@/components/ui/QueryState';
import { SkeletonList } from '@/components/ui/Skeleton';
import { Text } from '@/components/ui/Text';
import { listTimelineEntries, type TimelineEntry } from '@/db/assets/asset-timeline';
import { useSyncState } from '@/hooks/sync/useSyncStatus';
import { usePagedDatabaseQuery } from '@/hooks/useDatabaseQuery';

function renderEntry(entry: TimelineEntry, isLast: boolean): ReactElement {
  const key = `${entry.kind}-${entry.id}`;
  switch (entry.kind) {
    case 'movement':
      return <MovementEntry key={key} movement={entry.row} isLast={isLast} />;
    case 'edit':
      return <AssetEditEntry key={key} edit={entry.row} isLast={isLast} />;
    case 'service':
      return <ServiceJobEntry key={key} job={entry.row} finishedAt={entry.at} isLast={isLast} />;
  }
}

export function AssetTimeline({ assetId }: { readonly assetId: string }): ReactElement {
  const { t } = useTranslation(['assets', 'common']);
  const isDownloading = useSyncState()?.is_history_complete === false;
  const query = usePagedDatabaseQuery<TimelineEntry>(['assetTimeline', assetId], (reader, page) =>
    listTimelineEntries(reader, assetId, page),
  );

  return (
    <>
      {isDownloading && (
        <Banner tone="brand" icon="cloud-download-outline" message={t('history.downloading')} />
      )}
      <QueryState isInline query={query} skeleton={<SkeletonList rowCount={2} />}>
        {(entries) => (
          <View>
            {entries.map((entry, index) => renderEntry(entry, index === entries.length - 1))}
            {entries.length === 0 && !isDownloading && <Text tone="secondary">{t('history.empty')}</Text>}
          </View>
        )}
      </QueryState>
      {query.hasNextPage && (
        <Button
          variant="secondary"
          size="medium"
          label={t('common:actions.showMore')}
          onPress={() => void query.fetchNextPage()}
        />
      )}
    </>
  );
}
