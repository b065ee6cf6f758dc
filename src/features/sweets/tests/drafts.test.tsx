import { screen } from '@testing-library/react-native';
import noop from 'lodash/noop';

import { listSweets } from '@/db/sweets';
import { insertTestSweet } from '@test/builders';
import { countRows } from '@test/database';
import type { TestServices } from '@test/fakes/testServices';
import { advanceTime, fillField, pressButton, pressControl } from '@test/interactions';
import { listPhotoUris, listStoredPhotos, mockPickedPhoto } from '@test/photos';
import { renderApp, restartApp } from '@test/renderApp';

function listShownPhotos({ files }: TestServices) {
  return listPhotoUris().map((uri) => String(files.getContent(uri)));
}

async function killAppWithNewSweet() {
  const { services } = await renderApp({ route: '/sweet/new' });
  mockPickedPhoto(services, 'peda photo');

  await fillField('Name', 'Kesar Peda');
  await pressControl('radio', 'box');
  await fillField('Value per box', '240');
  await fillField('Description', 'Twelve to a box');
  await pressButton('Choose photo');
  return restartApp(services);
}

async function killAppWithEditedSweet() {
  const { services } = await renderApp({
    seed: insertTestSweet,
    route: ({ id }) => `/sweet/${id}`,
  });

  await fillField('Name', 'Kaju Barfi');
  await advanceTime(1000);
  return restartApp(services);
}

/** The next launch receives `photoContent`, or no photo for `null`. */
async function killAppWithOpenCamera(services: TestServices, photoContent: string | null) {
  const { files, photos } = services;
  photos.pickPhoto.mockReturnValueOnce(new Promise(noop));
  await pressButton('Take photo');

  photos.getPendingPhoto.mockResolvedValueOnce(
    photoContent && files.createTemporaryFile('pending.jpg', photoContent)
  );
  return restartApp(services);
}

describe('the draft of a new sweet', () => {
  it('is offered on the Dashboard at the next launch', async () => {
    await killAppWithNewSweet();

    expect(screen.getByText('Unfinished sweet')).toBeOnTheScreen();
    expect(screen.getByText('Kesar Peda · 8 Jan, 3:00 pm')).toBeOnTheScreen();
  });

  it('saves with every field and its photo', async () => {
    const { connection, services } = await killAppWithNewSweet();

    await pressButton('Continue');
    await pressButton('Save');

    expect(await listSweets(connection)).toMatchObject([
      { name: 'Kesar Peda', defaultUnit: 'box', unitValue: 24_000, description: 'Twelve to a box' },
    ]);
    expect(await listStoredPhotos(services)).toEqual(['peda photo']);
    expect(screen.queryByText('Unfinished sweet')).not.toBeOnTheScreen();
  });

  it('leaves no row and no photo when it is discarded on the Dashboard', async () => {
    const { connection, services } = await killAppWithNewSweet();

    await pressButton('Discard');

    expect(await countRows(connection, 'draft')).toBe(0);
    expect(await listStoredPhotos(services)).toEqual([]);
  });

  it('returns with its photo when the discard is undone', async () => {
    const { services } = await killAppWithNewSweet();

    await pressButton('Discard');
    await pressButton('Undo');
    await pressButton('Continue');

    expect(listShownPhotos(services)).toEqual(['peda photo']);
  });
});

describe('the draft of an edit', () => {
  it('updates the same sweet', async () => {
    const { connection } = await killAppWithEditedSweet();

    await pressButton('Continue');
    await pressButton('Save');

    expect(await listSweets(connection)).toMatchObject([{ name: 'Kaju Barfi' }]);
  });

  it('is discarded with a message when the sweet has changed since', async () => {
    const { connection } = await killAppWithEditedSweet();
    await connection.run(`UPDATE sweet SET updated_at = '2027-01-08T10:00:00.000Z'`);

    await pressButton('Continue');

    expect(screen.getByText('Your unfinished edit was discarded')).toBeOnTheScreen();
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Kaju Katli');
  });

  it('is no longer offered after its sweet is found deleted', async () => {
    const { connection } = await killAppWithEditedSweet();
    await connection.run('DELETE FROM sweet');

    await pressButton('Continue');
    await pressButton('Go back');

    expect(screen.queryByText('Unfinished sweet')).not.toBeOnTheScreen();
  });
});

describe('an app that is killed while the camera is open', () => {
  it('adds the photo to the draft of an otherwise unchanged form', async () => {
    const { services } = await renderApp({
      seed: insertTestSweet,
      route: ({ id }) => `/sweet/${id}`,
    });

    await killAppWithOpenCamera(services, 'camera photo');
    await pressButton('Continue');

    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Kaju Katli');
    expect(listShownPhotos(services)).toEqual(['camera photo']);
  });

  it('keeps the photo through a second restart', async () => {
    const { services } = await renderApp({ route: '/sweet/new' });

    await killAppWithOpenCamera(services, 'camera photo');
    await restartApp(services);
    await pressButton('Continue');

    expect(listShownPhotos(services)).toEqual(['camera photo']);
  });

  it('reports a photo that cannot be recovered', async () => {
    const { services } = await renderApp({ route: '/sweet/new' });
    services.photos.resizePhoto.mockRejectedValue(new Error('Could not decode the image'));

    await killAppWithOpenCamera(services, 'camera photo');

    expect(screen.getByText(/^Your last photo could not be kept/)).toBeOnTheScreen();
  });

  it('saves the typed text when the camera returned no photo', async () => {
    const { services } = await renderApp({ route: '/sweet/new' });
    await fillField('Name', 'Kesar Peda');

    const { connection } = await killAppWithOpenCamera(services, null);
    await pressButton('Continue');
    await pressButton('Save');

    expect(await listSweets(connection)).toMatchObject([{ name: 'Kesar Peda', photoUri: null }]);
  });
});
