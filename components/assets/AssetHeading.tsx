import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AssetStatusPill } from '@/components/assets/AssetStatusPill';
import { SyncStatePill } from '@/components/sync/SyncStatePill';
import { Text } from '@/components/ui/Text';
import { SPACING } from '@/constants/layout';
import { MAX_TITLE_FONT_SCALE } from '@/constants/typography';
import type { Asset } from '@/domain/rows';

export function AssetHeading({ asset }: { readonly asset: Asset }): ReactElement {
  return (
    <View style={styles.heading}>
      <View style={styles.labels}>
        <Text variant="code" tone="secondary" selectable style={styles.code}>
          {asset.code}
        </Text>
        <AssetStatusPill asset={asset} />
        <SyncStatePill recordId={asset.id} />
      </View>
      <Text role="heading" variant="title" maxFontSizeMultiplier={MAX_TITLE_FONT_SCALE}>
        {asset.description}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { gap: SPACING.xs },
  labels: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: SPACING.sm },
  code: { flexShrink: 1 },
});
