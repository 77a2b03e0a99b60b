import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { CoordinatesField } from '@/components/admin/CoordinatesField';
import { DraftFormScreen } from '@/components/admin/DraftFormScreen';
import { RecordFormLoader, type RecordFormProps } from '@/components/admin/RecordFormLoader';
import { LocationField } from '@/components/pickers/LocationField';
import { Field } from '@/components/ui/Field';
import { Segmented } from '@/components/ui/Segmented';
import { TextField } from '@/components/ui/TextField';
import { useServices } from '@/context/ServicesContext';
import { findTextError } from '@/domain/assets/custom-inputs';
import { LIMITS } from '@/domain/limits';
import type { Location } from '@/domain/rows';
import { useNamesakes } from '@/hooks/admin/useNamesakes';
import { useSaveRecord } from '@/hooks/admin/useSaveRecord';
import { useDraftForm } from '@/hooks/useDraftForm';
import { useFormFailure } from '@/hooks/useFormFailure';
import { useInputErrorMessage } from '@/hooks/useInputErrorMessage';

type LocationValues = Pick<Location, 'id' | 'name' | 'kind' | 'parent_id' | 'lat' | 'lng'> & {
  base: Location | null;
};
type LocationFormProps = RecordFormProps<'locations', LocationValues> & { readonly isNew: boolean };

/** With `id`, edits that location. Otherwise adds one, inside `parentId` if that is given. */
export type LocationFormScreenProps = { readonly id?: string; readonly parentId?: string };

const KINDS = ['site', 'building', 'room', 'store'] as const;

function buildNewValues(id: string, parent: Location | null): LocationValues {
  const childKind = parent?.kind === 'site' ? 'building' : 'room';
  return {
    id,
    base: null,
    name: '',
    kind: parent ? childKind : 'site',
    parent_id: parent?.id ?? null,
    lat: null,
    lng: null,
  };
}

function buildEditValues(base: Location): LocationValues {
  const { id, name, kind, parent_id, lat, lng } = base;
  return { id, base, name, kind, parent_id, lat, lng };
}

export function LocationFormScreen({ id, parentId }: LocationFormScreenProps): ReactElement {
  const draftKey = id ? `location:${id}` : `location:new:${parentId ?? 'root'}`;
  return (
    <RecordFormLoader<'locations', LocationValues> table="locations" id={id ?? parentId} draftKey={draftKey}>
      {(props) => <LocationForm {...props} isNew={id === undefined} />}
    </RecordFormLoader>
  );
}

/** `row` is the parent while `isNew` is set. */
function LocationForm({ row, isNew, draft, draftKey }: LocationFormProps): ReactElement {
  const { t } = useTranslation(['admin', 'common']);
  const { createUuid } = useServices();
  const getErrorMessage = useInputErrorMessage();
  const failure = useFormFailure({ location_cycle: 'parent', location_too_deep: 'parent' });
  const saveRecord = useSaveRecord('locations', draftKey, failure);

  const form = useDraftForm({
    draft,
    createValues: () => (row && !isNew ? buildEditValues(row) : buildNewValues(createUuid(), row)),
    findErrors: ({ name }) => ({ name: findTextError(name, true, LIMITS.nameLength) }),
    onSubmit: ({ id, base, name, ...values }) =>
      saveRecord({ id, base, name, values: { ...values, name: name.trim() } }),
  });
  const { values } = form;
  const namesakes = useNamesakes('locations', {
    id: values.id,
    name: values.name,
    parentId: values.parent_id,
  });

  function setParent(parent_id: string | null): void {
    failure.clear();
    form.setValues({ parent_id });
  }

  return (
    <DraftFormScreen
      title={t(isNew ? 'locations.newTitle' : 'locations.editTitle')}
      form={form}
      failureMessage={failure.getMessage()}
    >
      <TextField
        label={t('name')}
        isRequired
        autoFocus={isNew}
        value={values.name}
        error={getErrorMessage(form.errors.name)}
        warning={namesakes.length > 0 ? t('locations.nameTaken') : null}
        onChangeText={(name) => form.setValues({ name })}
      />
      <Field
        label={t('locations.kind')}
        hint={values.kind === 'store' ? t('locations.storeHint') : undefined}
      >
        <Segmented
          label={t('locations.kind')}
          options={KINDS.map((value) => ({ value, label: t(`common:locationKinds.${value}`) }))}
          value={values.kind}
          onChange={(kind) => form.setValues({ kind })}
        />
      </Field>
      <LocationField
        label={t('locations.parent')}
        placeholder={t('locations.noParent')}
        locationId={values.parent_id}
        excludedId={values.id}
        isAddHidden
        error={failure.getMessage('parent')}
        onChange={setParent}
        onClear={() => setParent(null)}
      />
      <CoordinatesField lat={values.lat} lng={values.lng} onChange={form.setValues} />
    </DraftFormScreen>
  );
}
