import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { LOCATION_ICONS } from '@/components/pickers/location-icons';
import { SyncStatePill } from '@/components/sync/SyncStatePill';
import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import { SPACING } from '@/constants/layout';
import type { ManagedLocation } from '@/db/admin/managed-records';
import { PATH_SEPARATOR } from '@/db/locations/location-tree';
import type { LocationNode } from '@/domain/admin/build-location-tree';
import { useIsCompact } from '@/hooks/useIsCompact';

type LocationTreeRowProps = {
  readonly node: LocationNode<ManagedLocation>;
  /** A search result shows its path instead of its position in the tree. */
  readonly isSearchResult: boolean;
  readonly isExpanded: boolean;
  readonly onToggle: () => void;
  readonly onOpenMenu: () => void;
};

const CHEVRON_SIZE = 14;
/** Deeper levels would leave no room for the name on a small phone. */
const MAX_INDENT_LEVEL = 4;

export function LocationTreeRow({
  node,
  isSearchResult,
  isExpanded,
  onToggle,
  onOpenMenu,
}: LocationTreeRowProps): ReactElement {
  const { t } = useTranslation(['admin', 'common']);
  const isCompact = useIsCompact();
  const { id, name, kind, ancestors, childCount, totalAssetCount } = node;
  const isExpandable = childCount > 0 && !isSearchResult;
  const path = ancestors.map((ancestor) => ancestor.name).join(PATH_SEPARATOR);
  const subtitle = [
    (isSearchResult && path) || t(`common:locationKinds.${kind}`),
    t('assetCount', { count: totalAssetCount }),
  ].join(' · ');
  const indent = Math.min(ancestors.length, MAX_INDENT_LEVEL) * SPACING.md;

  const leading = (
    <View style={styles.leading}>
      {!isSearchResult && (
        <View style={[styles.chevron, { marginLeft: indent - SPACING.xs }]}>
          {isExpandable && (
            <Icon
              name={isExpanded ? 'chevron-down' : 'chevron-forward'}
              size={CHEVRON_SIZE}
              tone="secondary"
            />
          )}
        </View>
      )}
      {!isCompact && (
        <IconTile
          icon={LOCATION_ICONS[kind]}
          size="small"
          tone={node.archived_at === null ? 'brand' : 'neutral'}
        />
      )}
    </View>
  );

  return (
    <ListRow
      title={name}
      subtitle={subtitle}
      badge={<SyncStatePill recordId={id} />}
      leading={leading}
      keepsLeading={!isSearchResult}
      accessibilityLabel={
        isExpandable
          ? t(isExpanded ? 'locations.collapse' : 'locations.expand', { name, subtitle })
          : undefined
      }
      action={
        <IconButton
          variant="plain"
          icon="ellipsis-horizontal"
          label={t('locations.actions', { name })}
          onPress={onOpenMenu}
        />
      }
      onPress={isExpandable ? onToggle : onOpenMenu}
    />
  );
}

const styles = StyleSheet.create({
  leading: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  chevron: { width: CHEVRON_SIZE },
});
