import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui/Banner';
import { useAccount } from '@/context/AccountContext';
import { findLatestNote } from '@/db/tasks/get-task-activity';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';

type NewNoteBannerProps = { readonly taskId: string; readonly onShow: () => void };

/** Points from the top of an unread task to its latest note, unless the user wrote that. */
export function NewNoteBanner({ taskId, onShow }: NewNoteBannerProps): ReactElement | null {
  const { t } = useTranslation('tasks');
  const { userId } = useAccount();
  const { data: note } = useDatabaseQuery(['latestNote', taskId], (reader) => findLatestNote(reader, taskId));

  if (!note || note.by_user_id === userId) return null;
  return (
    <Banner
      tone="brand"
      icon="chatbubble"
      message={t('unread.latestNote', { name: note.author_name ?? t('someone') })}
      action={{ label: t('unread.show'), onPress: onShow }}
    />
  );
}
