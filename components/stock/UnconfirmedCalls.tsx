import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { OUTCOME_STYLES } from '@/components/stock/outcome-styles';
import { OnlineButton } from '@/components/sync/OnlineButton';
import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { Card } from '@/components/ui/Card';
import { IconTile } from '@/components/ui/IconTile';
import { LiveRegion } from '@/components/ui/LiveRegion';
import { Text } from '@/components/ui/Text';
import { SPACING } from '@/constants/layout';
import { useAccount } from '@/context/AccountContext';
import type { UnconfirmedCall } from '@/db/stock/unconfirmed-calls';
import { useQuantityText } from '@/hooks/stock/useQuantityText';
import { useUnconfirmedCalls } from '@/hooks/stock/useUnconfirmedCalls';
import { useAction } from '@/hooks/useAction';
import { useIsCompact } from '@/hooks/useIsCompact';
import { useToast } from '@/hooks/useToast';
import { dismissStockCall, sendStockCall } from '@/services/stock/send-stock-call';

function UnconfirmedCallCard({
  unconfirmedCall,
}: {
  readonly unconfirmedCall: UnconfirmedCall;
}): ReactElement {
  const { t } = useTranslation(['stock', 'common']);
  const account = useAccount();
  const getQuantityText = useQuantityText();
  const isCompact = useIsCompact();
  const { showSuccess, showWarning } = useToast();
  const { call, outcome, item_name, unit } = unconfirmedCall;
  const quantity = call.kind === 'reverse' ? '' : getQuantityText(call.body.qty, unit);
  const title = t(`unconfirmed.${outcome}.title`);
  const description = t(`unconfirmed.calls.${call.kind}`, { quantity, name: item_name ?? '' });

  const dismissal = useAction(() => dismissStockCall(account, call.body.id));
  const retry = useAction(async () => {
    if ((await sendStockCall(account, call)) === null) showWarning(t('unconfirmed.unknown.title'));
    else showSuccess(t('unconfirmed.applied.title'));
  });

  return (
    <Card>
      <View style={styles.row}>
        {!isCompact && <IconTile {...OUTCOME_STYLES[outcome]} />}
        <LiveRegion message={`${title}. ${description}`} style={styles.text}>
          <Text variant="headline">{title}</Text>
          <Text variant="label">{description}</Text>
          <Text variant="caption" tone="secondary">
            {t(`unconfirmed.${outcome}.message`)}
          </Text>
        </LiveRegion>
      </View>
      <ButtonRow>
        {outcome !== 'unknown' && (
          <Button
            variant="secondary"
            size="medium"
            label={t(outcome === 'applied' ? 'unconfirmed.acknowledge' : 'common:actions.discard')}
            onPress={dismissal.run}
          />
        )}
        {outcome !== 'applied' && (
          <OnlineButton
            size="medium"
            label={t('common:actions.tryAgain')}
            isLoading={retry.isPending}
            onPress={retry.run}
          />
        )}
      </ButtonRow>
    </Card>
  );
}

/** A card for each ledger call that got no response, until the user has seen its outcome. Usually nothing. */
export function UnconfirmedCalls(): ReactElement {
  return (
    <>
      {useUnconfirmedCalls().map((stored) => (
        <UnconfirmedCallCard key={stored.call.body.id} unconfirmedCall={stored} />
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.md },
  text: { flex: 1, gap: 2 },
});
