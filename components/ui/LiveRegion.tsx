import { useEffect, type ReactElement } from 'react';
import { AccessibilityInfo, Platform, View, type ViewProps } from 'react-native';

type LiveRegionProps = Pick<ViewProps, 'role' | 'style' | 'children'> & {
  /** The text of `children`. */
  readonly message: string;
};

/** Makes screen readers speak `children` when they appear or change. On a `Text`, `aria-live` has no effect. */
export function LiveRegion({ message, ...viewProps }: LiveRegionProps): ReactElement {
  useEffect(() => {
    // iOS has no live regions.
    if (Platform.OS === 'ios') AccessibilityInfo.announceForAccessibility(message);
  }, [message]);

  return <View accessible aria-live="polite" {...viewProps} />;
}
