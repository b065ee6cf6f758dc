import { File } from 'expo-file-system';
import { ImageManipulator, type ImageRef, SaveFormat } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';
import { Linking } from 'react-native';

import type { PhotoPickResult, PhotoService, PhotoSource } from './types';

const MAX_EDGE_PX = 1200;
const JPEG_QUALITY = 0.8;

/** Android 7 to 9 also request the storage permission when the camera launches. */
function isPermissionError(error: unknown): boolean {
  return (
    error instanceof Error && 'code' in error && error.code === 'ERR_USER_REJECTED_PERMISSIONS'
  );
}

async function pickPhoto(source: PhotoSource): Promise<PhotoPickResult> {
  try {
    // The library picker needs no permission. The iOS camera rejects unless it was requested.
    if (source === 'camera' && !(await ImagePicker.requestCameraPermissionsAsync()).granted) {
      return { status: 'denied' };
    }

    const launchPicker =
      source === 'camera' ? ImagePicker.launchCameraAsync : ImagePicker.launchImageLibraryAsync;
    const asset = (await launchPicker({ mediaTypes: 'images' })).assets?.[0];
    return asset ? { status: 'picked', uri: asset.uri } : { status: 'cancelled' };
  } catch (error) {
    if (isPermissionError(error)) {
      return { status: 'denied' };
    }
    console.warn(`Failed to launch the image picker with source "${source}"`, error);
    return { status: 'unavailable' };
  }
}

async function getPendingPhoto(): Promise<string | null> {
  const result = await ImagePicker.getPendingResultAsync();
  const asset = result && 'assets' in result ? result.assets?.[0] : undefined;
  if (!asset) {
    return null;
  }

  // `asset` is a copy. The killed process never deleted the camera's original in the same directory.
  const copy = new File(asset.uri);
  copy.parentDirectory
    .list()
    .filter((entry) => entry.name !== copy.name)
    .forEach((entry) => entry.delete());
  return asset.uri;
}

async function resizePhoto(uri: string): Promise<string> {
  const context = ImageManipulator.manipulate(uri);
  let original: ImageRef | undefined;
  let resized: ImageRef | undefined;

  try {
    // The picker's dimensions can be swapped by EXIF rotation; the decoded image's are correct.
    original = await context.renderAsync();
    const { width, height } = original;
    if (Math.max(width, height) > MAX_EDGE_PX) {
      context.resize(width >= height ? { width: MAX_EDGE_PX } : { height: MAX_EDGE_PX });
      resized = await context.renderAsync();
    }

    const image = resized ?? original;
    return (await image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY })).uri;
  } finally {
    resized?.release();
    original?.release();
    context.release();
  }
}

export const photoService: PhotoService = {
  pickPhoto,
  getPendingPhoto,
  resizePhoto,
  openPermissionSettings: () => Linking.openSettings(),
};
