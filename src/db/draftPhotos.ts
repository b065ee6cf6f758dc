// The operations on a stored draft that also involve its photo file.
import { toByteArray } from 'base64-js';

import { type PhotoServices, storePhoto } from '@/services/photoStorage';
import type { FileService } from '@/services/types';

import type { Database } from './database';
import { deleteDraft, type Draft, getDraft, saveDraft } from './drafts';
import { RecordNotFoundError } from './errors';
import { deleteUnusedPhotos, runWithoutPhotoCleanup } from './photoCleanup';

/** The values of a form that has a photo. */
export interface PhotoFormValues {
  photoUri: string | null;
  /** The picker is open, or its result is being stored. It marks the draft that owns the result. */
  isPhotoPending: boolean;
}

export interface DeletedDraft {
  draft: Draft;
  photoBase64: string | null;
}

async function getDraftWithPendingPhoto(
  database: Database
): Promise<Draft<PhotoFormValues> | null> {
  const [row] = await database.query<{ recordId: string }>(
    `SELECT record_id AS recordId
     FROM draft
     WHERE values_json ->> 'isPhotoPending'
     ORDER BY edited_at DESC
     LIMIT 1`
  );
  return row ? getDraft(database, row.recordId) : null;
}

/**
 * Adds the photo that was picked while Android had killed the app to the draft that requested it.
 * Returns whether a draft received a photo.
 */
export async function recoverPendingPhoto(
  database: Database,
  services: PhotoServices
): Promise<boolean> {
  const pickedUri = await services.photos.getPendingPhoto();
  if (pickedUri === null) {
    return false;
  }

  const draft = await getDraftWithPendingPhoto(database);
  if (!draft) {
    await services.files.deleteTemporaryFile(pickedUri);
    return false;
  }

  await runWithoutPhotoCleanup(async () => {
    const photoUri = await storePhoto(services, pickedUri);
    const values = { ...draft.values, photoUri, isPhotoPending: false };
    await saveDraft(database, { ...draft, photoUri, values });
  });
  return true;
}

/** Deletes a draft and the photo that only it uses. Returns both, for `restoreDraftWithPhoto`. */
export async function deleteDraftWithPhoto(
  database: Database,
  files: FileService,
  recordId: string
): Promise<DeletedDraft> {
  const draft = await getDraft(database, recordId);
  if (!draft) {
    throw new RecordNotFoundError('draft', recordId);
  }
  const photoBase64 = draft.photoUri && (await files.readBase64('photos', draft.photoUri));

  await deleteDraft(database, recordId);
  await deleteUnusedPhotos(database, files);
  return { draft, photoBase64 };
}

export function restoreDraftWithPhoto(
  database: Database,
  files: FileService,
  { draft, photoBase64 }: DeletedDraft
): Promise<void> {
  return runWithoutPhotoCleanup(async () => {
    // A photo that still exists belongs to a sweet, and a failed overwrite would damage it.
    const fileNames = await files.listFiles('photos');
    if (draft.photoUri && photoBase64 && !fileNames.includes(draft.photoUri)) {
      await files.writeFile('photos', draft.photoUri, [toByteArray(photoBase64)]);
    }
    await saveDraft(database, draft);
  });
}
