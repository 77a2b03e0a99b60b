import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { TextField, type FieldAction } from '@/components/ui/TextField';

type SearchFieldProps = {
  readonly value: string;
  readonly onChangeText: (text: string) => void;
  readonly placeholder?: string;
  /** For screen readers; defaults to "Search". */
  readonly label?: string;
  /** Shown while the field is empty, such as a scan button. */
  readonly action?: FieldAction;
  readonly autoFocus?: boolean;
  readonly onSubmitEditing?: () => void;
};

export function SearchField({ label, placeholder, action, ...props }: SearchFieldProps): ReactElement {
  const { t } = useTranslation();
  const clearAction: FieldAction = {
    icon: 'close-circle',
    label: t('actions.clearSearch'),
    tone: 'secondary',
    onPress: () => props.onChangeText(''),
  };

  return (
    <TextField
      {...props}
      role="searchbox"
      label={label ?? t('actions.search')}
      placeholder={placeholder ?? t('actions.search')}
      isLabelHidden
      icon="search"
      action={props.value === '' ? action && { tone: 'default', ...action } : clearAction}
      autoCapitalize="none"
      autoCorrect={false}
      returnKeyType="search"
    />
  );
}
