import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { SIZES, SPACING } from '@/constants/layout';
import { MAX_TITLE_FONT_SCALE } from '@/constants/typography';
import { navigateBack } from '@/utils/navigate-back';

export type ScreenHeaderProps = {
  readonly title?: string;
  /** `none` is for the detail pane of a `SplitView`. */
  readonly navigation?: 'back' | 'close' | 'none';
  /** Replaces the default of going back. */
  readonly onBack?: () => void;
  readonly actions?: ReactNode;
};

export function ScreenHeader({
  title,
  navigation = 'back',
  onBack = navigateBack,
  actions,
}: ScreenHeaderProps): ReactElement {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();

  return (
    <View style={[styles.header, { paddingTop: insets.top + SPACING.sm }]}>
      <View style={styles.side}>
        <View style={styles.buttons}>
          {navigation === 'back' && (
            <IconButton icon="chevron-back" label={t('actions.back')} onPress={onBack} />
          )}
          {navigation === 'close' && <IconButton icon="close" label={t('actions.close')} onPress={onBack} />}
        </View>
      </View>
      {Boolean(title) && (
        <Text
          role="heading"
          variant="headline"
          isCentered
          numberOfLines={2}
          maxFontSizeMultiplier={MAX_TITLE_FONT_SCALE}
          style={styles.title}
        >
          {title}
        </Text>
      )}
      <View style={[styles.side, styles.endSide]}>
        <View style={styles.buttons}>{actions}</View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.page,
    paddingBottom: SPACING.sm,
  },
  side: { flexGrow: 1, alignItems: 'flex-start' },
  endSide: { alignItems: 'flex-end' },
  // An empty side is as wide as one button, which centres the title.
  buttons: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    minWidth: SIZES.touchTarget,
    minHeight: SIZES.touchTarget,
  },
  title: { flexShrink: 1 },
});
