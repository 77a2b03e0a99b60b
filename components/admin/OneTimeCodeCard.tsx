import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Banner } from '@/components/ui/Banner';
import { Card } from '@/components/ui/Card';
import { KeyValueRow } from '@/components/ui/KeyValueRow';
import { ListGroup } from '@/components/ui/ListGroup';
import { Text } from '@/components/ui/Text';
import { SPACING } from '@/constants/layout';
import { FONTS, MAX_CONSTRAINED_FONT_SCALE } from '@/constants/typography';
import { useAccount } from '@/context/AccountContext';
import type { Schemas } from '@/domain/rows';
import { useFormat } from '@/hooks/useFormat';
import { formatServerUrl } from '@/utils/parse-server-url';

/** Everything that the account's user needs to set a password. */
export function OneTimeCodeCard({
  invitation,
}: {
  readonly invitation: Schemas['Invitation'];
}): ReactElement {
  const { t } = useTranslation(['admin', 'auth']);
  const { serverUrl } = useAccount();
  const { formatDate, formatTime } = useFormat();
  const { profile, one_time_code, expires_at, is_mail_queued } = invitation;

  return (
    <>
      <Card style={styles.card}>
        <Text variant="label" tone="secondary" isCentered>
          {t('code.label', { name: profile.display_name })}
        </Text>
        <Text
          variant="largeTitle"
          tone="brand"
          isCentered
          selectable
          maxFontSizeMultiplier={MAX_CONSTRAINED_FONT_SCALE}
          style={styles.code}
        >
          {one_time_code}
        </Text>
        <Text variant="caption" tone="secondary" isCentered>
          {t('code.expiry', { day: formatDate(expires_at), time: formatTime(expires_at) })}
        </Text>
      </Card>
      <Banner
        tone={is_mail_queued ? 'success' : 'info'}
        icon={is_mail_queued ? 'mail' : undefined}
        message={t(is_mail_queued ? 'code.mailed' : 'code.notMailed')}
      />
      <ListGroup>
        <KeyValueRow label={t('auth:signIn.email')} value={profile.email ?? ''} />
        <KeyValueRow label={t('code.server')} value={formatServerUrl(serverUrl)} />
      </ListGroup>
    </>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.sm, paddingVertical: SPACING.page + SPACING.xs },
  code: { fontFamily: FONTS.mono, letterSpacing: 1 },
});
