import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { AssetPhotoViewer } from '@/components/assets/AssetPhotoViewer';
import { AssetSheets, type AssetSheetName } from '@/components/assets/AssetSheets';
import { NarrowAssetDetail } from '@/components/assets/NarrowAssetDetail';
import { WideAssetDetail } from '@/components/assets/WideAssetDetail';
import { QueryState } from '@/components/ui/QueryState';
import { StackScreen } from '@/components/ui/StackScreen';
import { SIZES } from '@/constants/layout';
import { findAssetSummary } from '@/db/assets/asset-summaries';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';
import { useTheme } from '@/hooks/useTheme';

type AssetDetailScreenProps = {
  readonly assetId: string;
  /** `none` is for the pane beside the list. */
  readonly navigation?: 'back' | 'none';
};

/** At the default text size. */
const WIDE_LAYOUT_MIN_WIDTH = 620;

export function AssetDetailScreen({ assetId, navigation = 'back' }: AssetDetailScreenProps): ReactElement {
  const { t } = useTranslation('assets');
  const { colors } = useTheme();
  const { width: windowWidth, fontScale } = useWindowDimensions();
  // The estimate serves the first frame, until the layout is measured.
  const [width, setWidth] = useState(windowWidth - (navigation === 'none' ? SIZES.rail + SIZES.listPane : 0));
  const [openSheet, setOpenSheet] = useState<AssetSheetName | null>(null);
  // Held above the two layouts, so that rotating a tablet keeps the viewer open.
  const [openPhotoIndex, setOpenPhotoIndex] = useState<number | null>(null);
  const query = useDatabaseQuery(['assetSummary', assetId], (reader) => findAssetSummary(reader, assetId));

  if (!query.data) {
    return (
      <StackScreen navigation={navigation}>
        <QueryState query={query} notFoundTitle={t('detail.notFound')}>
          {() => null}
        </QueryState>
      </StackScreen>
    );
  }

  const layoutProps = {
    asset: query.data,
    navigation,
    width,
    onOpenPhoto: setOpenPhotoIndex,
    onOpenSheet: setOpenSheet,
  };
  return (
    <View
      style={[styles.screen, { backgroundColor: colors.background }]}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width || width)}
    >
      {width / fontScale >= WIDE_LAYOUT_MIN_WIDTH ? (
        <WideAssetDetail {...layoutProps} />
      ) : (
        <NarrowAssetDetail {...layoutProps} />
      )}
      <AssetPhotoViewer
        asset={query.data}
        openIndex={openPhotoIndex}
        onClose={() => setOpenPhotoIndex(null)}
      />
      <AssetSheets asset={query.data} openSheet={openSheet} onOpenSheet={setOpenSheet} />
    </View>
  );
}

const styles = StyleSheet.create({ screen: { flex: 1 } });
