import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AssetThumbnail } from '@/components/assets/AssetThumbnail';
import { PickerSheet } from '@/components/ui/PickerSheet';
import type { FieldAction } from '@/components/ui/TextField';
import type { AssetSummary } from '@/db/assets/asset-summaries';
import { NO_FILTERS } from '@/domain/assets/asset-query';
import type { AssetStatus } from '@/domain/rows';
import { useAssetList } from '@/hooks/assets/useAssetList';

type AssetPickerSheetProps = {
  readonly isOpen: boolean;
  readonly title: string;
  readonly selectedIds?: readonly string[];
  /** `onSelect` then toggles an asset, and the sheet stays open. */
  readonly isMultiple?: boolean;
  /** Defaults to every status but `disposed`. Deleted assets are never offered. */
  readonly statuses?: readonly AssetStatus[];
  /** A button in the search field, such as one that opens a `ScanSheet` among `children`. */
  readonly searchAction?: FieldAction;
  readonly onSelect: (asset: AssetSummary) => void;
  readonly onClear?: () => void;
  readonly onClose: () => void;
  readonly children?: ReactNode;
};

const ACTIVE_STATUSES: readonly AssetStatus[] = ['available', 'checked_out', 'missing'];

export function AssetPickerSheet({
  statuses = ACTIVE_STATUSES,
  onSelect,
  ...sheetProps
}: AssetPickerSheetProps): ReactElement {
  const { t } = useTranslation('assets');
  const [searchText, setSearchText] = useState('');
  const list = useAssetList(
    { searchText, filters: { ...NO_FILTERS, statuses }, sort: 'code' },
    sheetProps.isOpen,
  );

  return (
    <PickerSheet
      {...sheetProps}
      options={list.data?.map((asset) => ({
        id: asset.id,
        title: asset.description,
        code: asset.code,
        subtitle: asset.holder_name ?? asset.location_name,
        asset,
      }))}
      searchPlaceholder={t(
        list.summary?.plan.isIndexReady === false ? 'search.codeOnly' : 'search.placeholder',
      )}
      renderLeading={({ asset }) => <AssetThumbnail asset={asset} size="medium" />}
      onSelect={({ asset }) => onSelect(asset)}
      onSearch={setSearchText}
      onEndReached={list.loadNextPage}
      onRetry={list.isError ? list.refetch : undefined}
    />
  );
}
