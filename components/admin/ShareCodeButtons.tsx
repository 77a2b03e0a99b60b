import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { useAccount } from '@/context/AccountContext';
import { useServices } from '@/context/ServicesContext';
import type { Schemas } from '@/domain/rows';
import { useAction } from '@/hooks/useAction';
import { useOrganisation } from '@/hooks/useOrganisation';

type ShareCodeButtonsProps = { readonly invitation: Schemas['Invitation']; readonly onDone: () => void };

export function ShareCodeButtons({ invitation, onDone }: ShareCodeButtonsProps): ReactElement {
  const { t } = useTranslation(['admin', 'common']);
  const { serverUrl } = useAccount();
  const organisation = useOrganisation();
  const share = useAction(useServices().shareText);
  const { email, language } = invitation.profile;
  const message = t('code.shareMessage', {
    lng: language,
    organisation: organisation?.name,
    serverUrl,
    email,
    code: invitation.one_time_code,
  });

  return (
    <ButtonRow>
      <Button variant="secondary" label={t('common:actions.done')} onPress={onDone} />
      <Button icon="share-outline" label={t('code.share')} onPress={() => void share.run(message)} />
    </ButtonRow>
  );
}
