import { router } from 'expo-router';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { isExportReminderDue } from '@/backup/exportReminder';
import { useCurrentDate } from '@/hooks/useCurrentDate';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';
import { useSavePreferences } from '@/hooks/useSavePreferences';
import { Button } from '@/ui/Button';
import { Notice } from '@/ui/Notice';

export function ExportReminder(): ReactNode {
  const { t } = useTranslation();
  const today = useCurrentDate();
  const saveMutation = useSavePreferences();
  const { data: isDue } = useDatabaseQuery(['exportReminder', today], (database) =>
    isExportReminderDue(database, new Date())
  );

  if (!isDue) {
    return null;
  }
  return (
    <Notice
      icon={ShieldAlert}
      title={t('backup.reminder.title')}
      message={t('backup.reminder.message')}
    >
      <Button
        grow
        variant="secondary"
        size="small"
        label={t('backup.reminder.dismiss')}
        onPress={() => saveMutation.mutate({ exportReminderDismissedAt: new Date().toISOString() })}
      />
      <Button
        grow
        size="small"
        label={t('backup.reminder.export')}
        onPress={() => router.navigate('/backup/export')}
      />
    </Notice>
  );
}
