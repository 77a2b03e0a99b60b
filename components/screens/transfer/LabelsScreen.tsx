import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import {
  ChosenAssetsLabelSheet,
  LocationLabelSheet,
  UnusedCodesLabelSheet,
} from '@/components/transfer/LabelSelectionSheets';
import { TransferNotice } from '@/components/transfer/TransferNotice';
import { ListGroup } from '@/components/ui/ListGroup';
import { ScreenScrollView } from '@/components/ui/ScreenScrollView';
import { SettingsRow } from '@/components/ui/SettingsRow';
import { StackScreen } from '@/components/ui/StackScreen';
import { Text } from '@/components/ui/Text';

const KINDS = [
  { kind: 'assets', icon: 'pricetags-outline' },
  { kind: 'chosen', icon: 'checkbox-outline' },
  { kind: 'rooms', icon: 'location-outline' },
  { kind: 'unused', icon: 'qr-code-outline' },
] as const;

type Kind = (typeof KINDS)[number]['kind'];

export function LabelsScreen(): ReactElement {
  const { t } = useTranslation('transfer');
  const [openKind, setOpenKind] = useState<Kind | null>(null);
  const getSheetProps = (kind: Kind) => ({ isOpen: openKind === kind, onClose: () => setOpenKind(null) });
  return (
    <StackScreen title={t('labels.title')}>
      <ScreenScrollView>
        <Text tone="secondary">{t('labels.message')}</Text>
        <TransferNotice />
        <ListGroup>
          {KINDS.map(({ kind, icon }) => (
            <SettingsRow
              key={kind}
              icon={icon}
              label={t(`labels.kinds.${kind}.title`)}
              description={t(`labels.kinds.${kind}.hint`)}
              onPress={() => setOpenKind(kind)}
            />
          ))}
        </ListGroup>
      </ScreenScrollView>
      <LocationLabelSheet kind="assets" {...getSheetProps('assets')} />
      <ChosenAssetsLabelSheet {...getSheetProps('chosen')} />
      <LocationLabelSheet kind="rooms" {...getSheetProps('rooms')} />
      <UnusedCodesLabelSheet {...getSheetProps('unused')} />
    </StackScreen>
  );
}
