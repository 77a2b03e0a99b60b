import type { Reader } from '@/db/database';
import type { CategoryForms } from '@/domain/assets/custom-inputs';
import type { Category, FormField } from '@/domain/rows';
import { sortByName, type SearchKeys } from '@/utils/search-index';

export type CategoryOption = Omit<Category, 'icon'> &
  SearchKeys & { title: string; category_icon: string | null; field_count: number };

/** The categories that are neither archived nor merged, by name. */
export async function listCategoryOptions(reader: Reader): Promise<CategoryOption[]> {
  const rows = await reader.selectRows<Category & { field_count: number }>(
    `SELECT categories.*, coalesce(json_array_length(form_templates.fields), 0) AS field_count
     FROM categories LEFT JOIN form_templates ON form_templates.id = categories.form_template_id
     WHERE archived_at IS NULL AND merged_into_id IS NULL`,
  );
  return sortByName(rows).map(({ icon, ...category }) => ({
    ...category,
    title: category.name,
    category_icon: icon,
  }));
}

/** Every category, including archived ones, which existing assets may still have. */
export async function getCategoryForms(reader: Reader): Promise<CategoryForms> {
  const rows = await reader.selectRows<{ id: string; name: string; fields: FormField[] }>(
    `SELECT categories.id, categories.name, coalesce(fields, '[]') AS fields
     FROM categories LEFT JOIN form_templates ON form_templates.id = categories.form_template_id`,
  );
  return Object.fromEntries(rows.map(({ id, ...form }) => [id, form]));
}
