import Archive from 'lucide-react-native/icons/archive';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/ui/Button';
import { Notice } from '@/ui/Notice';

interface ArchivedNoticeProps {
  name: string;
  restoreLabel: string;
  onRestore: () => void;
}

export function ArchivedNotice({ name, restoreLabel, onRestore }: ArchivedNoticeProps): ReactNode {
  const { t } = useTranslation();

  return (
    <Notice
      tone="primary"
      icon={Archive}
      title={t('common.archivedName.title', { name })}
      message={t('common.archivedName.message')}
    >
      <Button grow variant="secondary" size="small" label={restoreLabel} onPress={onRestore} />
    </Notice>
  );
}
