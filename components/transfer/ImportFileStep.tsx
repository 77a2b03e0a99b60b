import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { OnlineButton } from '@/components/sync/OnlineButton';
import { StepHeading } from '@/components/transfer/StepHeading';
import { TransferNotice } from '@/components/transfer/TransferNotice';
import { Icon, type IconName } from '@/components/ui/Icon';
import { IconTile } from '@/components/ui/IconTile';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { ScreenScrollView } from '@/components/ui/ScreenScrollView';
import { StackScreen } from '@/components/ui/StackScreen';
import { Text } from '@/components/ui/Text';
import type { ImportType } from '@/domain/transfer/import-report';
import type { ImportFlow } from '@/hooks/transfer/useImportFlow';

const TYPES: readonly { type: ImportType; icon: IconName }[] = [
  { type: 'assets', icon: 'pricetags-outline' },
  { type: 'people', icon: 'people-outline' },
  { type: 'locations', icon: 'business-outline' },
  { type: 'stock_items', icon: 'cube-outline' },
];

export function ImportFileStep({ flow }: { readonly flow: ImportFlow }): ReactElement {
  const { t } = useTranslation('transfer');
  const [selectedType, setSelectedType] = useState(flow.file?.options.type ?? 'assets');
  return (
    <StackScreen
      title={t('import.title')}
      footer={
        <OnlineButton
          icon="folder-open-outline"
          label={t('import.file.choose')}
          isLoading={flow.isPending}
          onPress={() => flow.chooseFile(selectedType)}
        />
      }
    >
      <ScreenScrollView>
        <StepHeading stepNumber={1} title={t('import.file.title')} message={t('import.file.message')} />
        <TransferNotice errorMessage={flow.errorMessage} />
        <ListGroup>
          {TYPES.map(({ type, icon }) => (
            <ListRow
              key={type}
              role="radio"
              title={t(`import.types.${type}.title`)}
              subtitle={t(`import.types.${type}.hint`)}
              leading={<IconTile icon={icon} />}
              trailing={type === selectedType && <Icon name="checkmark-circle" tone="brand" size={24} />}
              isSelected={type === selectedType}
              onPress={() => setSelectedType(type)}
            />
          ))}
        </ListGroup>
        <Text variant="caption" tone="secondary">
          {t(`import.types.${selectedType}.matching`)} {t('import.file.limits')}
        </Text>
      </ScreenScrollView>
    </StackScreen>
  );
}
