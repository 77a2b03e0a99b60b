import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { DraftFormScreen } from '@/components/admin/DraftFormScreen';
import { RecordFormLoader, type RecordFormProps } from '@/components/admin/RecordFormLoader';
import { TimeZoneField } from '@/components/admin/TimeZoneField';
import { TextField } from '@/components/ui/TextField';
import { findTextError } from '@/domain/assets/custom-inputs';
import { LIMITS } from '@/domain/limits';
import type { Organisation } from '@/domain/rows';
import { useSaveRecord } from '@/hooks/admin/useSaveRecord';
import { useDraftForm } from '@/hooks/useDraftForm';
import { useInputErrorMessage } from '@/hooks/useInputErrorMessage';
import { useProfile } from '@/hooks/useProfile';

type OrganisationValues = { base: Organisation | null; name: string; time_zone: string };

export function OrganisationScreen(): ReactElement {
  return (
    <RecordFormLoader<'organisations', OrganisationValues>
      table="organisations"
      id={useProfile().org_id}
      draftKey="organisation"
    >
      {(props) => <OrganisationForm {...props} />}
    </RecordFormLoader>
  );
}

function OrganisationForm({
  row,
  draft,
  draftKey,
}: RecordFormProps<'organisations', OrganisationValues>): ReactElement {
  const { t } = useTranslation('admin');
  const getErrorMessage = useInputErrorMessage();
  const saveRecord = useSaveRecord('organisations', draftKey);
  const id = useProfile().org_id;

  const form = useDraftForm({
    draft,
    createValues: () => ({ base: row, name: row?.name ?? '', time_zone: row?.time_zone ?? 'UTC' }),
    findErrors: ({ name }) => ({ name: findTextError(name, true, LIMITS.nameLength) }),
    onSubmit: ({ base, name, time_zone }) =>
      saveRecord({ id, base, name, values: { name: name.trim(), time_zone } }),
  });

  return (
    <DraftFormScreen title={t('organisation.title')} form={form}>
      <TextField
        label={t('name')}
        autoCapitalize="words"
        value={form.values.name}
        error={getErrorMessage(form.errors.name)}
        onChangeText={(name) => form.setValues({ name })}
      />
      <TimeZoneField
        timeZone={form.values.time_zone}
        onChange={(time_zone) => form.setValues({ time_zone })}
      />
    </DraftFormScreen>
  );
}
