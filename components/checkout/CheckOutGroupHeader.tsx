import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { CheckOutGroup } from '@/components/checkout/build-check-out-items';
import { Avatar } from '@/components/ui/Avatar';
import { Icon } from '@/components/ui/Icon';
import { IconTile, TILE_SIZES } from '@/components/ui/IconTile';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { SPACING } from '@/constants/layout';

/** The heading of one holder's or location's check-outs. It opens their page. */
export function CheckOutGroupHeader({ group }: { readonly group: CheckOutGroup }): ReactElement {
  const name = group.name ?? '…';
  return (
    <Touchable
      aria-label={name}
      onPress={() => router.push(`/${group.type}/${group.id}`)}
      style={styles.header}
    >
      {group.type === 'person' ? (
        <Avatar name={name} size={TILE_SIZES.small} />
      ) : (
        <IconTile icon="location-outline" size="small" />
      )}
      <Text variant="headline" style={styles.name}>
        {name}
      </Text>
      <Icon name="chevron-forward" size={17} tone="secondary" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingTop: SPACING.md,
    paddingBottom: SPACING.sm,
    paddingHorizontal: SPACING.xs,
  },
  name: { flex: 1 },
});
