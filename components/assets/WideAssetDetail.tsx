import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AssetDetails } from '@/components/assets/AssetDetails';
import { AssetGallery } from '@/components/assets/AssetGallery';
import { AssetHeading } from '@/components/assets/AssetHeading';
import { AssetOverview } from '@/components/assets/AssetOverview';
import { AssetTasks } from '@/components/assets/AssetTasks';
import { AssetTimeline } from '@/components/assets/AssetTimeline';
import type { AssetDetailLayoutProps } from '@/components/assets/NarrowAssetDetail';
import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { SPACING } from '@/constants/layout';
import { useAssetActions } from '@/hooks/assets/useAssetActions';
import { navigateBack } from '@/utils/navigate-back';

const MAX_WIDTH = 960;
const PLACEHOLDER_HEIGHT = 140;
const GALLERY_ASPECT_RATIO = 3;

/** The actions beside the title, and the history beside the details. */
export function WideAssetDetail({
  asset,
  navigation,
  width,
  onOpenPhoto,
  onOpenSheet,
}: AssetDetailLayoutProps): ReactElement {
  const { t } = useTranslation(['assets', 'common']);
  const insets = useSafeAreaInsets();
  const { primary, move, edit } = useAssetActions(asset);
  const galleryHeight =
    asset.thumbnail_photo_id === null
      ? PLACEHOLDER_HEIGHT
      : Math.min(width, MAX_WIDTH) / GALLERY_ASPECT_RATIO;

  return (
    <>
      <View style={[styles.content, styles.header, { paddingTop: insets.top + SPACING.md }]}>
        {navigation === 'back' && (
          <IconButton icon="chevron-back" label={t('common:actions.back')} onPress={navigateBack} />
        )}
        <ScrollView
          alwaysBounceVertical={false}
          style={styles.heading}
          contentContainerStyle={styles.headingContent}
        >
          <AssetHeading asset={asset} />
        </ScrollView>
        {edit && <IconButton {...edit} />}
        {move && <IconButton {...move} />}
        <IconButton
          icon="ellipsis-horizontal"
          label={t('common:actions.more')}
          onPress={() => onOpenSheet('menu')}
        />
        {primary && <Button {...primary} size="medium" />}
      </View>
      <ScrollView
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[styles.content, { paddingBottom: insets.bottom + SPACING.xl }]}
      >
        <AssetGallery
          asset={asset}
          height={galleryHeight}
          onOpenPhoto={onOpenPhoto}
          onAddPhoto={() => onOpenSheet('photo')}
        />
        <AssetOverview asset={asset} onOpenSheet={onOpenSheet} />
        <View style={styles.columns}>
          <View style={styles.column}>
            <SectionHeader title={t('detail.history')} />
            <AssetTimeline assetId={asset.id} />
          </View>
          <View style={styles.column}>
            <SectionHeader title={t('detail.details')} />
            <AssetDetails asset={asset} />
            <SectionHeader title={t('detail.tasks')} />
            <AssetTasks asset={asset} />
          </View>
        </View>
      </ScrollView>
    </>
  );
}

const styles = StyleSheet.create({
  content: {
    width: '100%',
    maxWidth: MAX_WIDTH,
    alignSelf: 'center',
    paddingHorizontal: SPACING.xl,
    gap: SPACING.lg,
  },
  header: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm, paddingBottom: SPACING.lg },
  // The header is fixed, and a description can have 500 characters.
  heading: { flex: 1, maxHeight: 240 },
  headingContent: { paddingVertical: SPACING.xs },
  columns: { flexDirection: 'row', gap: SPACING.page },
  column: { flex: 1, gap: SPACING.md },
});
