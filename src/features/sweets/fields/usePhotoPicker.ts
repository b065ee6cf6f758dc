import { useState } from 'react';
import { useFormContext } from 'react-hook-form';
import { Keyboard } from 'react-native';

import { runWithoutPhotoCleanup } from '@/db/photoCleanup';
import { useDatabaseMutation } from '@/hooks/useDatabaseMutation';
import type { FormDraft } from '@/hooks/useFormDraft';
import { useServices } from '@/hooks/useServices';
import { storePhoto, PhotoResizeError } from '@/services/photoStorage';
import type { PhotoSource } from '@/services/types';

import type { SweetFormValues } from '../model/formValues';

export interface PhotoFailure {
  source: PhotoSource;
  cause: 'denied' | 'unavailable' | 'unreadable';
}

interface PhotoPicker {
  /** Why the last pick returned no photo; `null` after a success or a cancel. */
  failure: PhotoFailure | null;
  pickPhoto: (source: PhotoSource) => void;
}

/** Picks a photo, stores it and sets it on the enclosing sweet form. */
export function usePhotoPicker(draft: FormDraft): PhotoPicker {
  const services = useServices();
  const { setValue } = useFormContext<SweetFormValues>();
  const [failure, setFailure] = useState<PhotoFailure | null>(null);

  async function pickAndStorePhoto(source: PhotoSource): Promise<void> {
    Keyboard.dismiss();
    setFailure(null);

    // Android may kill the app while the picker is open. The next launch then needs this draft.
    setValue('isPhotoPending', true);
    await draft.flushDraft();

    const result = await services.photos.pickPhoto(source);
    if (result.status === 'picked') {
      await runWithoutPhotoCleanup(async () => {
        setValue('photoUri', await storePhoto(services, result.uri));
        await draft.flushDraft();
      });
    } else if (result.status !== 'cancelled') {
      setFailure({ source, cause: result.status });
    }
  }

  const mutation = useDatabaseMutation(
    (_database, source: PhotoSource) =>
      pickAndStorePhoto(source).finally(() => setValue('isPhotoPending', false)),
    {
      handleError: (error, source) => {
        const isUnreadable = error instanceof PhotoResizeError;
        if (isUnreadable) {
          setFailure({ source, cause: 'unreadable' });
        }
        return isUnreadable;
      },
    }
  );

  return { failure, pickPhoto: mutation.mutate };
}
