import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { LocationField } from '@/components/pickers/LocationField';
import { LedgerFormResult } from '@/components/stock/LedgerFormResult';
import { LedgerQuantityCard } from '@/components/stock/LedgerQuantityCard';
import { RecipientField } from '@/components/stock/RecipientField';
import { UnconfirmedCalls } from '@/components/stock/UnconfirmedCalls';
import { OnlineButton } from '@/components/sync/OnlineButton';
import { Banner } from '@/components/ui/Banner';
import { Chip } from '@/components/ui/Chip';
import { ChipRow } from '@/components/ui/ChipRow';
import { FormScreen } from '@/components/ui/FormScreen';
import { TextField } from '@/components/ui/TextField';
import { LIMITS } from '@/domain/limits';
import { parseQuantity } from '@/domain/stock/quantity';
import { useLedgerForm, type LedgerFormOptions } from '@/hooks/stock/useLedgerForm';
import { useQuantityText } from '@/hooks/stock/useQuantityText';
import { useIsOnline } from '@/hooks/sync/useSyncStatus';

/** Disburse, Receive or Transfer, followed by its result. */
export function LedgerForm(options: LedgerFormOptions): ReactElement {
  const { t } = useTranslation(['stock', 'common']);
  const getQuantityText = useQuantityText();
  const isOnline = useIsOnline();
  const state = useLedgerForm(options);
  const { form, errors, item, submitCount, serverAvailable, sentCall, updateValues } = state;
  const { kind } = form;

  if (sentCall !== null) return <LedgerFormResult state={state} sentCall={sentCall} />;

  const { quantity } = parseQuantity(form.quantityText);
  const submitLabel =
    quantity === null || item === null
      ? t(`form.${kind}.title`)
      : t(`form.${kind}.submit`, { quantity: getQuantityText(quantity, item.unit) });
  const getSubmittedError = (isInvalid: boolean, message: string): string | null =>
    isInvalid && submitCount > 0 ? message : null;

  return (
    <FormScreen
      title={t(`form.${kind}.title`)}
      submitCount={submitCount}
      onBack={state.closeForm}
      footer={<OnlineButton label={submitLabel} isLoading={state.isSending} onPress={state.submitForm} />}
    >
      {!isOnline && <Banner tone="neutral" icon="cloud-offline-outline" message={t('form.offline')} />}
      <UnconfirmedCalls />
      {serverAvailable !== null && (
        <Banner
          tone="warning"
          title={t('form.shortageTitle')}
          message={t('form.shortageMessage', {
            quantity: getQuantityText(serverAvailable, item?.unit ?? null),
          })}
        />
      )}
      <LedgerQuantityCard state={state} />
      {kind === 'disburse' ? (
        <RecipientField
          recipientId={form.recipientId}
          recipientName={form.recipientName}
          error={getSubmittedError(errors.isRecipientMissing, t('form.recipientRequired'))}
          onChange={(recipientId) => updateValues({ recipientId })}
        />
      ) : (
        <LocationField
          label={t('form.destination')}
          isStoresOnly
          excludedId={form.sourceId}
          locationId={form.destinationId}
          error={getSubmittedError(errors.isDestinationMissing, t('form.storeRequired'))}
          onChange={(destinationId) => updateValues({ destinationId })}
        />
      )}
      <TextField
        label={t(`form.${kind}.reason`)}
        placeholder={t(`form.${kind}.reasonPlaceholder`)}
        value={form.reason}
        maxLength={LIMITS.nameLength}
        returnKeyType="done"
        error={getSubmittedError(errors.isReasonMissing, t('common:form.required'))}
        onChangeText={(reason) => updateValues({ reason })}
      />
      {form.reason === '' && state.recentReasons.length > 0 && (
        <ChipRow>
          {state.recentReasons.map((reason) => (
            <Chip key={reason} icon="time-outline" label={reason} onPress={() => updateValues({ reason })} />
          ))}
        </ChipRow>
      )}
    </FormScreen>
  );
}
