import { useEffect, type RefObject } from 'react';
import { Platform, type TextInput } from 'react-native';

import { MOTION_DURATION_MS } from '@/constants/layout';

/**
 * Focuses `inputRef` on mounting if `isEnabled`, and returns the value for its `autoFocus` prop. On Android that prop
 * acts before a sheet's window has the focus, when the input cannot control the soft keyboard, so the hook waits for
 * the entry animation instead.
 */
export function useAutoFocus(inputRef: RefObject<TextInput | null>, isEnabled: boolean): boolean {
  const isDelayed = isEnabled && Platform.OS === 'android';

  useEffect(() => {
    if (!isDelayed) return undefined;
    const timer = setTimeout(() => inputRef.current?.focus(), MOTION_DURATION_MS);
    return () => clearTimeout(timer);
  }, [inputRef, isDelayed]);

  return isEnabled && !isDelayed;
}
