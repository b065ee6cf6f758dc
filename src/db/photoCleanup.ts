import { Mutex } from 'async-mutex';
import difference from 'lodash/difference';

import type { FileService, SqlReader } from '@/services/types';

const cleanupMutex = new Mutex();

async function listReferencedPhotos(reader: SqlReader): Promise<string[]> {
  const rows = await reader.query<{ photoUri: string }>(
    `SELECT photo_uri AS photoUri FROM sweet WHERE photo_uri IS NOT NULL
     UNION
     SELECT photo_uri FROM draft WHERE photo_uri IS NOT NULL
     UNION
     SELECT value FROM snapshot, json_each(photo_uris_json)`
  );
  return rows.map((row) => row.photoUri);
}

/**
 * Runs `task`, which writes a photo and then stores a reference to it, while `deleteUnusedPhotos`
 * waits. The lock is not reentrant, so `task` must not call `deleteUnusedPhotos`.
 */
export function runWithoutPhotoCleanup<Result>(task: () => Promise<Result>): Promise<Result> {
  return cleanupMutex.runExclusive(task);
}

/**
 * Deletes the photo files that no sweet, draft or snapshot refers to. Nothing else deletes a photo.
 * Do not call it while an import holds new, unreferenced photos. It never rejects: the next call
 * deletes what a failed one left.
 */
export async function deleteUnusedPhotos(reader: SqlReader, files: FileService): Promise<void> {
  try {
    await cleanupMutex.runExclusive(async () => {
      // Listing the files first keeps a photo that is written and saved during this call.
      const fileNames = await files.listFiles('photos');
      for (const fileName of difference(fileNames, await listReferencedPhotos(reader))) {
        await files.deleteFile('photos', fileName);
      }
    });
  } catch (error) {
    console.warn('Failed to delete unused photos', error);
  }
}
