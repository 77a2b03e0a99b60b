import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { FIELD_TYPE_ICONS } from '@/components/templates/field-type-icons';
import { IconButton } from '@/components/ui/IconButton';
import { IconTile } from '@/components/ui/IconTile';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { moveField } from '@/domain/assets/template-fields';
import { LIMITS } from '@/domain/limits';
import type { FormField } from '@/domain/rows';

type TemplateFieldListProps = {
  readonly fields: readonly FormField[];
  readonly onReorder: (fields: FormField[]) => void;
  readonly onEdit: (field: FormField) => void;
  readonly onAdd: () => void;
};

export function TemplateFieldList({
  fields,
  onReorder,
  onEdit,
  onAdd,
}: TemplateFieldListProps): ReactElement {
  const { t } = useTranslation('templates');
  const isFull = fields.length >= LIMITS.formFieldCount;

  return (
    <ListGroup>
      {fields.map((field, index) => (
        <ListRow
          key={field.key}
          title={field.label}
          subtitle={t(`types.${field.type}`) + (field.required ? ` · ${t('field.required')}` : '')}
          leading={<IconTile icon={FIELD_TYPE_ICONS[field.type]} tone="neutral" size="small" />}
          onPress={() => onEdit(field)}
          action={
            <View style={styles.buttons}>
              <IconButton
                variant="plain"
                icon="arrow-up"
                label={t('field.moveUp', { label: field.label })}
                isDisabled={index === 0}
                onPress={() => onReorder(moveField(fields, index, index - 1))}
              />
              <IconButton
                variant="plain"
                icon="arrow-down"
                label={t('field.moveDown', { label: field.label })}
                isDisabled={index === fields.length - 1}
                onPress={() => onReorder(moveField(fields, index, index + 1))}
              />
            </View>
          }
        />
      ))}
      <ListRow
        title={t('field.add')}
        titleTone="brand"
        subtitle={isFull ? t('field.limit', { limit: LIMITS.formFieldCount }) : undefined}
        leading={<IconTile icon="add" size="small" />}
        isDisabled={isFull}
        onPress={onAdd}
      />
    </ListGroup>
  );
}

const styles = StyleSheet.create({ buttons: { flexDirection: 'row' } });
