import { Redirect, router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AssetRow } from '@/components/assets/AssetRow';
import { PageHeading } from '@/components/checkout/PageHeading';
import { LOCATION_ICONS } from '@/components/pickers/location-icons';
import { SyncStatePill } from '@/components/sync/SyncStatePill';
import { LocationLabelMenu } from '@/components/transfer/LocationLabelMenu';
import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { EmptyState } from '@/components/ui/EmptyState';
import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import { Pill } from '@/components/ui/Pill';
import { QueryState } from '@/components/ui/QueryState';
import { ScreenList } from '@/components/ui/ScreenList';
import { Segmented } from '@/components/ui/Segmented';
import { StackScreen } from '@/components/ui/StackScreen';
import type { AssetSummary } from '@/db/assets/asset-summaries';
import {
  findLocationContents,
  listLocationAssets,
  type ChildLocation,
  type LocationContents,
} from '@/db/locations/location-contents';
import { useDatabaseQuery, usePagedDatabaseQuery } from '@/hooks/useDatabaseQuery';

export function LocationScreen({ id }: { readonly id: string }): ReactElement {
  const { t } = useTranslation('checkout');
  const query = useDatabaseQuery(['locationContents', id], (reader) => findLocationContents(reader, id));
  const location = query.data?.location;
  if (location?.merged_into_id) return <Redirect href={`/location/${location.merged_into_id}`} />;

  const footer = location?.archived_at === null && (
    <ButtonRow>
      <Button
        variant="secondary"
        icon="add"
        label={t('location.register')}
        onPress={() => router.push(`/asset/new?locationId=${id}&returnOnSave=1`)}
      />
      <Button
        icon="swap-horizontal"
        label={t('location.moveHere')}
        onPress={() => router.push(`/batch/move?locationId=${id}`)}
      />
    </ButtonRow>
  );

  return (
    <StackScreen
      actions={location?.archived_at === null && <LocationLabelMenu location={location} />}
      footer={footer}
    >
      <QueryState query={query} notFoundTitle={t('location.notFound')}>
        {(contents) => <ContentList contents={contents} />}
      </QueryState>
    </StackScreen>
  );
}

function ContentList({ contents }: { readonly contents: LocationContents }): ReactElement {
  const { t } = useTranslation(['checkout', 'common']);
  const { location, parentPath, assetCount, children } = contents;
  const [tab, setTab] = useState<'assets' | 'children'>(
    assetCount === 0 && children.length > 0 ? 'children' : 'assets',
  );
  const assets = usePagedDatabaseQuery<AssetSummary>(['locationAssets', location.id], (reader, page) =>
    listLocationAssets(reader, location.id, page),
  );
  const totalCount = children.reduce((sum, child) => sum + child.asset_count, assetCount);

  function renderItem({ item }: { item: AssetSummary | ChildLocation }): ReactElement {
    if ('code' in item)
      return (
        <AssetRow asset={item} subtitle={item.holder_name} onPress={() => router.push(`/asset/${item.id}`)} />
      );
    return (
      <ListRow
        title={item.name}
        subtitle={t('location.assetCount', { count: item.asset_count })}
        leading={<IconTile icon={LOCATION_ICONS[item.kind]} />}
        hasChevron
        onPress={() => router.push(`/location/${item.id}`)}
      />
    );
  }

  const heading = (
    <PageHeading
      picture={<IconTile icon={LOCATION_ICONS[location.kind]} size="huge" />}
      title={location.name}
      subtitleParts={[t(`common:locationKinds.${location.kind}`), parentPath]}
      pills={
        <>
          <Pill tone="brand" label={t('location.assetCount', { count: totalCount })} />
          {location.archived_at !== null && <Pill label={t('location.archived')} />}
          <SyncStatePill recordId={location.id} />
        </>
      }
    >
      {children.length > 0 && (
        <Segmented
          label={t('person.view')}
          options={[
            { value: 'assets', label: t('location.assets', { total: assetCount }) },
            { value: 'children', label: t('location.children', { total: children.length }) },
          ]}
          value={tab}
          onChange={setTab}
        />
      )}
    </PageHeading>
  );

  return (
    <ScreenList<AssetSummary | ChildLocation>
      isGrouped
      data={tab === 'children' && children.length > 0 ? children : assets.data}
      keyExtractor={({ id }) => id}
      renderItem={renderItem}
      onEndReached={() => void assets.fetchNextPage({ cancelRefetch: false })}
      ListHeaderComponent={heading}
      ListEmptyComponent={
        <QueryState query={assets} isInline>
          {() => (
            <EmptyState
              icon="pricetag-outline"
              title={t('location.emptyTitle')}
              message={t('location.emptyMessage')}
            />
          )}
        </QueryState>
      }
    />
  );
}
