import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { DraftFormScreen } from '@/components/admin/DraftFormScreen';
import { ExistingPersonHint } from '@/components/admin/ExistingPersonHint';
import type { RecordFormProps } from '@/components/admin/RecordFormLoader';
import { RoleChoices } from '@/components/admin/RoleChoices';
import { EmailField } from '@/components/auth/EmailField';
import { Field } from '@/components/ui/Field';
import { Segmented } from '@/components/ui/Segmented';
import { TextField } from '@/components/ui/TextField';
import { useAccount } from '@/context/AccountContext';
import { findTextError } from '@/domain/assets/custom-inputs';
import { LIMITS } from '@/domain/limits';
import type { Role, Schemas } from '@/domain/rows';
import { useCredentialErrors } from '@/hooks/auth/useCredentialErrors';
import { useAction } from '@/hooks/useAction';
import { useDraftForm } from '@/hooks/useDraftForm';
import { useFormFailure } from '@/hooks/useFormFailure';
import { useInputErrorMessage } from '@/hooks/useInputErrorMessage';
import { useLanguage } from '@/hooks/useLanguage';
import { LANGUAGE_NAMES, LANGUAGES, type Language } from '@/locales/languages';
import { getData } from '@/services/api/api-client';

export type InviteValues = {
  personId: string | null;
  name: string;
  email: string;
  role: Role;
  language: Language;
};

type InviteFormProps = RecordFormProps<'user_profiles', InviteValues> & {
  readonly onInvited: (invitation: Schemas['Invitation']) => void;
};

const LANGUAGE_OPTIONS = LANGUAGES.map((value) => ({ value, label: LANGUAGE_NAMES[value] }));

export function InviteForm({ row, draft, onInvited }: InviteFormProps): ReactElement {
  const { t } = useTranslation('admin');
  const { api, sync } = useAccount();
  const appLanguage = useLanguage();
  const getErrorMessage = useInputErrorMessage();
  const { getEmailError } = useCredentialErrors();
  const failure = useFormFailure({ duplicate_email: 'email', invalid_value: 'email' });

  const invite = useAction(async ({ personId, name, email, role, language }: InviteValues) => {
    failure.clear();
    // The person may exist only on this device so far.
    if (personId !== null) await sync.syncNow();
    const body = {
      person_id: personId ?? undefined,
      display_name: name.trim(),
      email: email.trim(),
      role,
      language,
    };
    onInvited(await getData(api.POST('/users', { body })));
    draft.saveDraft(null);
    sync.requestSync();
  }, failure);

  const form = useDraftForm({
    draft,
    createValues: (): InviteValues => ({
      personId: row?.id ?? null,
      name: row?.display_name ?? '',
      email: '',
      role: 'officer',
      language: appLanguage,
    }),
    findErrors: ({ name, email }) => ({
      name: getErrorMessage(findTextError(name, true, LIMITS.nameLength)),
      email: getEmailError(email),
    }),
    onSubmit: invite.run,
  });
  const { values, errors } = form;

  return (
    <DraftFormScreen
      title={t('invite.title')}
      form={form}
      failureMessage={failure.getMessage()}
      submitLabel={t('invite.submit')}
      needsConnection
    >
      <TextField
        label={t('name')}
        autoCapitalize="words"
        autoFocus={row === null}
        value={values.name}
        error={errors.name}
        onChangeText={(name) => form.setValues({ name, personId: row?.id ?? null })}
      />
      {row === null && (
        <ExistingPersonHint
          name={values.name}
          selectedId={values.personId}
          onChange={(personId) => form.setValues({ personId })}
        />
      )}
      <EmailField
        autoComplete="off"
        autoFocus={row !== null}
        value={values.email}
        error={errors.email ?? failure.getMessage('email')}
        onChangeText={(email) => {
          failure.clear();
          form.setValues({ email });
        }}
      />
      <Field label={t('people.role')}>
        <RoleChoices selectedRole={values.role} onChange={(role) => form.setValues({ role })} />
      </Field>
      <Field label={t('invite.language')}>
        <Segmented
          label={t('invite.language')}
          options={LANGUAGE_OPTIONS}
          value={values.language}
          onChange={(language) => form.setValues({ language })}
        />
      </Field>
    </DraftFormScreen>
  );
}
