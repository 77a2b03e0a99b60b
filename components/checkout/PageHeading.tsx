import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { SPACING } from '@/constants/layout';
import { MAX_TITLE_FONT_SCALE } from '@/constants/typography';
import { useIsCompact } from '@/hooks/useIsCompact';

type PageHeadingProps = {
  readonly picture: ReactNode;
  readonly title: string;
  /** Empty parts are left out. */
  readonly subtitleParts: readonly (string | null)[];
  readonly pills: ReactNode;
  readonly children: ReactNode;
};

/** The top of a person's or a location's page. It scrolls with the list. */
export function PageHeading({
  picture,
  title,
  subtitleParts,
  pills,
  children,
}: PageHeadingProps): ReactElement {
  const isCompact = useIsCompact();
  const subtitle = subtitleParts.filter(Boolean).join(' · ');
  return (
    <View style={styles.heading}>
      <View style={styles.row}>
        {!isCompact && picture}
        <View style={styles.text}>
          <Text role="heading" variant="title" maxFontSizeMultiplier={MAX_TITLE_FONT_SCALE}>
            {title}
          </Text>
          {subtitle !== '' && (
            <Text variant="caption" tone="secondary" selectable>
              {subtitle}
            </Text>
          )}
          <View style={styles.pills}>{pills}</View>
        </View>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { gap: SPACING.page, paddingBottom: SPACING.lg },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.lg },
  text: { flex: 1, gap: SPACING.xs },
  pills: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
});
