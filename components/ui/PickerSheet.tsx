import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { PickerList, type PickerListProps, type PickerOption } from '@/components/ui/PickerList';
import { Sheet } from '@/components/ui/Sheet';

export type { PickerOption };

type PickerSheetProps<Option extends PickerOption> = Omit<PickerListProps<Option>, 'isSearchable'> & {
  readonly isOpen: boolean;
  readonly title: string;
  /** Also called after `onSelect`, unless `isMultiple` is set. */
  readonly onClose: () => void;
  /** Adds a "Clear" button while something is selected. */
  readonly onClear?: () => void;
  /** Sheets to present above this one. */
  readonly children?: ReactNode;
};

const MAX_UNSEARCHABLE_OPTION_COUNT = 7;

export function PickerSheet<Option extends PickerOption>({
  isOpen,
  title,
  onClose,
  onClear,
  onSelect,
  children,
  ...listProps
}: PickerSheetProps<Option>): ReactElement {
  const { t } = useTranslation();
  const { options, selectedIds = [], isMultiple = false, addAction, onSearch } = listProps;
  const isSearchable =
    Boolean(addAction ?? onSearch) || (options?.length ?? 0) > MAX_UNSEARCHABLE_OPTION_COUNT;
  const isClearable = onClear !== undefined && selectedIds.length > 0;

  function closeUnlessMultiple(): void {
    if (!isMultiple) onClose();
  }

  const footer = (isMultiple || isClearable) && (
    <ButtonRow>
      {isClearable && (
        <Button
          variant="secondary"
          label={t('actions.clear')}
          onPress={() => {
            onClear();
            closeUnlessMultiple();
          }}
        />
      )}
      {isMultiple && <Button label={t('actions.done')} onPress={onClose} />}
    </ButtonRow>
  );

  return (
    <Sheet
      isOpen={isOpen}
      title={title}
      layout={isSearchable ? 'fill' : 'scroll'}
      footer={footer}
      onClose={onClose}
    >
      <PickerList
        {...listProps}
        isSearchable={isSearchable}
        onSelect={(option) => {
          onSelect(option);
          closeUnlessMultiple();
        }}
      />
      {children}
    </Sheet>
  );
}
