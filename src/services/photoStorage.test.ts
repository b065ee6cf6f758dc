import { createTestServices } from '@test/fakes/testServices';
import { listStoredPhotos } from '@test/photos';

import { storePhoto, PhotoResizeError } from './photoStorage';

function createPickedPhoto() {
  const services = createTestServices();
  const pickedUri = services.files.createTemporaryFile('picked.heic', 'original');
  const resizedUri = services.files.createTemporaryFile('resized.jpg', 'resized');
  services.photos.resizePhoto.mockResolvedValue(resizedUri);
  return { services, files: services.files, pickedUri, resizedUri };
}

it('stores the resized photo under the file name that it returns', async () => {
  const { services, files, pickedUri } = createPickedPhoto();

  const fileName = await storePhoto(services, pickedUri);

  expect(fileName).toMatch(/^[0-9a-f-]{36}\.jpg$/);
  expect(await files.listFiles('photos')).toEqual([fileName]);
  expect(await listStoredPhotos(services)).toEqual(['resized']);
});

it('deletes the picked and the resized temporary file', async () => {
  const { services, files, pickedUri, resizedUri } = createPickedPhoto();

  await storePhoto(services, pickedUri);

  expect(files.getContent(pickedUri)).toBeUndefined();
  expect(files.getContent(resizedUri)).toBeUndefined();
});

it('deletes the picked file when it cannot be resized', async () => {
  const { services, files, pickedUri } = createPickedPhoto();
  services.photos.resizePhoto.mockRejectedValue(new Error('Could not decode the image'));

  await expect(storePhoto(services, pickedUri)).rejects.toThrow(PhotoResizeError);

  expect(files.getContent(pickedUri)).toBeUndefined();
});

it('deletes both temporary files when the write fails', async () => {
  const { services, files, pickedUri, resizedUri } = createPickedPhoto();
  jest.spyOn(files, 'writeFile').mockRejectedValue(new Error('No space left'));

  await expect(storePhoto(services, pickedUri)).rejects.toThrow('No space left');

  expect(files.getContent(pickedUri)).toBeUndefined();
  expect(files.getContent(resizedUri)).toBeUndefined();
});
