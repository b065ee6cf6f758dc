import { router } from 'expo-router';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { usePickedBackup } from '@/state/pickedBackup';
import { showToast } from '@/ui/toast';

import { useServices } from './useServices';

/** Returns a function that opens the document picker and then the import of the picked file. */
export function usePickBackupFile(): () => Promise<void> {
  const { t } = useTranslation();
  const { documents } = useServices();
  // The picker rejects a second call while it is open.
  const isPickingRef = useRef(false);

  return async function pickBackupFile() {
    if (isPickingRef.current) {
      return;
    }

    isPickingRef.current = true;
    try {
      const file = await documents.pickDocument();
      if (file) {
        usePickedBackup.setState(({ pickCount }) => ({ file, pickCount: pickCount + 1 }));
        router.navigate('/backup/import');
      }
    } catch (error) {
      console.warn('Failed to pick a document', error);
      showToast(t('backup.problems.unreadable'), { tone: 'error' });
    } finally {
      isPickingRef.current = false;
    }
  };
}
