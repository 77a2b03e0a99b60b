import { subMonths } from 'date-fns/subMonths';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { CategoryPickerSheet } from '@/components/assets/CategoryPickerSheet';
import { LocationPickerSheet } from '@/components/pickers/LocationPickerSheet';
import { Chip } from '@/components/ui/Chip';
import { ChipRow } from '@/components/ui/ChipRow';
import { IconButton } from '@/components/ui/IconButton';
import { PickerSheet } from '@/components/ui/PickerSheet';
import { useAccount } from '@/context/AccountContext';
import { hasFilters, NO_FILTERS, type AssetFilters, type ListedStatus } from '@/domain/assets/asset-query';
import { CONDITIONS } from '@/domain/assets/conditions';
import { usePermission } from '@/hooks/useProfile';
import { useRow } from '@/hooks/useRow';

type AssetFilterChipsProps = {
  readonly filters: AssetFilters;
  readonly onChange: (filters: AssetFilters) => void;
};

type FilterName = 'category' | 'condition' | 'status' | 'location';

const STATUSES: readonly ListedStatus[] = ['available', 'checked_out', 'missing', 'disposed'];
const VERIFICATION_INTERVAL_MONTHS = 12;

function toggleValue<Value>(values: readonly Value[], value: Value): Value[] {
  return values.includes(value) ? values.filter((other) => other !== value) : [...values, value];
}

export function AssetFilterChips({ filters, onChange }: AssetFilterChipsProps): ReactElement {
  const { t } = useTranslation(['assets', 'common']);
  const { getCurrentTime } = useAccount();
  const statuses: readonly ListedStatus[] = usePermission('retireAssets')
    ? [...STATUSES, 'deleted']
    : STATUSES;
  const [openFilter, setOpenFilter] = useState<FilterName | null>(null);
  const firstCategory = useRow('categories', filters.categoryIds[0] ?? null).data;
  const location = useRow('locations', filters.locationId).data;

  const updateFilters = (values: Partial<AssetFilters>): void => onChange({ ...filters, ...values });
  const getStatusLabel = (status: ListedStatus): string =>
    status === 'deleted' ? t('deleted') : t(`common:assetStatuses.${status}`);
  const getSheetProps = (name: FilterName) => ({
    isOpen: openFilter === name,
    title: t(`filters.${name}`),
    onClose: () => setOpenFilter(null),
  });

  function renderChip(name: FilterName, firstValue: string | undefined, valueCount: number): ReactElement {
    const label = t(`filters.${name}`);
    const value = firstValue && (valueCount > 1 ? `${firstValue} +${valueCount - 1}` : firstValue);
    return (
      <Chip
        label={value ?? label}
        accessibilityLabel={value ? t('common:form.labelWithValue', { label, value }) : label}
        trailingIcon="chevron-down"
        isSelected={valueCount > 0}
        onPress={() => setOpenFilter(name)}
      />
    );
  }

  function toggleNotVerified(): void {
    const since = subMonths(getCurrentTime(), VERIFICATION_INTERVAL_MONTHS).toISOString();
    updateFilters({ notVerifiedSince: filters.notVerifiedSince === null ? since : null });
  }

  const [firstCondition] = filters.conditions;
  const [firstStatus] = filters.statuses;

  return (
    <>
      <ChipRow isScrollable>
        {hasFilters(filters) && (
          <IconButton
            icon="close"
            variant="plain"
            label={t('filters.clear')}
            onPress={() => onChange(NO_FILTERS)}
          />
        )}
        {renderChip('category', firstCategory?.name, filters.categoryIds.length)}
        {renderChip(
          'condition',
          firstCondition && t(`common:conditions.${firstCondition}`),
          filters.conditions.length,
        )}
        {renderChip('status', firstStatus && getStatusLabel(firstStatus), filters.statuses.length)}
        {renderChip('location', location?.name, filters.locationId === null ? 0 : 1)}
        <Chip
          role="checkbox"
          label={t('filters.notVerified')}
          isSelected={filters.notVerifiedSince !== null}
          onPress={toggleNotVerified}
        />
      </ChipRow>
      <CategoryPickerSheet
        {...getSheetProps('category')}
        isMultiple
        isAddHidden
        selectedIds={filters.categoryIds}
        onSelect={(id) => updateFilters({ categoryIds: toggleValue(filters.categoryIds, id) })}
        onClear={() => updateFilters({ categoryIds: [] })}
      />
      <PickerSheet
        {...getSheetProps('condition')}
        isMultiple
        options={CONDITIONS.map((id) => ({ id, title: t(`common:conditions.${id}`) }))}
        selectedIds={filters.conditions}
        onSelect={({ id }) => updateFilters({ conditions: toggleValue(filters.conditions, id) })}
        onClear={() => updateFilters({ conditions: [] })}
      />
      <PickerSheet
        {...getSheetProps('status')}
        isMultiple
        options={statuses.map((id) => ({ id, title: getStatusLabel(id) }))}
        selectedIds={filters.statuses}
        onSelect={({ id }) => updateFilters({ statuses: toggleValue(filters.statuses, id) })}
        onClear={() => updateFilters({ statuses: [] })}
      />
      <LocationPickerSheet
        {...getSheetProps('location')}
        isAddHidden
        selectedIds={filters.locationId === null ? [] : [filters.locationId]}
        onSelect={(locationId) => updateFilters({ locationId })}
        onClear={() => updateFilters({ locationId: null })}
      />
    </>
  );
}
