import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { LiveRegion } from '@/components/ui/LiveRegion';
import { Text } from '@/components/ui/Text';
import { SPACING } from '@/constants/layout';
import { useTheme } from '@/hooks/useTheme';
import { useIsPhotoPickerOpen } from '@/store/photo-picker-store';

/**
 * Covers the app until picked photos are resized and stored, so that a form cannot be saved without them. It is not a
 * modal, because iOS cannot present or dismiss one while the system picker is in transition.
 */
export function PhotoProgress(): ReactElement | null {
  const { t } = useTranslation('photos');
  const { colors } = useTheme();
  if (!useIsPhotoPickerOpen()) return null;

  return (
    <View accessibilityViewIsModal style={[styles.backdrop, { backgroundColor: colors.backdrop }]}>
      <Card style={styles.card}>
        <ActivityIndicator aria-hidden color={colors.text} />
        <LiveRegion message={t('adding')}>
          <Text variant="bodyStrong" isCentered>
            {t('adding')}
          </Text>
        </LiveRegion>
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  backdrop: { position: 'absolute', inset: 0, alignItems: 'center', justifyContent: 'center' },
  card: { margin: SPACING.page, padding: SPACING.xl },
});
