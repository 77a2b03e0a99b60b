import { useState, type ReactElement } from 'react';

import { LocationPickerSheet, type LocationFilterProps } from '@/components/pickers/LocationPickerSheet';
import { SelectField, type SelectFieldProps } from '@/components/ui/SelectField';
import { useRow } from '@/hooks/useRow';

type LocationFieldProps = Omit<SelectFieldProps, 'value' | 'onPress'> &
  LocationFilterProps & {
    readonly locationId: string | null;
    readonly onChange: (locationId: string) => void;
  };

export function LocationField({
  locationId,
  onChange,
  isStoresOnly,
  rootId,
  isAddHidden,
  excludedId,
  ...fieldProps
}: LocationFieldProps): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const location = useRow('locations', locationId).data;

  return (
    <>
      <SelectField
        icon="location-outline"
        {...fieldProps}
        value={location?.name}
        onPress={() => setIsOpen(true)}
      />
      <LocationPickerSheet
        {...{ isOpen, isStoresOnly, rootId, isAddHidden, excludedId }}
        title={fieldProps.label}
        selectedIds={locationId === null ? [] : [locationId]}
        onSelect={onChange}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}
