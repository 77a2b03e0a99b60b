import type { UseQueryResult } from '@tanstack/react-query';

import { getCategoryForms } from '@/db/assets/category-options';
import type { CategoryForms } from '@/domain/assets/custom-inputs';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';

export function useCategoryForms(): UseQueryResult<CategoryForms> {
  return useDatabaseQuery(['categoryForms'], getCategoryForms);
}
