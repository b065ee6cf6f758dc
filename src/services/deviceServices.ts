import { displayService } from './displayService';
import { documentService } from './documentService';
import { createFileService } from './fileService';
import { getDeviceLocale } from './locale';
import { photoService } from './photoService';
import { printService } from './printService';
import { sharingService } from './sharingService';
import { createSqliteService } from './sqliteService';
import { SystemDateTimePicker } from './SystemDateTimePicker';
import type { Services } from './types';

export const DEFAULT_NAMESPACE = 'chashni';

/** Services with different `namespace` values share no database and no file. */
export function createDeviceServices(namespace: string = DEFAULT_NAMESPACE): Services {
  return {
    sqlite: createSqliteService(namespace),
    files: createFileService(namespace),
    photos: photoService,
    documents: documentService,
    sharing: sharingService,
    printing: printService,
    display: displayService,
    locale: getDeviceLocale(),
    DateTimePicker: SystemDateTimePicker,
  };
}
