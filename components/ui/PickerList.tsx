import { useEffect, useEffectEvent, useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { buildPickerItems } from '@/components/ui/build-picker-items';
import { ErrorState } from '@/components/ui/ErrorState';
import { Icon, type IconName } from '@/components/ui/Icon';
import { IconTile } from '@/components/ui/IconTile';
import { ListGroup, ListGroupItem } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { ScreenList } from '@/components/ui/ScreenList';
import { SearchField } from '@/components/ui/SearchField';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { SkeletonList } from '@/components/ui/Skeleton';
import { Text } from '@/components/ui/Text';
import type { FieldAction } from '@/components/ui/TextField';
import { SPACING } from '@/constants/layout';

export type PickerOption = {
  readonly id: string;
  readonly title: string;
  readonly code?: string;
  readonly subtitle?: string | null;
  readonly icon?: IconName;
};

export type PickerListProps<Option extends PickerOption> = {
  /** Undefined while loading. */
  readonly options: readonly Option[] | undefined;
  /** Listed first while the search is empty. */
  readonly recentOptions?: readonly Option[];
  readonly selectedIds?: readonly string[];
  /** `onSelect` then toggles an option. */
  readonly isMultiple?: boolean;
  readonly isSearchable: boolean;
  readonly searchPlaceholder?: string;
  readonly searchAction?: FieldAction;
  readonly emptyMessage?: string;
  /** The last row. Both functions receive the trimmed search text, which may be empty; a null label hides the row. */
  readonly addAction?: { getLabel(searchText: string): string | null; onPress(searchText: string): void };
  readonly renderLeading?: (option: Option) => ReactNode;
  readonly onSelect: (option: Option) => void;
  /** Hands filtering to the caller, for options that come from a database query. */
  readonly onSearch?: (searchText: string) => void;
  readonly onEndReached?: () => void;
  /** Set when loading `options` failed. */
  readonly onRetry?: () => void;
};

/** The content of a `PickerSheet`. */
export function PickerList<Option extends PickerOption>(props: PickerListProps<Option>): ReactElement {
  const {
    options,
    recentOptions = [],
    selectedIds = [],
    isMultiple = false,
    addAction,
    onSearch,
    onRetry,
  } = props;
  const { t } = useTranslation();
  const [inputText, setInputText] = useState('');
  const searchText = inputText.trim();
  const addLabel = addAction?.getLabel(searchText) ?? null;

  const reportSearch = useEffectEvent((text: string) => onSearch?.(text));
  useEffect(() => {
    reportSearch(searchText);
  }, [searchText]);

  function renderOption(option: Option): ReactElement {
    const isSelected = selectedIds.includes(option.id);
    return (
      <ListRow
        key={option.id}
        role={isMultiple ? 'checkbox' : 'radio'}
        title={option.title}
        code={option.code}
        subtitle={option.subtitle}
        leading={
          props.renderLeading?.(option) ?? (option.icon && <IconTile icon={option.icon} size="small" />)
        }
        trailing={
          isSelected ? (
            <Icon name="checkmark-circle" size={22} tone="brand" />
          ) : (
            isMultiple && <Icon name="ellipse-outline" size={22} tone="secondary" />
          )
        }
        isSelected={isSelected}
        onPress={() => props.onSelect(option)}
      />
    );
  }

  function renderPlaceholder(): ReactElement {
    if (onRetry) return <ErrorState onRetry={onRetry} />;
    if (options === undefined) return <SkeletonList />;
    return (
      <Text tone="secondary" isCentered style={styles.emptyMessage}>
        {searchText === '' ? (props.emptyMessage ?? t('picker.empty')) : t('states.noMatch', { searchText })}
      </Text>
    );
  }

  if (!props.isSearchable) {
    return options?.length ? <ListGroup>{options.map(renderOption)}</ListGroup> : renderPlaceholder();
  }

  return (
    <>
      <View style={styles.search}>
        <SearchField
          value={inputText}
          onChangeText={setInputText}
          placeholder={props.searchPlaceholder}
          action={props.searchAction}
        />
      </View>
      <ScreenList
        data={buildPickerItems(
          options ?? [],
          searchText === '' ? recentOptions : [],
          onSearch ? '' : searchText,
        )}
        keyExtractor={(item) => item.key}
        getItemType={(item) => item.type}
        renderItem={({ item }) =>
          item.type === 'header' ? (
            <SectionHeader size="small" title={t(`picker.${item.key}`)} style={styles.sectionHeader} />
          ) : (
            <ListGroupItem isFirst={item.isFirst} isLast={item.isLast}>
              {renderOption(item.option)}
            </ListGroupItem>
          )
        }
        onEndReached={props.onEndReached}
        ListEmptyComponent={renderPlaceholder()}
        ListFooterComponent={
          addLabel === null ? null : (
            <View style={styles.addRow}>
              <ListGroup>
                <ListRow
                  title={addLabel}
                  titleTone="brand"
                  leading={<IconTile icon="add" size="small" />}
                  onPress={() => addAction?.onPress(searchText)}
                />
              </ListGroup>
            </View>
          )
        }
      />
    </>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: SPACING.page, paddingBottom: SPACING.sm },
  sectionHeader: { paddingTop: SPACING.md, paddingBottom: SPACING.sm },
  emptyMessage: { paddingVertical: SPACING.xl },
  addRow: { paddingTop: SPACING.md },
});
