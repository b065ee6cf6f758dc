import { setLastExportAt } from '@/db/backup/exportQueries';
import { type Database } from '@/db/database';
import { type SharingService } from '@/services/types';

import { type ExportedFile } from './exportBackup';

/**
 * Opens the share sheet for `file` and records the export. Returns false if sharing is unavailable:
 * a file that stays in the cache protects nothing, so it is not recorded.
 */
export async function shareBackup(
  database: Database,
  sharing: SharingService,
  file: ExportedFile
): Promise<boolean> {
  const result = await sharing
    .shareFile(file.uri, 'application/json')
    .catch((error) => console.warn(`Failed to share ${file.fileName}`, error));
  if (result !== 'opened') {
    return false;
  }

  // The file is already shared. Without the record, the reminder only appears earlier.
  await database
    .runTransaction((connection) => setLastExportAt(connection, file.exportedAt))
    .catch((error) => console.warn('Failed to record lastExportAt', error));
  return true;
}
