import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Text } from '@/components/ui/Text';
import { TimelineItem } from '@/components/ui/TimelineItem';
import type { Asset, AssetEdit } from '@/domain/rows';
import { useCategoryForms } from '@/hooks/assets/useCategoryForms';
import { useCustomValueText } from '@/hooks/assets/useCustomValueText';
import { useFormat } from '@/hooks/useFormat';
import { useRow } from '@/hooks/useRow';

type AssetEditEntryProps = { readonly edit: AssetEdit; readonly isLast: boolean };

type ValueChange = { label: string; before: string | null | undefined; after: string | null | undefined };

/** An edit has these fields when a location or a person was merged or archived. */
function useCustodyNames({ location_id, holder_user_id }: Partial<Asset>) {
  return {
    location_id: useRow('locations', location_id ?? null).data?.name,
    holder_user_id: useRow('user_profiles', holder_user_id ?? null).data?.display_name,
  };
}

/** Who changed what, from what. */
export function AssetEditEntry({ edit, isLast }: AssetEditEntryProps): ReactElement {
  const { t } = useTranslation(['assets', 'common']);
  const { formatDateTime } = useFormat();
  const getCustomValueText = useCustomValueText();
  const categoryForms = useCategoryForms().data ?? {};
  const author = useRow('user_profiles', edit.by_user_id).data;
  const before = edit.previous_values as Partial<Asset>;
  const after = edit.new_values as Partial<Asset>;
  const beforeCustody = useCustodyNames(before);
  const afterCustody = useCustodyNames(after);
  const itemProps = {
    subtitle: [formatDateTime(edit.at), author?.display_name].filter(Boolean).join(' · '),
    isLast,
  };

  if (after.deleted_at)
    return <TimelineItem {...itemProps} icon="trash-outline" tone="danger" title={t('deleted')} />;

  function describeValues(values: Partial<Asset>) {
    return {
      code: values.code,
      description: values.description,
      category_id: values.category_id && categoryForms[values.category_id]?.name,
      condition: values.condition && t(`common:conditions.${values.condition}`),
      serial_number: values.serial_number,
      alternate_codes: values.alternate_codes?.join(', '),
    };
  }

  const beforeTexts = { ...describeValues(before), ...beforeCustody };
  const afterTexts = { ...describeValues(after), ...afterCustody };
  const allFields = Object.values(categoryForms).flatMap((form) => form?.fields ?? []);
  const changes: ValueChange[] = [
    ...(Object.keys(afterTexts) as (keyof typeof afterTexts)[])
      .filter((name) => name in after)
      .map((name) => ({ label: t(`fields.${name}`), before: beforeTexts[name], after: afterTexts[name] })),
    ...Object.keys(after.custom ?? {})
      .flatMap((key) => allFields.find((field) => field.key === key) ?? [])
      .map((field) => ({
        label: field.label,
        before: getCustomValueText(field, before.custom?.[field.key]),
        after: getCustomValueText(field, after.custom?.[field.key]),
      })),
  ];
  const notSet = t('common:values.notSet');
  const lines = changes.map((change) =>
    t('history.change', {
      label: change.label,
      before: change.before || notSet,
      after: change.after || notSet,
    }),
  );
  if ('cover_photo_id' in after) lines.push(t('history.coverChanged'));
  const isRestoration = after.deleted_at === null;

  return (
    <TimelineItem
      {...itemProps}
      icon={isRestoration ? 'arrow-undo-outline' : 'create-outline'}
      tone={isRestoration ? 'success' : 'neutral'}
      title={t(isRestoration ? 'history.restored' : 'history.edited')}
    >
      {lines.length > 0 && <Text variant="caption">{lines.join('\n')}</Text>}
    </TimelineItem>
  );
}
