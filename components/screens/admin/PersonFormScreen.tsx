import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { RecordFormLoader, type RecordFormProps } from '@/components/admin/RecordFormLoader';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { FormScreen } from '@/components/ui/FormScreen';
import { TextField } from '@/components/ui/TextField';
import { useServices } from '@/context/ServicesContext';
import { findTextError } from '@/domain/assets/custom-inputs';
import { LIMITS } from '@/domain/limits';
import type { UserProfile } from '@/domain/rows';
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
  const { t } = useTranslation(['admin', 'common']);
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
  const failureMessage = failure.getMessage();

  return (
    <FormScreen
      title={t(row ? 'people.editTitle' : 'people.newTitle')}
      submitCount={form.submitCount}
      footer={
        <Button
          label={t('common:actions.save')}
          isLoading={form.isSubmitting}
          onPress={() => form.submit()}
        />
      }
      onBack={form.close}
    >
      {failureMessage && <Banner tone="danger" message={failureMessage} />}
      <TextField
        label={t('name')}
        isRequired
        autoCapitalize="words"
        value={form.values.name}
        error={getErrorMessage(form.errors.name)}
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
    </FormScreen>
  );
}
