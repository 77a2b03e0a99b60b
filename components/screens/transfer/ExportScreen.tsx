import { Fragment, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ExportSheet, type ExportType } from '@/components/transfer/ExportSheet';
import { TransferNotice } from '@/components/transfer/TransferNotice';
import type { IconName } from '@/components/ui/Icon';
import { ListGroup } from '@/components/ui/ListGroup';
import { ScreenScrollView } from '@/components/ui/ScreenScrollView';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { SettingsRow } from '@/components/ui/SettingsRow';
import { StackScreen } from '@/components/ui/StackScreen';

const ICONS: Record<ExportType, IconName> = {
  assets: 'pricetags-outline',
  movements: 'swap-horizontal',
  run: 'shield-checkmark-outline',
  stock_ledger: 'cube-outline',
  take: 'clipboard-outline',
};

const SECTIONS = [
  { tab: 'register', types: ['assets', 'movements', 'run'] },
  { tab: 'stock', types: ['stock_ledger', 'take'] },
] as const;

export function ExportScreen(): ReactElement {
  const { t } = useTranslation(['transfer', 'common']);
  const [openType, setOpenType] = useState<ExportType | null>(null);
  return (
    <StackScreen title={t('export.title')}>
      <ScreenScrollView>
        <TransferNotice />
        {SECTIONS.map(({ tab, types }) => (
          <Fragment key={tab}>
            <SectionHeader size="small" title={t(`common:tabs.${tab}`)} />
            <ListGroup>
              {types.map((type) => (
                <SettingsRow
                  key={type}
                  icon={ICONS[type]}
                  label={t(`export.types.${type}.title`)}
                  description={t(`export.types.${type}.hint`)}
                  onPress={() => setOpenType(type)}
                />
              ))}
            </ListGroup>
          </Fragment>
        ))}
      </ScreenScrollView>
      {SECTIONS.flatMap(({ types }) => [...types]).map((type) => (
        <ExportSheet key={type} type={type} isOpen={type === openType} onClose={() => setOpenType(null)} />
      ))}
    </StackScreen>
  );
}
