import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { REGISTER_DRAFT_KEY } from '@/components/assets/RegisterAssetForm';
import { RegisterAssetSeries } from '@/components/assets/RegisterAssetSeries';
import { QueryState } from '@/components/ui/QueryState';
import { StackScreen } from '@/components/ui/StackScreen';
import { getCategoryForms } from '@/db/assets/category-options';
import type { Reader } from '@/db/database';
import { findRow } from '@/db/rows';
import {
  copyAssetFormValues,
  EMPTY_ASSET_FORM,
  toAssetFormValues,
  type AssetFormValues,
} from '@/domain/assets/asset-form';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';
import { useDraft } from '@/hooks/useDraft';

type PrefillParameters = {
  readonly code?: string;
  readonly duplicateOf?: string;
  readonly locationId?: string;
};

type RegisterAssetScreenProps = PrefillParameters & {
  /** Goes back after saving, as a flow that was interrupted by an unknown code needs. */
  readonly returnsOnSave?: boolean;
};

async function findPrefill(
  reader: Reader,
  { code, duplicateOf, locationId }: PrefillParameters,
): Promise<AssetFormValues | null> {
  const original = duplicateOf ? await findRow(reader, 'assets', duplicateOf) : null;
  if (original !== null) {
    const values = toAssetFormValues(original, []);
    return copyAssetFormValues(values, values.custom);
  }
  return code || locationId
    ? { ...EMPTY_ASSET_FORM, code: code ?? '', location_id: locationId || null }
    : null;
}

export function RegisterAssetScreen({
  returnsOnSave = false,
  ...parameters
}: RegisterAssetScreenProps): ReactElement {
  const { t } = useTranslation('assets');
  const draft = useDraft<AssetFormValues>(REGISTER_DRAFT_KEY);
  const query = useDatabaseQuery(['registerAsset', parameters], async (reader) => ({
    prefill: await findPrefill(reader, parameters),
    categoryForms: await getCategoryForms(reader),
  }));

  if (query.data && draft.isLoaded) {
    return <RegisterAssetSeries {...query.data} draft={draft} returnsOnSave={returnsOnSave} />;
  }
  return (
    <StackScreen title={t('register')} navigation="close">
      <QueryState query={query}>{() => null}</QueryState>
    </StackScreen>
  );
}
