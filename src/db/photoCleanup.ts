import difference from 'lodash/difference';

import type { FileService, SqlReader } from '@/services/types';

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
 * Deletes the photo files that no sweet, draft or snapshot refers to. Nothing else deletes a photo.
 * Do not call it while a form or an import holds a new, unreferenced photo. It never rejects:
 * the next call deletes what a failed one left.
 */
export async function deleteUnusedPhotos(reader: SqlReader, files: FileService): Promise<void> {
  try {
    // Listing the files first keeps a photo that is written and saved during this call.
    const fileNames = await files.listFiles('photos');
    for (const fileName of difference(fileNames, await listReferencedPhotos(reader))) {
      await files.deleteFile('photos', fileName);
    }
  } catch (error) {
    console.warn('Failed to delete unused photos', error);
  }
}
