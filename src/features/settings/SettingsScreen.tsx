import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { LanguagePicker } from '@/components/LanguagePicker';
import { useCloseRoute } from '@/hooks/useCloseRoute';
import { Sheet } from '@/ui/sheet/Sheet';
import { SheetScrollView } from '@/ui/sheet/SheetScrollView';

export function SettingsScreen({ backupSection }: { backupSection?: ReactNode }): ReactNode {
  const { t } = useTranslation();
  const closeRoute = useCloseRoute();

  return (
    <Sheet title={t('common.settings')} onClose={closeRoute}>
      <SheetScrollView>
        {backupSection}
        <LanguagePicker fill />
      </SheetScrollView>
    </Sheet>
  );
}
