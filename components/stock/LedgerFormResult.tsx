import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { OUTCOME_STYLES } from '@/components/stock/outcome-styles';
import { OnlineButton } from '@/components/sync/OnlineButton';
import { Button } from '@/components/ui/Button';
import { FormScreen } from '@/components/ui/FormScreen';
import { IconTile } from '@/components/ui/IconTile';
import { KeyValueRow } from '@/components/ui/KeyValueRow';
import { ListGroup } from '@/components/ui/ListGroup';
import { LiveRegion } from '@/components/ui/LiveRegion';
import { Text } from '@/components/ui/Text';
import { SPACING } from '@/constants/layout';
import { useAccount } from '@/context/AccountContext';
import { parseQuantity } from '@/domain/stock/quantity';
import type { LedgerFormState, SentCall } from '@/hooks/stock/useLedgerForm';
import { useQuantityText } from '@/hooks/stock/useQuantityText';
import { useUnconfirmedCalls } from '@/hooks/stock/useUnconfirmedCalls';
import { useAction } from '@/hooks/useAction';
import { useRow } from '@/hooks/useRow';
import { dismissStockCall } from '@/services/stock/send-stock-call';
import { navigateBack } from '@/utils/navigate-back';

type LedgerFormResultProps = { readonly state: LedgerFormState; readonly sentCall: SentCall };

/** The receipt of a sent form. Without a response, it follows the pulls until the outcome is known. */
export function LedgerFormResult({
  state,
  sentCall: { call, balance },
}: LedgerFormResultProps): ReactElement {
  const { t } = useTranslation(['stock', 'common']);
  const account = useAccount();
  const getQuantityText = useQuantityText();
  const { form, item } = state;
  const { kind } = form;
  const unit = item?.unit ?? null;
  const source = useRow('locations', form.sourceId).data;
  const destination = useRow('locations', form.destinationId).data;
  const balanceStore = kind === 'receive' ? destination : source;
  const unconfirmedCall = useUnconfirmedCalls().find((stored) => stored.call.body.id === call.body.id);
  const outcome = balance === null ? (unconfirmedCall?.outcome ?? 'unknown') : 'applied';
  const quantity = getQuantityText(parseQuantity(form.quantityText).quantity ?? 0, unit);
  const heading =
    outcome === 'applied' ? t(`form.${kind}.done`, { quantity }) : t(`unconfirmed.${outcome}.title`);

  const acknowledgement = useAction(async (onDismissed: () => void) => {
    if (outcome !== 'unknown') await dismissStockCall(account, call.body.id);
    onDismissed();
  });

  const footer =
    outcome === 'applied' ? (
      <>
        <Button
          variant="secondary"
          icon="add"
          label={t(`form.${kind}.another`)}
          onPress={() => acknowledgement.run(state.startAnotherItem)}
        />
        <Button label={t('common:actions.done')} onPress={() => acknowledgement.run(navigateBack)} />
      </>
    ) : (
      <>
        <Button
          variant="secondary"
          label={t(outcome === 'unknown' ? 'unconfirmed.checkLater' : 'common:actions.discard')}
          onPress={() => acknowledgement.run(navigateBack)}
        />
        <OnlineButton
          icon="refresh"
          label={t('common:actions.tryAgain')}
          isLoading={state.isSending}
          onPress={state.submitForm}
        />
      </>
    );

  return (
    <FormScreen title={t(`form.${kind}.title`)} footer={footer}>
      <LiveRegion message={heading} role="alert" style={styles.summary}>
        <IconTile size="huge" {...OUTCOME_STYLES[outcome]} />
        <Text variant="title" isCentered>
          {heading}
        </Text>
        <Text tone="secondary" isCentered>
          {outcome === 'applied' ? item?.name : t(`unconfirmed.${outcome}.message`)}
        </Text>
      </LiveRegion>
      <ListGroup>
        {outcome !== 'applied' && <KeyValueRow label={item?.name ?? ''} value={quantity} />}
        {source && <KeyValueRow label={t('form.source')} value={source.name} />}
        {destination && <KeyValueRow label={t('form.destination')} value={destination.name} />}
        {call.kind === 'disburse' && <KeyValueRow label={t('form.recipient')} value={call.body.recipient} />}
        {Boolean(call.body.reason) && (
          <KeyValueRow label={t(`form.${kind}.reason`)} value={call.body.reason ?? ''} />
        )}
        {balance !== null && balanceStore && (
          <KeyValueRow
            label={t('form.newBalance', { store: balanceStore.name })}
            value={getQuantityText(balance, unit)}
          />
        )}
      </ListGroup>
    </FormScreen>
  );
}

const styles = StyleSheet.create({
  summary: { alignItems: 'center', gap: SPACING.sm, paddingVertical: SPACING.page },
});
