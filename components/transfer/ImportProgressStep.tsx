import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { ProgressRing } from '@/components/ui/ProgressRing';
import { ScreenScrollView } from '@/components/ui/ScreenScrollView';
import { StackScreen } from '@/components/ui/StackScreen';
import { Text } from '@/components/ui/Text';

/** `ratio` is null while the file is sent and checked. */
export function ImportProgressStep({ ratio }: { readonly ratio: number | null }): ReactElement {
  const { t } = useTranslation('transfer');
  const title = t(ratio === null ? 'import.progress.sending' : 'import.progress.saving');
  return (
    <StackScreen title={t('import.title')} navigation="none">
      <ScreenScrollView contentContainerStyle={styles.content}>
        <ProgressRing size={148} ratio={ratio ?? 0} label={title} />
        <Text variant="heading" isCentered aria-live="polite">
          {title}
        </Text>
        <Text tone="secondary" isCentered>
          {t('import.progress.message')}
        </Text>
      </ScreenScrollView>
    </StackScreen>
  );
}

const styles = StyleSheet.create({
  content: { alignItems: 'center', justifyContent: 'center' },
});
