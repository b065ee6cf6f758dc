import { documentService } from '@/services/documentService';
import { getDeviceLocale } from '@/services/locale';
import { photoService } from '@/services/photoService';
import { createSqliteService } from '@/services/sqliteService';
import type { Services } from '@/services/types';

import { BrowserDateTimePicker } from './BrowserDateTimePicker';
import { createBrowserFileService } from './browserFileService';
import { addFaultInjection } from './faultInjection';
import { acquireTabLock } from './tabLock';

function downloadFile(uri: string, fileName: string): void {
  const link = document.createElement('a');
  link.href = uri;
  link.download = fileName;
  link.click();
}

function createTextUri(text: string, type: string): string {
  return URL.createObjectURL(new Blob([text], { type }));
}

/** Uses the device adapters that work in a browser, and stand-ins for the rest. */
export function createBrowserServices(namespace: string): Services {
  const sqlite = createSqliteService(namespace);
  const files = createBrowserFileService(namespace);

  return addFaultInjection({
    sqlite: {
      ...sqlite,
      // Opening the database is the app's first step, so it also prepares the other storage.
      async openConnection(databaseName) {
        await acquireTabLock();
        await files.loadStoredFiles();
        return sqlite.openConnection(databaseName);
      },
    },
    files,
    photos: photoService,
    documents: documentService,
    sharing: {
      async shareFile(uri) {
        downloadFile(uri, files.getFileName(uri));
        return 'opened';
      },
      shareText: async (text) => downloadFile(createTextUri(text, 'text/plain'), 'message.txt'),
    },
    // A page cannot create a PDF file, so the result is the HTML itself.
    printing: { printToPdf: async (html) => createTextUri(html, 'text/html') },
    display: {
      getFontScale: () => globalThis.previewOptions?.fontScale ?? 1,
      setSystemTheme(theme) {
        document.documentElement.style.colorScheme = theme === 'auto' ? 'light dark' : theme;
      },
    },
    locale: getDeviceLocale(),
    DateTimePicker: BrowserDateTimePicker,
  });
}
