import { throwIfAborted } from '@/lib/abort';

import { type FileService, type ByteChunks } from './types';

/** Writes a file to the `exports` directory. A failed or aborted write leaves no file. */
export async function writeExportFile(
  files: FileService,
  fileName: string,
  chunks: ByteChunks,
  signal: AbortSignal
): Promise<void> {
  try {
    await files.writeFile('exports', fileName, chunks);
    throwIfAborted(signal);
  } catch (error) {
    await files.deleteFile('exports', fileName);
    throw error;
  }
}
