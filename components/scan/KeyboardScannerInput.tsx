import type { ReactElement } from 'react';
import { StyleSheet, TextInput } from 'react-native';

import { useCodeInput } from '@/hooks/scan/useCodeInput';
import { useAutoFocus } from '@/hooks/useAutoFocus';

type KeyboardScannerInputProps = { readonly onSubmit: (code: string) => void };

/**
 * An invisible input for a scanner that acts as a hardware keyboard and ends each code with Enter. It takes the focus
 * on mounting, without opening the soft keyboard. `CodeEntry` cannot do this: on Android, an input that is already
 * focused does not open the soft keyboard when `showSoftInputOnFocus` changes.
 */
export function KeyboardScannerInput({ onSubmit }: KeyboardScannerInputProps): ReactElement {
  const inputProps = useCodeInput(onSubmit);
  const hasNativeAutoFocus = useAutoFocus(inputProps.ref, true);

  return (
    <TextInput
      {...inputProps}
      testID="keyboard-scanner-input"
      autoFocus={hasNativeAutoFocus}
      showSoftInputOnFocus={false}
      disableKeyboardShortcuts
      autoCapitalize="none"
      autoCorrect={false}
      caretHidden
      aria-hidden
      tabIndex={-1}
      style={styles.input}
    />
  );
}

const styles = StyleSheet.create({
  // Android does not focus a view of size 0.
  input: { position: 'absolute', width: 1, height: 1, opacity: 0 },
});
