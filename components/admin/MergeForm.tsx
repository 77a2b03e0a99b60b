import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { MergeRecordRow } from '@/components/admin/MergeRecordRow';
import { MergeTargetPicker } from '@/components/admin/MergeTargetPicker';
import { OnlineButton } from '@/components/sync/OnlineButton';
import { Banner } from '@/components/ui/Banner';
import { Field } from '@/components/ui/Field';
import { FormScreen } from '@/components/ui/FormScreen';
import { ListGroup } from '@/components/ui/ListGroup';
import { SettingsRow } from '@/components/ui/SettingsRow';
import { useAccount } from '@/context/AccountContext';
import type { MergeableTable } from '@/db/admin/record-usage';
import { getRecordName, suggestMergeTargetId } from '@/domain/admin/merge-rules';
import type { Row } from '@/domain/rows';
import { useNamesakes } from '@/hooks/admin/useNamesakes';
import { useAction } from '@/hooks/useAction';
import { useFormFailure } from '@/hooks/useFormFailure';
import { useRow } from '@/hooks/useRow';
import { useToast } from '@/hooks/useToast';
import { requestConfirmation } from '@/store/feedback-store';
import { navigateBack } from '@/utils/navigate-back';

type MergeFormProps = {
  readonly table: MergeableTable;
  readonly source: Row<MergeableTable>;
  /** `archive` moves the same things, and leaves the source restorable. */
  readonly mode: 'merge' | 'archive';
};

export function MergeForm({ table, source, mode }: MergeFormProps): ReactElement {
  const { t } = useTranslation('admin');
  const { api, sync } = useAccount();
  const toast = useToast();
  const failure = useFormFailure({
    location_cycle: 'target',
    location_too_deep: 'target',
    unknown_reference: 'target',
  });
  const [chosenId, setChosenId] = useState<string | null>(null);
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const name = getRecordName(source);
  const parentId = 'parent_id' in source ? source.parent_id : null;
  const namesakes = useNamesakes(table, { id: source.id, name, parentId });
  const targetId = chosenId ?? (mode === 'merge' ? suggestMergeTargetId(source, namesakes) : null);
  const target = useRow(table, targetId).data;
  const openPicker = (): void => setIsPickerOpen(true);

  const submit = useAction(async (chosenTarget: Row<MergeableTable>) => {
    const names = { name, targetName: getRecordName(chosenTarget) };
    const confirmation = {
      title: t(`${mode}.confirmTitle`, names),
      message: t(`${mode}.confirmMessage`),
      confirmLabel: t(`${mode}.confirm`),
      isDestructive: true,
    };
    if (!(await requestConfirmation(confirmation))) return;
    failure.clear();
    // Either record may exist only on this device so far.
    await sync.syncNow();
    await api.POST('/merge', {
      body: { table, source_id: source.id, target_id: chosenTarget.id, is_archival: mode === 'archive' },
    });
    sync.requestSync();
    toast.showSuccess(t(`${mode}.done`, names));
    if (table === 'user_profiles') router.dismissTo('/manage/people');
    else navigateBack();
  }, failure);

  const failureMessage = failure.getMessage();
  const footer = (
    <>
      {failureMessage && <Banner tone="danger" message={failureMessage} />}
      <OnlineButton
        label={t(`${mode}.submit`)}
        isLoading={submit.isPending}
        onPress={() => (target ? void submit.run(target) : openPicker())}
      />
    </>
  );

  return (
    <FormScreen title={t(`${mode}.title`)} footer={footer}>
      <Field label={t(`${mode}.source`)}>
        <ListGroup>
          <MergeRecordRow table={table} record={source} />
        </ListGroup>
      </Field>
      <Field label={t(`${mode}.target`)} error={failure.getMessage('target')}>
        <ListGroup>
          {target ? (
            <MergeRecordRow table={table} record={target} onPress={openPicker} />
          ) : (
            <SettingsRow
              icon="search"
              tone="neutral"
              label={t(`merge.choose.${table}`)}
              onPress={openPicker}
            />
          )}
        </ListGroup>
      </Field>
      <Banner tone="neutral" message={t(`merge.effects.${table}`)} />
      {'kind' in source && source.kind === 'store' && (
        <Banner tone="warning" message={t('merge.storeHint')} />
      )}
      {'email' in source && source.email !== null && (
        <Banner tone="warning" message={t('merge.endsAccount', { email: source.email })} />
      )}
      <MergeTargetPicker
        source={source}
        isOpen={isPickerOpen}
        isAddHidden={mode === 'merge'}
        title={t(`${mode}.target`)}
        selectedIds={targetId === null ? [] : [targetId]}
        onSelect={(id) => {
          failure.clear();
          setChosenId(id);
        }}
        onClose={() => setIsPickerOpen(false)}
      />
    </FormScreen>
  );
}
