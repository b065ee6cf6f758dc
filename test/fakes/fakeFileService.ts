import type { FileService, StorageDirectory } from '@/services/types';

/** Small and odd, so chunk boundaries fall inside tokens and multi-byte characters. */
const READ_CHUNK_BYTE_COUNT = 1021;

export interface FakeFileService extends FileService {
  /** The prefix of every URI. Changing it simulates an iOS update that moves the container. */
  rootUri: string;
  /** Creates a file outside the app's directories, as a picker does, and returns its URI. */
  createTemporaryFile(fileName: string, content: string | Uint8Array): string;
  /** Returns the content at `uri`, or `undefined` if there is no such file. */
  getContent(uri: string): Buffer | undefined;
}

/** Keeps files in a map. */
export function createFakeFileService(): FakeFileService {
  const contentsByPath = new Map<string, Buffer>();
  const getPath = (directory: StorageDirectory | 'temporary', fileName: string) =>
    `${directory}/${fileName}`;
  const convertUriToPath = (uri: string) => uri.replace(files.rootUri, '');

  const files: FakeFileService = {
    rootUri: 'file:///container/',

    createTemporaryFile(fileName, content) {
      contentsByPath.set(getPath('temporary', fileName), Buffer.from(content));
      return files.rootUri + getPath('temporary', fileName);
    },

    getContent: (uri) => contentsByPath.get(convertUriToPath(uri)),

    getUri: (directory, fileName) => files.rootUri + getPath(directory, fileName),

    async listFiles(directory) {
      const prefix = getPath(directory, '');
      return [...contentsByPath.keys()]
        .filter((path) => path.startsWith(prefix))
        .map((path) => path.slice(prefix.length));
    },

    async writeFile(directory, fileName, chunks) {
      const buffers: Buffer[] = [];
      try {
        for await (const chunk of chunks) {
          buffers.push(Buffer.from(chunk));
        }
      } finally {
        // As on a device, a failed write leaves a partial file.
        contentsByPath.set(getPath(directory, fileName), Buffer.concat(buffers));
      }
    },

    readBase64: async (directory, fileName) =>
      contentsByPath.get(getPath(directory, fileName))?.toString('base64') ?? null,

    async deleteFile(directory, fileName) {
      contentsByPath.delete(getPath(directory, fileName));
    },

    async *readChunks(uri) {
      const content = files.getContent(uri);
      if (!content) {
        throw new Error(`No file at uri ${uri}`);
      }
      for (let offset = 0; offset < content.length; offset += READ_CHUNK_BYTE_COUNT) {
        yield new Uint8Array(content.subarray(offset, offset + READ_CHUNK_BYTE_COUNT));
      }
    },

    async deleteTemporaryFile(uri) {
      contentsByPath.delete(convertUriToPath(uri));
    },
  };
  return files;
}
