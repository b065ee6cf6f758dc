import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useCloseRoute } from '@/hooks/useCloseRoute';
import { Sheet } from '@/ui/sheet/Sheet';

export function ReportScreen(): ReactNode {
  const { t } = useTranslation();
  const closeRoute = useCloseRoute();

  return (
    <Sheet title={t('reports.title')} onClose={closeRoute}>
      {null}
    </Sheet>
  );
}
