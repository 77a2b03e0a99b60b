import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { TemplateEditor } from '@/components/templates/TemplateEditor';
import { QueryState } from '@/components/ui/QueryState';
import { StackScreen } from '@/components/ui/StackScreen';
import type { Reader } from '@/db/database';
import { findRow } from '@/db/rows';
import type { TemplateDraft } from '@/domain/assets/template-fields';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';
import { useDraft } from '@/hooks/useDraft';

async function findSavedTemplate(reader: Reader, categoryId: string): Promise<TemplateDraft | null> {
  const category = await findRow(reader, 'categories', categoryId);
  if (category === null) return null;
  const template = await findRow(reader, 'form_templates', category.form_template_id ?? '');
  return { category, template, icon: category.icon, fields: template?.fields ?? [] };
}

export function TemplateScreen({ categoryId }: { readonly categoryId: string }): ReactElement {
  const { t } = useTranslation('templates');
  const draftKey = `template:${categoryId}`;
  const { isLoaded, initialValue, saveDraft } = useDraft<TemplateDraft>(draftKey);
  const query = useDatabaseQuery(['savedTemplate', categoryId], (reader) =>
    findSavedTemplate(reader, categoryId),
  );

  if (query.data && isLoaded) {
    return (
      <TemplateEditor initialDraft={initialValue ?? query.data} draftKey={draftKey} saveDraft={saveDraft} />
    );
  }
  return (
    <StackScreen title={t('title')} navigation="close">
      <QueryState query={query}>{() => null}</QueryState>
    </StackScreen>
  );
}
