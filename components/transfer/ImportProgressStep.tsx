import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { LiveRegion } from '@/components/ui/LiveRegion';
import { ProgressRing } from '@/components/ui/ProgressRing';
import { ScreenScrollView } from '@/components/ui/ScreenScrollView';
import { StackScreen } from '@/components/ui/StackScreen';
import { Text } from '@/components/ui/Text';
import { useTheme } from '@/hooks/useTheme';

const RING_SIZE = 148;

/** `ratio` is null while the file is sent and checked. */
export function ImportProgressStep({ ratio }: { readonly ratio: number | null }): ReactElement {
  const { t } = useTranslation('transfer');
  const { colors } = useTheme();
  const title = t(ratio === null ? 'import.progress.sending' : 'import.progress.saving');
  return (
    <StackScreen title={t('import.title')} navigation="none">
      <ScreenScrollView contentContainerStyle={styles.content}>
        {ratio === null ? (
          <ActivityIndicator size="large" color={colors.progress} aria-label={title} style={styles.spinner} />
        ) : (
          <ProgressRing size={RING_SIZE} ratio={ratio} label={title} />
        )}
        <LiveRegion message={title}>
          <Text variant="heading" isCentered>
            {title}
          </Text>
        </LiveRegion>
        <Text tone="secondary" isCentered>
          {t('import.progress.message')}
        </Text>
      </ScreenScrollView>
    </StackScreen>
  );
}

const styles = StyleSheet.create({
  content: { alignItems: 'center', justifyContent: 'center' },
  spinner: { height: RING_SIZE },
});
