import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { recoverPendingPhoto } from '@/db/draftPhotos';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';
import { useServices } from '@/hooks/useServices';
import { showToast } from '@/ui/toast';

/** Adds a photo that was taken while Android had killed the app to its draft. */
export function usePendingPhotoRecovery(): { isRecovering: boolean } {
  const { t } = useTranslation();
  const services = useServices();

  // This write is a query because it must run once on mount and be pending from the first render.
  const { isPending, isError } = useDatabaseQuery(
    ['pendingPhoto'],
    (database) => recoverPendingPhoto(database, services),
    { isReadOnce: true }
  );

  useEffect(() => {
    if (isError) {
      showToast(t('sweets.photo.recoveryFailed'), { tone: 'error' });
    }
  }, [isError, t]);

  return { isRecovering: isPending };
}
