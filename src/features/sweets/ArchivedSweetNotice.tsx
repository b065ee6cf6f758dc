import Archive from 'lucide-react-native/icons/archive';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/ui/Button';
import { Notice } from '@/ui/Notice';

interface ArchivedSweetNoticeProps {
  name: string;
  hasChanges: boolean;
  onRestore: () => void;
}

/** Says that the form's own sweet is archived, and offers to restore it. */
export function ArchivedSweetNotice({
  name,
  hasChanges,
  onRestore,
}: ArchivedSweetNoticeProps): ReactNode {
  const { t } = useTranslation();

  return (
    <Notice
      tone="primary"
      icon={Archive}
      title={t('common.archivedName.title', { name })}
      message={t('common.archivedName.message')}
    >
      <Button
        grow
        variant="secondary"
        size="small"
        label={hasChanges ? t('sweets.restore.withChanges') : t('common.restore')}
        onPress={onRestore}
      />
    </Notice>
  );
}
