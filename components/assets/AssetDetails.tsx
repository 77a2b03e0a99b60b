import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { KeyValueRow } from '@/components/ui/KeyValueRow';
import { ListGroup } from '@/components/ui/ListGroup';
import type { AssetSummary } from '@/db/assets/asset-summaries';
import { getLocationPath } from '@/db/locations/location-tree';
import { getCategoryFields } from '@/domain/assets/custom-inputs';
import { useCategoryForms } from '@/hooks/assets/useCategoryForms';
import { useCustomValueText } from '@/hooks/assets/useCustomValueText';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';
import { useFormat } from '@/hooks/useFormat';

export function AssetDetails({ asset }: { readonly asset: AssetSummary }): ReactElement {
  const { t } = useTranslation(['assets', 'common']);
  const { formatDate } = useFormat();
  const getCustomValueText = useCustomValueText();
  const fields = getCategoryFields(useCategoryForms().data ?? {}, asset.category_id);
  const locationPath = useDatabaseQuery(['locationPath', asset.location_id], (reader) =>
    getLocationPath(reader, asset.location_id),
  ).data;

  function renderRow(
    key: string,
    label: string,
    value: string | null | undefined,
    isMono = false,
  ): ReactElement {
    return value ? (
      <KeyValueRow key={key} label={label} value={value} isMono={isMono} />
    ) : (
      <KeyValueRow key={key} label={label} value={t('common:values.notSet')} tone="secondary" />
    );
  }

  return (
    <ListGroup>
      {renderRow('category', t('fields.category_id'), asset.category_name)}
      {renderRow('location', t('fields.location_id'), locationPath)}
      {renderRow('serial', t('fields.serial_number'), asset.serial_number, true)}
      {fields.map((field) =>
        renderRow(field.key, field.label, getCustomValueText(field, asset.custom[field.key])),
      )}
      {asset.alternate_codes.length > 0 &&
        renderRow('codes', t('fields.alternate_codes'), asset.alternate_codes.join('\n'), true)}
      {renderRow('registered', t('detail.registeredOn'), formatDate(asset.created_at))}
    </ListGroup>
  );
}
