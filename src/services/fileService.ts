import { Directory, File, FileMode, Paths } from 'expo-file-system';

import type { FileService, StorageDirectory } from './types';

export const READ_CHUNK_BYTE_COUNT = 256 * 1024;

/** `FileHandle` calls block the JavaScript thread, so rendering and touches wait for this yield. */
function yieldToEventLoop(): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, 0));
}

function deleteIfExists(file: File): void {
  if (file.exists) {
    file.delete();
  }
}

export function createFileService(namespace: string): FileService {
  function getDirectory(directory: StorageDirectory): Directory {
    return new Directory(
      directory === 'photos' ? Paths.document : Paths.cache,
      namespace,
      directory
    );
  }

  function getFile(directory: StorageDirectory, fileName: string): File {
    return new File(getDirectory(directory), fileName);
  }

  return {
    getUri: (directory, fileName) => getFile(directory, fileName).uri,

    async listFiles(directory) {
      const handle = getDirectory(directory);
      return handle.exists ? handle.list().map((entry) => entry.name) : [];
    },

    async writeFile(directory, fileName, chunks) {
      const file = getFile(directory, fileName);
      file.create({ intermediates: true, overwrite: true });

      // `File.write` with `append` raises an uncatchable exception on iOS when the disk is full.
      const handle = file.open(FileMode.WriteOnly);
      try {
        for await (const chunk of chunks) {
          handle.writeBytes(chunk);
          await yieldToEventLoop();
        }
      } finally {
        handle.close();
      }
    },

    async readBase64(directory, fileName) {
      const file = getFile(directory, fileName);
      return file.exists ? file.base64() : null;
    },

    deleteFile: async (directory, fileName) => deleteIfExists(getFile(directory, fileName)),

    async *readChunks(uri) {
      const handle = new File(uri).open(FileMode.ReadOnly);
      try {
        let chunk = handle.readBytes(READ_CHUNK_BYTE_COUNT);
        while (chunk.length > 0) {
          yield chunk;
          await yieldToEventLoop();
          chunk = handle.readBytes(READ_CHUNK_BYTE_COUNT);
        }
      } finally {
        handle.close();
      }
    },

    deleteTemporaryFile: async (uri) => deleteIfExists(new File(uri)),
  };
}
