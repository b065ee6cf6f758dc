import { fromByteArray } from 'base64-js';
import once from 'lodash/once';

import { READ_CHUNK_BYTE_COUNT } from '@/services/fileService';
import type { FileService, StorageDirectory } from '@/services/types';

interface BrowserFileService extends FileService {
  /** Must finish before the first `getUri`, which is synchronous. */
  loadStoredFiles(): Promise<void>;
  getFileName(uri: string): string;
}

/** Fails to load as an image without causing a request. */
const MISSING_FILE_URI = 'data:,';

/** Keeps files in the browser's Cache Storage, and gives each an object URL. */
export function createBrowserFileService(namespace: string): BrowserFileService {
  const urisByPath = new Map<string, string>();
  const getPath = (directory: StorageDirectory, fileName: string): string =>
    `/${directory}/${fileName}`;

  return {
    loadStoredFiles: once(async () => {
      const cache = await caches.open(namespace);
      for (const request of await cache.keys()) {
        const response = await cache.match(request);
        if (response) {
          urisByPath.set(new URL(request.url).pathname, URL.createObjectURL(await response.blob()));
        }
      }
    }),

    getFileName(uri) {
      const [path = ''] = [...urisByPath].find(([, fileUri]) => fileUri === uri) ?? [];
      return path.slice(path.lastIndexOf('/') + 1);
    },

    getUri: (directory, fileName) =>
      urisByPath.get(getPath(directory, fileName)) ?? MISSING_FILE_URI,

    async listFiles(directory) {
      const prefix = getPath(directory, '');
      return [...urisByPath.keys()]
        .filter((path) => path.startsWith(prefix))
        .map((path) => path.slice(prefix.length));
    },

    async writeFile(directory, fileName, chunks) {
      const parts: Blob[] = [];
      for await (const chunk of chunks) {
        parts.push(new Blob([chunk.slice()]));
      }

      const blob = new Blob(parts);
      const cache = await caches.open(namespace);
      await cache.put(getPath(directory, fileName), new Response(blob));
      urisByPath.set(getPath(directory, fileName), URL.createObjectURL(blob));
    },

    async readBase64(directory, fileName) {
      const cache = await caches.open(namespace);
      const response = await cache.match(getPath(directory, fileName));
      return response ? fromByteArray(new Uint8Array(await response.arrayBuffer())) : null;
    },

    async deleteFile(directory, fileName) {
      const cache = await caches.open(namespace);
      await cache.delete(getPath(directory, fileName));
      urisByPath.delete(getPath(directory, fileName));
    },

    async *readChunks(uri) {
      const blob = await (await fetch(uri)).blob();
      for (let offset = 0; offset < blob.size; offset += READ_CHUNK_BYTE_COUNT) {
        yield new Uint8Array(
          await blob.slice(offset, offset + READ_CHUNK_BYTE_COUNT).arrayBuffer()
        );
      }
    },

    deleteTemporaryFile: async (uri) => URL.revokeObjectURL(uri),
  };
}
