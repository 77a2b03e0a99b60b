import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Segmented } from '@/components/ui/Segmented';

type ArchiveFilterProps = { readonly isArchived: boolean; readonly onChange: (isArchived: boolean) => void };

export function ArchiveFilter({ isArchived, onChange }: ArchiveFilterProps): ReactElement {
  const { t } = useTranslation('admin');
  return (
    <Segmented
      label={t('filter')}
      options={[
        { value: 'active', label: t('archive.inUse') },
        { value: 'archived', label: t('archive.archived') },
      ]}
      value={isArchived ? 'archived' : 'active'}
      onChange={(value) => onChange(value === 'archived')}
    />
  );
}
