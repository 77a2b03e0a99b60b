import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Avatar } from '@/components/ui/Avatar';
import { IconButton } from '@/components/ui/IconButton';
import { Touchable } from '@/components/ui/Touchable';
import { SIZES, SPACING } from '@/constants/layout';
import { useSyncSummary } from '@/hooks/sync/useSyncSummary';
import { useProfile } from '@/hooks/useProfile';

export function RailFooter(): ReactElement {
  const { t } = useTranslation('home');
  const { display_name } = useProfile();
  const summary = useSyncSummary();

  return (
    <View style={styles.footer}>
      <IconButton {...summary} variant="plain" onPress={() => router.push('/settings')} />
      <Touchable aria-label={t('openSettings')} onPress={() => router.push('/settings')}>
        <Avatar name={display_name} tone="brand" size={SIZES.touchTarget} />
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  footer: { gap: SPACING.sm, marginTop: 'auto' },
});
