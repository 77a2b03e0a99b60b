import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Chip } from '@/components/ui/Chip';
import { ChipRow } from '@/components/ui/ChipRow';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { SPACING } from '@/constants/layout';
import type { GroupCounts, ItemGroup } from '@/db/verification/item-groups';
import { useFormat } from '@/hooks/useFormat';
import { useIsCompact } from '@/hooks/useIsCompact';
import { useIsTablet } from '@/hooks/useIsTablet';

export type SummaryGroup = Exclude<ItemGroup, 'anyResult' | 'missing'>;

type SummaryTilesProps = {
  readonly counts: GroupCounts;
  readonly selectedGroup: SummaryGroup;
  readonly getLabel: (group: SummaryGroup) => string;
  readonly onSelect: (group: SummaryGroup) => void;
};

const RESULT_TILES = [
  { group: 'found', icon: 'checkmark-circle', tone: 'success' },
  { group: 'unaccounted', icon: 'help-circle', tone: 'warning' },
  { group: 'unexpected', icon: 'add-circle', tone: 'brand' },
  { group: 'accounted', icon: 'swap-horizontal', tone: 'info' },
] as const;

const REVIEW_GROUPS = ['conditionChanged', 'misplaced', 'foundManually', 'annotated'] as const;

/** The results of a run, and what a reviewer should look at. Each one selects the list below. */
export function SummaryTiles({ counts, selectedGroup, getLabel, onSelect }: SummaryTilesProps): ReactElement {
  const { t } = useTranslation('verification');
  const { formatNumber } = useFormat();
  const isCompact = useIsCompact();
  const isTablet = useIsTablet();
  const reviewGroups = REVIEW_GROUPS.filter((group) => counts[group] > 0);

  return (
    <>
      <View style={styles.tiles}>
        {RESULT_TILES.map(({ group, icon, tone }) => (
          <Card
            key={group}
            accessibilityLabel={t('summary.tile', { label: getLabel(group), count: counts[group] })}
            isSelected={group === selectedGroup}
            onPress={() => onSelect(group)}
            style={[styles.tile, isTablet && styles.narrowTile, isCompact && styles.wideTile]}
          >
            <View style={styles.figure}>
              <Text variant="number">{formatNumber(counts[group])}</Text>
              <Icon name={icon} size={22} tone={tone} />
            </View>
            <Text variant="label" tone="secondary">
              {getLabel(group)}
            </Text>
          </Card>
        ))}
      </View>
      {reviewGroups.length > 0 && (
        <ChipRow>
          {reviewGroups.map((group) => (
            <Chip
              key={group}
              role="radio"
              label={`${getLabel(group)} ${formatNumber(counts[group])}`}
              isSelected={group === selectedGroup}
              onPress={() => onSelect(group)}
            />
          ))}
        </ChipRow>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.md },
  tile: { flexGrow: 1, flexBasis: '40%', gap: 2, paddingVertical: SPACING.md },
  wideTile: { flexBasis: '100%' },
  narrowTile: { flexBasis: '20%' },
  figure: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', justifyContent: 'space-between' },
});
