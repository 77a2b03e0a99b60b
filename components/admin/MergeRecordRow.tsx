import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { getCategoryIcon } from '@/components/assets/category-icons';
import { LOCATION_ICONS } from '@/components/pickers/location-icons';
import { Avatar } from '@/components/ui/Avatar';
import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import { countRecordAssets, type MergeableTable } from '@/db/admin/record-usage';
import { getLocationPath } from '@/db/locations/location-tree';
import type { Row } from '@/domain/rows';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';

type MergeRecordRowProps = {
  readonly table: MergeableTable;
  readonly record: Row<MergeableTable>;
  readonly onPress?: () => void;
};

export function getRecordName(record: Row<MergeableTable>): string {
  return 'display_name' in record ? record.display_name : record.name;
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
    assetCount: await countRecordAssets(reader, table, record.id),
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
