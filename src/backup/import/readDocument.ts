import { throwIfAborted } from '@/lib/abort';
import type { FileService, PickedDocument } from '@/services/types';

import { BackupFileError } from '../file/errors';
import { MAX_FILE_BYTE_COUNT } from '../file/format';
import type { OperationOptions } from '../operation';

function assertFileSize(byteCount: number): void {
  if (byteCount > MAX_FILE_BYTE_COUNT) {
    throw new BackupFileError({ code: 'fileTooLarge' });
  }
}

async function* readChunks(files: FileService, uri: string): AsyncGenerator<Uint8Array> {
  try {
    yield* files.readChunks(uri);
  } catch (cause) {
    throw new BackupFileError({ code: 'unreadable' }, { cause });
  }
}

/** Reads a picked file with progress, cancellation and the size limit. */
export async function* readDocument(
  files: FileService,
  file: PickedDocument,
  { signal, onProgress }: OperationOptions
): AsyncGenerator<Uint8Array> {
  assertFileSize(file.byteCount);

  let readByteCount = 0;
  for await (const chunk of readChunks(files, file.uri)) {
    throwIfAborted(signal);
    readByteCount += chunk.length;
    // A document provider can report a wrong `byteCount`.
    assertFileSize(readByteCount);
    yield chunk;
    onProgress(Math.min(1, readByteCount / file.byteCount));
  }
}
