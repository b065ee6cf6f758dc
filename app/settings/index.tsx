import type { ReactNode } from 'react';

import { BackupSection } from '@/features/backup/BackupSection';
import { SettingsScreen } from '@/features/settings/SettingsScreen';

export default function SettingsRoute(): ReactNode {
  return <SettingsScreen backupSection={<BackupSection />} />;
}
