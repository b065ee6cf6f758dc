import Info from 'lucide-react-native/icons/info';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/ui/Notice';

export function OutdatedDraftNotice(): ReactNode {
  const { t } = useTranslation();
  return (
    <Notice
      icon={Info}
      title={t('common.outdatedDraft.title')}
      message={t('common.outdatedDraft.message')}
    />
  );
}
