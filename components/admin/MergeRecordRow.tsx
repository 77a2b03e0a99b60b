import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { getCategoryIcon } from '@/components/assets/category-icons';
import { LOCATION_ICONS } from '@/components/pickers/location-icons';
import { Avatar } from '@/components/ui/Avatar';
import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import { countRecordAssets, type MergeableTable } from '@/db/admin/record-usage';
import type { Reader } from '@/db/database';
import { findLocationContents } from '@/db/locations/location-contents';
import { getLocationPath } from '@/db/locations/location-tree';
import { getRecordName } from '@/domain/admin/merge-rules';
import type { Row } from '@/domain/rows';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';

type MergeRecordRowProps = {
  readonly table: MergeableTable;
  readonly record: Row<MergeableTable>;
  readonly onPress?: () => void;
};

/** A location's count includes its descendants, as in the Locations list. */
async function countAssets(reader: Reader, table: MergeableTable, id: string): Promise<number> {
  const children = table === 'locations' ? ((await findLocationContents(reader, id))?.children ?? []) : [];
  return children.reduce(
    (total, child) => total + child.asset_count,
    await countRecordAssets(reader, table, id),
  );
}

function renderPicture(record: Row<MergeableTable>): ReactElement {
  if ('display_name' in record) return <Avatar name={record.display_name} />;
  return <IconTile icon={'kind' in record ? LOCATION_ICONS[record.kind] : getCategoryIcon(record.icon)} />;
}

/** A record with the details that tell it from a duplicate of the same name. */
export function MergeRecordRow({ table, record, onPress }: MergeRecordRowProps): ReactElement {
  const { t } = useTranslation('admin');
  const parentId = 'parent_id' in record ? record.parent_id : null;
  const { data } = useDatabaseQuery(['mergeRecordDetails', table, record.id, parentId], async (reader) => ({
    assetCount: await countAssets(reader, table, record.id),
    parentPath: parentId && (await getLocationPath(reader, parentId)),
  }));
  const identifiers = 'email' in record ? [record.staff_number, record.email] : [data?.parentPath];

  return (
    <ListRow
      title={getRecordName(record)}
      subtitle={[...identifiers, data && t('assetCount', { count: data.assetCount })]
        .filter(Boolean)
        .join(' · ')}
      leading={renderPicture(record)}
      hasChevron={onPress !== undefined}
      onPress={onPress}
    />
  );
}
