import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui/Text';

type RefusalHeadingProps = {
  readonly title: string;
  readonly code?: string | null;
  readonly subtitle: string;
};

/** The top of the card of a conflict or a rejected change. */
export function RefusalHeading({ title, code, subtitle }: RefusalHeadingProps): ReactElement {
  return (
    <View style={styles.heading}>
      {Boolean(code) && (
        <Text variant="code" tone="secondary">
          {code}
        </Text>
      )}
      <Text role="heading" variant="heading">
        {title}
      </Text>
      <Text variant="caption" tone="secondary">
        {subtitle}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { gap: 2 },
});
