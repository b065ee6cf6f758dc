import noop from 'lodash/noop';
import { Linking } from 'react-native';

import { photoService } from './photoService';

const PICKER_DIRECTORY_URI = 'file:///cache/ImagePicker/';
const PICKED_URI = `${PICKER_DIRECTORY_URI}picked.jpeg`;
const PICKED_RESULT = { canceled: false, assets: [{ uri: PICKED_URI }] };

const mockPickerFileNames = new Set<string>();

jest.mock('expo-file-system', () => ({
  File: jest.fn((uri: string) => ({
    name: uri.split('/').pop(),
    parentDirectory: {
      list: () =>
        [...mockPickerFileNames].map((name) => ({
          name,
          delete: () => mockPickerFileNames.delete(name),
        })),
    },
  })),
}));

jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));

jest.mock('expo-image-picker', () => ({
  requestCameraPermissionsAsync: jest.fn(),
  launchCameraAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
  getPendingResultAsync: jest.fn(),
}));

const imagePicker = jest.requireMock('expo-image-picker');
const { ImageManipulator: imageManipulator } = jest.requireMock('expo-image-manipulator');

interface Size {
  width: number;
  height: number;
}

/** Like the native module, the mock keeps the ratio, can enlarge, and fails on a released object. */
function mockManipulator(decodedSize: Size, failingStep?: 'render' | 'save') {
  const retainedObjects = new Set<object>();
  const savedImages: object[] = [];
  let size = decodedSize;

  function assertUsable(sharedObject: object, step: 'render' | 'save') {
    if (step === failingStep || !retainedObjects.has(sharedObject)) {
      throw new Error(`Failed to ${step} the image`);
    }
  }

  function createImage({ width, height }: Size) {
    const image = {
      width,
      height,
      async saveAsync(options: object) {
        assertUsable(image, 'save');
        savedImages.push({ width, height, ...options });
        return { uri: 'file:///cache/ImageManipulator/resized.jpg' };
      },
      release: () => void retainedObjects.delete(image),
    };
    retainedObjects.add(image);
    return image;
  }

  const context = {
    resize(target: Partial<Size>) {
      const ratio = size.width / size.height;
      size = {
        width: target.width ?? Math.trunc(target.height! * ratio),
        height: target.height ?? Math.trunc(target.width! / ratio),
      };
    },
    async renderAsync() {
      assertUsable(context, 'render');
      return createImage(size);
    },
    release: () => void retainedObjects.delete(context),
  };
  retainedObjects.add(context);
  imageManipulator.manipulate.mockReturnValue(context);

  return { retainedObjects, savedImages };
}

beforeEach(() => {
  jest.clearAllMocks();
  mockPickerFileNames.clear();
  imagePicker.requestCameraPermissionsAsync.mockResolvedValue({ granted: true });
  imagePicker.launchCameraAsync.mockResolvedValue(PICKED_RESULT);
  imagePicker.launchImageLibraryAsync.mockResolvedValue(PICKED_RESULT);
});

describe('resizePhoto', () => {
  it.each([
    [4000, 3000, 1200, 900],
    [3000, 4000, 900, 1200],
    [2000, 2000, 1200, 1200],
    [800, 600, 800, 600],
  ])(
    'saves %i×%i as a JPEG of %i×%i at quality 0.8',
    async (width, height, expectedWidth, expectedHeight) => {
      const { savedImages } = mockManipulator({ width, height });

      await photoService.resizePhoto(PICKED_URI);

      expect(savedImages).toEqual([
        { width: expectedWidth, height: expectedHeight, format: 'jpeg', compress: 0.8 },
      ]);
    }
  );

  it('returns the URI of the saved file', async () => {
    mockManipulator({ width: 4000, height: 3000 });

    expect(await photoService.resizePhoto(PICKED_URI)).toBe(
      'file:///cache/ImageManipulator/resized.jpg'
    );
  });

  it.each([4000, 800])('releases every native object of a photo %i px wide', async (width) => {
    const { retainedObjects } = mockManipulator({ width, height: 600 });

    await photoService.resizePhoto(PICKED_URI);

    expect(retainedObjects.size).toBe(0);
  });

  it.each(['render', 'save'] as const)(
    'releases every native object when it fails to %s',
    async (step) => {
      const { retainedObjects } = mockManipulator({ width: 4000, height: 3000 }, step);

      await expect(photoService.resizePhoto(PICKED_URI)).rejects.toThrow(`Failed to ${step}`);

      expect(retainedObjects.size).toBe(0);
    }
  );
});

