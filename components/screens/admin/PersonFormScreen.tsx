import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { DraftFormScreen } from '@/components/admin/DraftFormScreen';
import { RecordFormLoader, type RecordFormProps } from '@/components/admin/RecordFormLoader';
import { TextField } from '@/components/ui/TextField';
import { useServices } from '@/context/ServicesContext';
import { findTextError } from '@/domain/assets/custom-inputs';
import { LIMITS } from '@/domain/limits';
import type { UserProfile } from '@/domain/rows';
import { useNamesakes } from '@/hooks/admin/useNamesakes';
import { useSaveRecord } from '@/hooks/admin/useSaveRecord';
import { useDraftForm } from '@/hooks/useDraftForm';
import { useFormFailure } from '@/hooks/useFormFailure';
import { useInputErrorMessage } from '@/hooks/useInputErrorMessage';

type PersonValues = { id: string; base: UserProfile | null; name: string; staffNumber: string };

/** Without `id`, adds a person who has no account. */
export function PersonFormScreen({ id }: { readonly id?: string }): ReactElement {
  return (
    <RecordFormLoader<'user_profiles', PersonValues>
      table="user_profiles"
      id={id}
      draftKey={`person:${id ?? 'new'}`}
    >
      {(props) => <PersonForm {...props} />}
    </RecordFormLoader>
  );
}

function PersonForm({ row, draft, draftKey }: RecordFormProps<'user_profiles', PersonValues>): ReactElement {
  const { t } = useTranslation('admin');
  const { createUuid } = useServices();
  const getErrorMessage = useInputErrorMessage();
  const failure = useFormFailure({ duplicate_staff_number: 'staffNumber' });
  const saveRecord = useSaveRecord('user_profiles', draftKey, failure);

  const form = useDraftForm({
    draft,
    createValues: () => ({
      id: row?.id ?? createUuid(),
      base: row,
      name: row?.display_name ?? '',
      staffNumber: row?.staff_number ?? '',
    }),
    findErrors: ({ name, staffNumber }) => ({
      name: findTextError(name, true, LIMITS.nameLength),
      staffNumber: findTextError(staffNumber, false, LIMITS.codeLength),
    }),
    onSubmit: ({ id, base, name, staffNumber }) =>
      saveRecord({
        id,
        base,
        name,
        values: { display_name: name.trim(), staff_number: staffNumber.trim() || null },
      }),
  });
  const namesakes = useNamesakes('user_profiles', form.values);

  return (
    <DraftFormScreen
      title={t(row ? 'people.editTitle' : 'people.newTitle')}
      form={form}
      failureMessage={failure.getMessage()}
    >
      <TextField
        label={t('name')}
        isRequired
        autoFocus={row === null}
        autoCapitalize="words"
        value={form.values.name}
        error={getErrorMessage(form.errors.name)}
        warning={namesakes.length > 0 ? t('people.nameTaken') : null}
        onChangeText={(name) => form.setValues({ name })}
      />
      <TextField
        label={t('people.staffNumber')}
        hint={t('people.staffNumberHint')}
        isMono
        value={form.values.staffNumber}
        error={getErrorMessage(form.errors.staffNumber) ?? failure.getMessage('staffNumber')}
        onChangeText={(staffNumber) => {
          failure.clear();
          form.setValues({ staffNumber });
        }}
      />
    </DraftFormScreen>
  );
}
