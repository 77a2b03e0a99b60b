import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ExtendSheet } from '@/components/checkout/ExtendSheet';
import { Avatar } from '@/components/ui/Avatar';
import { Button } from '@/components/ui/Button';
import { IconTile } from '@/components/ui/IconTile';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { Pill } from '@/components/ui/Pill';
import { hasOpenCheckOut } from '@/domain/checkout/apply-movement';
import type { Asset } from '@/domain/rows';
import { useDueStatus } from '@/hooks/checkout/useDueStatus';
import { useRow } from '@/hooks/useRow';

/** Who has the asset and until when. Renders nothing unless it is checked out. */
export function CustodyCard({ asset }: { readonly asset: Asset }): ReactElement | null {
  const { t } = useTranslation('checkout');
  const holder = useRow('user_profiles', asset.holder_user_id).data;
  const location = useRow('locations', asset.location_id).data;
  const dueStatus = useDueStatus(asset.due_at);
  const [isExtending, setIsExtending] = useState(false);
  if (!hasOpenCheckOut(asset)) return null;

  const isWithPerson = asset.holder_user_id !== null;
  const name = (isWithPerson ? holder?.display_name : location?.name) ?? '…';

  return (
    <>
      <ListGroup>
        <ListRow
          title={t(isWithPerson ? 'custody.withPerson' : 'custody.atLocation', { name })}
          subtitle={dueStatus.label}
          subtitleTone={dueStatus.tone}
          badge={holder?.active === false && <Pill label={t('person.deactivated')} />}
          leading={
            isWithPerson ? <Avatar name={name} size={44} /> : <IconTile icon="location-outline" tone="info" />
          }
          button={
            asset.deleted_at === null && (
              <Button
                variant="secondary"
                size="small"
                label={t(asset.due_at === null ? 'extend.set' : 'extend.action')}
                onPress={() => setIsExtending(true)}
              />
            )
          }
          onPress={() =>
            router.push(isWithPerson ? `/person/${asset.holder_user_id}` : `/location/${asset.location_id}`)
          }
        />
      </ListGroup>
      <ExtendSheet asset={asset} isOpen={isExtending} onClose={() => setIsExtending(false)} />
    </>
  );
}
