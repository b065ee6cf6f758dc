import { fireEvent, screen, within } from '@testing-library/react-native';

import { listSweets } from '@/db/sweets';
import { insertTestBatch, insertTestSweet } from '@test/builders';
import { countRows } from '@test/database';
import { createTestServices, type TestServices } from '@test/fakes/testServices';
import { pressButton, pressButtonTwice, pressControl, waitUntilIdle } from '@test/interactions';
import {
  listPhotoUris,
  listStoredPhotos,
  mockPickedPhoto,
  queryPhotos,
  writeTestPhoto,
} from '@test/photos';
import { renderApp, restartApp } from '@test/renderApp';

async function openCatalogWithPhoto({ hasBatch = false } = {}) {
  const services = createTestServices();
  await writeTestPhoto(services.files, 'old.jpg', 'old photo');

  return renderApp({
    services,
    route: '/sweets',
    async seed(database) {
      const sweet = await insertTestSweet(database, { photoUri: 'old.jpg' });
      if (hasBatch) {
        await insertTestBatch(database, sweet);
      }
    },
  });
}

async function openSweetWithPhoto() {
  const app = await openCatalogWithPhoto();
  await pressButton('Kaju Katli');
  return app;
}

async function choosePhoto(services: TestServices, content: string) {
  mockPickedPhoto(services, content);
  await pressButton('Choose photo');
}

/** Starts to store a photo. Returns a function that lets the resizer finish. */
async function startResize(services: TestServices) {
  let resolveResize!: (uri: string) => void;
  services.photos.resizePhoto.mockReturnValueOnce(
    new Promise((resolve) => (resolveResize = resolve))
  );
  await choosePhoto(services, 'new photo');

  return async function finishResize() {
    resolveResize(services.files.createTemporaryFile('resized.jpg', 'new photo'));
    await waitUntilIdle();
  };
}

describe('a stored photo', () => {
  it.each([
    { view: 'a batch row', buttons: [], label: /^Kaju Katli, 2:40 pm/ },
    { view: 'Batch detail', buttons: [/^Kaju Katli, 2:40 pm/], label: 'Kaju Katli' },
    { view: 'the sweet picker', buttons: ['Log batch'], label: 'Kaju Katli' },
  ])('shows in $view', async ({ buttons, label }) => {
    await openCatalogWithPhoto({ hasBatch: true });

    await pressControl('tab', 'Today');
    for (const button of buttons) {
      await pressButton(button);
    }

    expect(listPhotoUris(within(screen.getByLabelText(label)))).toEqual([
      'file:///container/photos/old.jpg',
    ]);
  });

  it('still shows after the path of the document directory changes', async () => {
    const { services } = await renderApp({ route: '/sweet/new?name=Peda' });
    await choosePhoto(services, 'peda photo');
    await pressButton('Save');

    services.files.rootUri = 'file:///moved-container/';
    await restartApp(services);
    await pressControl('tab', 'Sweets');

    const [uri] = listPhotoUris();
    expect(uri).toMatch('file:///moved-container/photos/');
    expect(String(services.files.getContent(uri!))).toBe('peda photo');
  });

  it('is replaced by the placeholder when its file fails to load', async () => {
    await openCatalogWithPhoto();

    fireEvent(queryPhotos()[0]!, 'error', { nativeEvent: { error: 'No such file' } });

    expect(
      screen.getByTestId('sweet-photo-placeholder', { includeHiddenElements: true })
    ).toHaveTextContent('K');
  });
});

