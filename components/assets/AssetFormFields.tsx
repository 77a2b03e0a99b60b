import { useContext, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AlternateCodesField } from '@/components/assets/AlternateCodesField';
import { AssetCodeField } from '@/components/assets/AssetCodeField';
import { CategoryField } from '@/components/assets/CategoryField';
import { ConditionField } from '@/components/assets/ConditionField';
import { CustomFieldInput } from '@/components/assets/CustomFieldInput';
import { SerialNumberField } from '@/components/assets/SerialNumberField';
import { PhotoField } from '@/components/photos/PhotoField';
import { LocationField } from '@/components/pickers/LocationField';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { TextField } from '@/components/ui/TextField';
import { SPACING } from '@/constants/layout';
import { FieldErrorContext } from '@/context/FieldErrorContext';
import type { AssetFormErrors, AssetFormValues } from '@/domain/assets/asset-form';
import type { CategoryForms } from '@/domain/assets/custom-inputs';
import type { DraftPhoto } from '@/domain/photos/draft-photo';
import type { DraftForm } from '@/hooks/useDraftForm';
import { useInputErrorMessage } from '@/hooks/useInputErrorMessage';
import { useIsCompact } from '@/hooks/useIsCompact';

type AssetFormFieldsProps = {
  readonly assetId: string;
  readonly form: DraftForm<AssetFormValues, AssetFormErrors>;
  readonly categoryForms: CategoryForms;
  readonly isScannerInitiallyOpen?: boolean;
};

/** The fields that Register and Edit share. */
export function AssetFormFields({
  assetId,
  form: { values, errors, submitCount, setValues },
  categoryForms,
  isScannerInitiallyOpen = false,
}: AssetFormFieldsProps): ReactElement {
  const { t } = useTranslation('assets');
  const getErrorMessage = useInputErrorMessage();
  const columnStyle = useIsCompact() ? styles.fullColumn : styles.column;
  // A code can be a duplicate half-way through typing, which must not scroll the form.
  const registerInvalidField = useContext(FieldErrorContext);
  const category = categoryForms[values.category_id ?? ''];

  function setPhotos(photos: DraftPhoto[]): void {
    const cover = photos.find(({ id }) => id === values.cover_photo_id);
    setValues({ photos, cover_photo_id: cover?.id ?? null });
  }

  return (
    <FieldErrorContext value={submitCount > 0 ? registerInvalidField : null}>
      <PhotoField
        isLabelHidden
        photos={values.photos}
        coverId={values.cover_photo_id ?? values.photos[0]?.id}
        onCoverChange={(photoId) => setValues({ cover_photo_id: photoId })}
        onChange={setPhotos}
      />
      <AssetCodeField
        assetId={assetId}
        code={values.code}
        error={errors.code?.kind === 'required' ? t('form.codeRequired') : getErrorMessage(errors.code)}
        isScannerInitiallyOpen={isScannerInitiallyOpen}
        onChange={(code) => setValues({ code })}
      />
      <TextField
        label={t('fields.description')}
        value={values.description}
        error={getErrorMessage(errors.description)}
        onChangeText={(description) => setValues({ description })}
      />
      <View style={styles.columns}>
        <CategoryField
          label={t('fields.category_id')}
          categoryId={values.category_id}
          error={errors.category_id && t('form.categoryRequired')}
          onChange={(categoryId) => setValues({ category_id: categoryId })}
          style={columnStyle}
        />
        <LocationField
          label={t('fields.location_id')}
          locationId={values.location_id}
          error={errors.location_id && t('form.locationRequired')}
          onChange={(locationId) => setValues({ location_id: locationId })}
          style={columnStyle}
        />
      </View>
      <ConditionField
        label={t('fields.condition')}
        condition={values.condition}
        onChange={(condition) => setValues({ condition })}
      />
      <SectionHeader
        title={category ? t('form.categoryDetails', { name: category.name }) : t('detail.details')}
      />
      <SerialNumberField
        assetId={assetId}
        serialNumber={values.serial_number}
        error={getErrorMessage(errors.serial_number)}
        onChange={(serialNumber) => setValues({ serial_number: serialNumber })}
      />
      {category?.fields.map((field) => (
        <CustomFieldInput
          key={field.key}
          field={field}
          inputs={values.custom}
          error={getErrorMessage(errors[`custom.${field.key}`])}
          onChange={(inputs) => setValues({ custom: inputs })}
        />
      ))}
      <AlternateCodesField
        assetId={assetId}
        codes={values.alternate_codes}
        onChange={(codes) => setValues({ alternate_codes: codes })}
      />
    </FieldErrorContext>
  );
}

const styles = StyleSheet.create({
  columns: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.md },
  column: { flexGrow: 1, flexBasis: 150 },
  fullColumn: { width: '100%' },
});
