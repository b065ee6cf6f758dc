import type { ReactNode } from 'react';

import { CatalogScreen } from '@/features/settings/catalog/CatalogScreen';
import { useIngredients } from '@/hooks/catalogQueries';

export default function IngredientsRoute(): ReactNode {
  return <CatalogScreen kind="ingredients" query={useIngredients()} />;
}
