import type { ReactNode } from 'react';

import { CatalogScreen } from '@/features/settings/catalog/CatalogScreen';
import { useWasteReasons } from '@/hooks/catalogQueries';

export default function WasteReasonsRoute(): ReactNode {
  return <CatalogScreen kind="wasteReasons" query={useWasteReasons()} />;
}
