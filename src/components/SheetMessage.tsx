import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useCloseRoute } from '@/hooks/useCloseRoute';
import { Button } from '@/ui/Button';
import { EmptyState } from '@/ui/EmptyState';
import { SheetScrollView } from '@/ui/sheet/SheetScrollView';

/** The body of a sheet route that has only an explanation and a button that closes it. */
export function SheetMessage({ title, message }: { title: string; message: string }): ReactNode {
  const { t } = useTranslation();
  const closeRoute = useCloseRoute();

  return (
    <SheetScrollView>
      <EmptyState size="small" title={title} message={message}>
        <Button label={t('common.goBack')} onPress={closeRoute} />
      </EmptyState>
    </SheetScrollView>
  );
}
