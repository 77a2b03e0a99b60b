import { LinearGradient } from 'expo-linear-gradient';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AssetDetails } from '@/components/assets/AssetDetails';
import { AssetGallery } from '@/components/assets/AssetGallery';
import { AssetHeading } from '@/components/assets/AssetHeading';
import { AssetOverview } from '@/components/assets/AssetOverview';
import type { AssetSheetName } from '@/components/assets/AssetSheets';
import { AssetTasks } from '@/components/assets/AssetTasks';
import { AssetTimeline } from '@/components/assets/AssetTimeline';
import { BottomBar } from '@/components/ui/BottomBar';
import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { FocusedStatusBar } from '@/components/ui/FocusedStatusBar';
import { IconButton } from '@/components/ui/IconButton';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { Segmented } from '@/components/ui/Segmented';
import { RADII, SIZES, SPACING } from '@/constants/layout';
import { FIXED_COLORS } from '@/constants/theme';
import type { AssetSummary } from '@/db/assets/asset-summaries';
import { useAssetActions } from '@/hooks/assets/useAssetActions';
import { useTheme } from '@/hooks/useTheme';

export type AssetDetailLayoutProps = {
  readonly asset: AssetSummary;
  readonly navigation: 'back' | 'none';
  readonly width: number;
  readonly onOpenPhoto: (index: number) => void;
  readonly onOpenSheet: (name: AssetSheetName) => void;
};

const SECTIONS = ['history', 'details', 'tasks'] as const;
/** Below the status bar. */
const GALLERY_HEIGHTS = { withPhoto: 230, withoutPhoto: 170 };
/** Of the window's height, so that a short phone shows the asset's facts without scrolling. */
const MAX_GALLERY_RATIO = 0.28;

/** One column: the photos under a floating header, a sheet over them, and the actions at the bottom. */
export function NarrowAssetDetail({
  asset,
  navigation,
  width,
  onOpenPhoto,
  onOpenSheet,
}: AssetDetailLayoutProps): ReactElement {
  const { t } = useTranslation(['assets', 'common']);
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const { height: windowHeight } = useWindowDimensions();
  const { primary, move, edit } = useAssetActions(asset);
  const [section, setSection] = useState<(typeof SECTIONS)[number]>('history');
  const [isPastGallery, setIsPastGallery] = useState(false);
  const hasPhoto = asset.thumbnail_photo_id !== null;
  const galleryHeight = Math.min(
    hasPhoto ? GALLERY_HEIGHTS.withPhoto : GALLERY_HEIGHTS.withoutPhoto,
    windowHeight * MAX_GALLERY_RATIO,
  );
  const headerOverlapOffset = galleryHeight - RADII.sheet - SIZES.touchTarget - SPACING.lg;

  return (
    <>
      <View
        pointerEvents="box-none"
        style={[styles.header, isPastGallery && { backgroundColor: colors.background }]}
      >
        {hasPhoto && !isPastGallery && navigation === 'back' && (
          <>
            <FocusedStatusBar />
            <LinearGradient
              pointerEvents="none"
              colors={[FIXED_COLORS.lightScrim, FIXED_COLORS.transparent]}
              style={StyleSheet.absoluteFill}
            />
          </>
        )}
        <ScreenHeader
          title={isPastGallery ? asset.code : undefined}
          navigation={navigation}
          actions={
            <>
              {edit && <IconButton {...edit} />}
              <IconButton
                icon="ellipsis-horizontal"
                label={t('common:actions.more')}
                onPress={() => onOpenSheet('menu')}
              />
            </>
          }
        />
      </View>
      <ScrollView
        keyboardShouldPersistTaps="handled"
        scrollEventThrottle={32}
        onScroll={({ nativeEvent }) => setIsPastGallery(nativeEvent.contentOffset.y > headerOverlapOffset)}
        contentContainerStyle={{ paddingBottom: primary ? 0 : insets.bottom }}
      >
        <AssetGallery
          asset={asset}
          height={insets.top + galleryHeight}
          pageWidth={width}
          onOpenPhoto={onOpenPhoto}
          onAddPhoto={() => onOpenSheet('photo')}
        />
        <View style={[styles.sheet, { backgroundColor: colors.background }]}>
          <AssetHeading asset={asset} />
          <AssetOverview asset={asset} onOpenSheet={onOpenSheet} />
          <Segmented
            label={t('detail.sections')}
            options={SECTIONS.map((value) => ({ value, label: t(`detail.${value}`) }))}
            value={section}
            onChange={setSection}
          />
          {section === 'history' && <AssetTimeline assetId={asset.id} />}
          {section === 'details' && <AssetDetails asset={asset} />}
          {section === 'tasks' && <AssetTasks asset={asset} />}
        </View>
      </ScrollView>
      {primary && (
        <BottomBar>
          <ButtonRow>
            {move && <Button {...move} variant="secondary" />}
            <Button {...primary} />
          </ButtonRow>
        </BottomBar>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  header: { position: 'absolute', top: 0, left: 0, right: 0, zIndex: 1 },
  sheet: {
    marginTop: -RADII.sheet,
    padding: SPACING.page,
    gap: SPACING.md,
    borderTopLeftRadius: RADII.sheet,
    borderTopRightRadius: RADII.sheet,
  },
});
