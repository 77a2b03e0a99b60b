import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { TextField } from '@/components/ui/TextField';
import { useCodeInput } from '@/hooks/scan/useCodeInput';

type CodeEntryProps = {
  readonly placeholder: string;
  /** Takes the keyboard focus each time that this becomes true. */
  readonly isFocusRequested?: boolean;
  readonly onSubmit: (code: string) => void;
};

/** The field for a code that the user types. */
export function CodeEntry({ placeholder, isFocusRequested = false, onSubmit }: CodeEntryProps): ReactElement {
  const { t } = useTranslation('scan');
  const { ref: inputRef, ...inputProps } = useCodeInput(onSubmit);

  useEffect(() => {
    if (isFocusRequested) inputRef.current?.focus();
  }, [isFocusRequested, inputRef]);

  return (
    <TextField
      {...inputProps}
      ref={inputRef}
      label={t('entry.label')}
      placeholder={placeholder}
      isLabelHidden
      isMono
      returnKeyType="go"
      action={{ icon: 'arrow-forward-circle', label: t('entry.submit'), onPress: inputProps.onSubmitEditing }}
    />
  );
}