describe('pickPhoto', () => {
  it('picks from the library without requesting a permission', async () => {
    expect(await photoService.pickPhoto('library')).toEqual({ status: 'picked', uri: PICKED_URI });
    expect(imagePicker.launchImageLibraryAsync).toHaveBeenCalledWith({ mediaTypes: 'images' });
    expect(imagePicker.requestCameraPermissionsAsync).not.toHaveBeenCalled();
  });

  it('launches the camera when its permission is granted', async () => {
    expect(await photoService.pickPhoto('camera')).toEqual({ status: 'picked', uri: PICKED_URI });
    expect(imagePicker.launchCameraAsync).toHaveBeenCalledWith({ mediaTypes: 'images' });
  });

  it('does not launch the camera when its permission is denied', async () => {
    imagePicker.requestCameraPermissionsAsync.mockResolvedValue({ granted: false });

    expect(await photoService.pickPhoto('camera')).toEqual({ status: 'denied' });
    expect(imagePicker.launchCameraAsync).not.toHaveBeenCalled();
  });

  it('reports the rejected storage permission of Android 7 to 9 as denied', async () => {
    imagePicker.launchCameraAsync.mockRejectedValue(
      Object.assign(new Error('User rejected permissions'), {
        code: 'ERR_USER_REJECTED_PERMISSIONS',
      })
    );

    expect(await photoService.pickPhoto('camera')).toEqual({ status: 'denied' });
  });

  it('reports a cancelled picker', async () => {
    imagePicker.launchImageLibraryAsync.mockResolvedValue({ canceled: true, assets: null });

    expect(await photoService.pickPhoto('library')).toEqual({ status: 'cancelled' });
  });

  it('reports a launch failure as unavailable', async () => {
    jest.spyOn(console, 'warn').mockImplementationOnce(noop);
    imagePicker.launchCameraAsync.mockRejectedValue(new Error('Failed to resolve activity'));

    expect(await photoService.pickPhoto('camera')).toEqual({ status: 'unavailable' });
  });
});

describe('getPendingPhoto', () => {
  it.each([
    { description: 'a picked photo', result: PICKED_RESULT, expected: PICKED_URI },
    { description: 'no result', result: null, expected: null },
    { description: 'a cancelled picker', result: { canceled: true, assets: null }, expected: null },
    { description: 'an error result', result: { code: 'ERR_PICKER', message: '' }, expected: null },
  ])('returns $expected for $description', async ({ result, expected }) => {
    imagePicker.getPendingResultAsync.mockResolvedValue(result);

    expect(await photoService.getPendingPhoto()).toBe(expected);
  });

  it("deletes the camera's original and keeps the returned copy", async () => {
    imagePicker.getPendingResultAsync.mockResolvedValue(PICKED_RESULT);
    mockPickerFileNames.add('original.jpeg').add('picked.jpeg');

    await photoService.getPendingPhoto();

    expect([...mockPickerFileNames]).toEqual(['picked.jpeg']);
  });
});

it("opens the app's page in the system settings", async () => {
  const openSettings = jest.spyOn(Linking, 'openSettings').mockResolvedValue();

  await photoService.openPermissionSettings();

  expect(openSettings).toHaveBeenCalledTimes(1);
});
