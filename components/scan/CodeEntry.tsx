import { useEffect, useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextInput } from 'react-native';

import { TextField } from '@/components/ui/TextField';

type CodeEntryProps = {
  /** Takes the keyboard focus each time that this becomes true. */
  readonly isFocusRequested: boolean;
  readonly onSubmit: (code: string) => void;
};

/**
 * Takes a typed code, or one from a keyboard scanner, which ends it with Enter. The input is uncontrolled, because such
 * a scanner types faster than React renders, and it keeps the focus for the next code.
 */
export function CodeEntry({ isFocusRequested, onSubmit }: CodeEntryProps): ReactElement {
  const { t } = useTranslation('scan');
  const inputRef = useRef<TextInput>(null);
  const textRef = useRef('');

  useEffect(() => {
    if (isFocusRequested) inputRef.current?.focus();
  }, [isFocusRequested]);

  function submitText(): void {
    const text = textRef.current;
    textRef.current = '';
    inputRef.current?.clear();
    onSubmit(text);
  }

  return (
    <TextField
      ref={inputRef}
      label={t('entry.label')}
      placeholder={t('entry.placeholder')}
      isLabelHidden
      isMono
      returnKeyType="go"
      submitBehavior="submit"
      action={{ icon: 'arrow-forward-circle', label: t('entry.submit'), onPress: submitText }}
      onChangeText={(text) => {
        textRef.current = text;
      }}
      onSubmitEditing={submitText}
    />
  );
}