describe('the photo directory', () => {
  it('holds only the last photo after two replacements are saved', async () => {
    const { services } = await openSweetWithPhoto();

    await choosePhoto(services, 'first attempt');
    await choosePhoto(services, 'second attempt');
    await pressButton('Save');

    expect(await listStoredPhotos(services)).toEqual(['second attempt']);
  });

  it('holds only the old photo after a replacement is discarded', async () => {
    const { services } = await openSweetWithPhoto();

    await choosePhoto(services, 'new photo');
    await pressButton('Close');
    await pressButton('Discard');

    expect(await listStoredPhotos(services)).toEqual(['old photo']);
  });

  it.each([
    { buttons: ['Remove photo', 'Save'], expected: [] },
    { buttons: ['Remove photo', 'Close', 'Discard'], expected: ['old photo'] },
    { buttons: ['Delete', 'Delete'], expected: [] },
    { buttons: ['Archive'], expected: ['old photo'] },
  ])('holds $expected after $buttons', async ({ buttons, expected }) => {
    const { services } = await openSweetWithPhoto();

    for (const button of buttons) {
      await pressButton(button);
    }

    expect(await listStoredPhotos(services)).toEqual(expected);
  });

  it('is empty after a new form closes with its photo removed again', async () => {
    const { services } = await renderApp({ route: '/sweet/new' });

    await choosePhoto(services, 'new photo');
    await pressButton('Remove photo');
    await pressButton('Close');

    expect(await listStoredPhotos(services)).toEqual([]);
  });

  it('is empty after a form is discarded while its photo is resized', async () => {
    const { services } = await renderApp({ route: '/sweet/new' });
    const finishResize = await startResize(services);

    await pressButton('Close');
    await pressButton('Discard');
    await finishResize();

    expect(await listStoredPhotos(services)).toEqual([]);
  });
});

describe('picking a photo', () => {
  it('opens the camera once when Take photo is pressed twice', async () => {
    const { services } = await renderApp({ route: '/sweet/new' });

    await pressButtonTwice('Take photo');

    expect(services.photos.pickPhoto.mock.calls).toEqual([['camera']]);
  });

  it('changes nothing and leaves no draft when it is cancelled', async () => {
    const { connection, getPathname } = await openSweetWithPhoto();

    await pressButton('Take photo');
    await pressButton('Close');

    expect(getPathname()).toBe('/sweets');
    expect(await countRows(connection, 'draft')).toBe(0);
  });

  it.each(['Save', 'Save and archive'])('blocks "%s" until the photo is stored', async (button) => {
    const { services } = await openSweetWithPhoto();
    const finishResize = await startResize(services);

    await pressButton(button);
    await finishResize();

    expect(screen.getByRole('heading', { name: 'Edit sweet' })).toBeOnTheScreen();
  });

  it.each([
    { button: 'Take photo', status: 'unavailable', expected: 'The camera did not open' },
    { button: 'Choose photo', status: 'unavailable', expected: 'Could not get the photo' },
    { button: 'Choose photo', status: 'denied', expected: 'Photo access is off' },
  ])('shows $expected when $button is $status', async ({ button, status, expected }) => {
    const { services } = await renderApp({ route: '/sweet/new' });
    services.photos.pickPhoto.mockResolvedValue({ status });

    await pressButton(button);

    expect(screen.getByText(expected)).toBeOnTheScreen();
  });

  it('reports a photo that cannot be decoded', async () => {
    const { services } = await renderApp({ route: '/sweet/new' });
    services.photos.resizePhoto.mockRejectedValue(new Error('Could not decode the image'));

    await choosePhoto(services, 'not an image');

    expect(screen.getByText('Could not use this photo')).toBeOnTheScreen();
  });

  it('reports a photo that cannot be written as a storage error', async () => {
    const { services } = await renderApp({ route: '/sweet/new' });
    jest.spyOn(services.files, 'writeFile').mockRejectedValue(new Error('No space left'));

    await choosePhoto(services, 'new photo');

    expect(screen.getByText('Could not save — storage may be full')).toBeOnTheScreen();
  });

  it('keeps the old photo when the new one cannot be written', async () => {
    const { services, connection } = await openSweetWithPhoto();
    jest.spyOn(services.files, 'writeFile').mockRejectedValue(new Error('No space left'));

    await choosePhoto(services, 'new photo');
    await pressButton('Save');

    expect(screen.getByText('Sweet saved')).toBeOnTheScreen();
    expect(await listSweets(connection)).toMatchObject([{ photoUri: 'old.jpg' }]);
  });
});
