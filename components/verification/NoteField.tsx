import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { TextField } from '@/components/ui/TextField';
import { LIMITS } from '@/domain/limits';

type NoteFieldProps = {
  readonly note: string;
  readonly autoFocus?: boolean;
  readonly onChange: (note: string) => void;
};

export function NoteField({ note, autoFocus, onChange }: NoteFieldProps): ReactElement {
  const { t } = useTranslation('verification');
  return (
    <TextField
      label={t('item.note')}
      multiline
      autoFocus={autoFocus}
      maxLength={LIMITS.noteLength}
      value={note}
      onChangeText={onChange}
    />
  );
}
