import { createId } from '@/lib/ids';

import type { Services } from './types';

export type PhotoServices = Pick<Services, 'files' | 'photos'>;

export class PhotoResizeError extends Error {
  constructor(uri: string, cause: unknown) {
    super(`Failed to resize the photo at uri ${uri}`, { cause });
  }
}

async function resizePickedPhoto(
  { files, photos }: PhotoServices,
  pickedUri: string
): Promise<string> {
  try {
    return await photos.resizePhoto(pickedUri);
  } catch (error) {
    throw new PhotoResizeError(pickedUri, error);
  } finally {
    await files.deleteTemporaryFile(pickedUri);
  }
}

/**
 * Writes a resized copy of the photo at `pickedUri` to the photo directory and returns its file
 * name. It deletes the picked and the resized temporary file, also after a failure.
 * Throws `PhotoResizeError`, or the error of the write.
 */
export async function storePhoto(services: PhotoServices, pickedUri: string): Promise<string> {
  const { files } = services;
  const resizedUri = await resizePickedPhoto(services, pickedUri);
  // The image cache is keyed by URI, so a file name is never reused.
  const fileName = `${createId()}.jpg`;

  try {
    await files.writeFile('photos', fileName, files.readChunks(resizedUri));
    return fileName;
  } finally {
    await files.deleteTemporaryFile(resizedUri);
  }
}
