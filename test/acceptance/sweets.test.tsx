import { screen, within } from '@testing-library/react-native';

import type { Database } from '@/db/database';
import { listSweets } from '@/db/sweets';
import { insertTestBatch, insertTestSweet } from '@test/builders';
import { fillField, pressButton, pressControl } from '@test/interactions';
import { listPhotoUris, mockPickedPhoto } from '@test/photos';
import { renderApp } from '@test/renderApp';

async function seedUsedSweet(database: Database) {
  await insertTestSweet(database, { name: 'Jalebi' });
  await insertTestBatch(database, await insertTestSweet(database));
}

async function openUsedSweet() {
  await renderApp({ seed: seedUsedSweet, route: '/sweets' });
  await pressButton('Kaju Katli');
}

async function denyCameraInNewForm() {
  const app = await renderApp({ route: '/sweet/new' });
  app.services.photos.pickPhoto.mockResolvedValue({ status: 'denied' });
  await pressButton('Take photo');
  return app;
}

it('a sweet with a library photo appears in the catalog with its thumbnail', async () => {
  const { services } = await renderApp({ route: '/sweets' });
  mockPickedPhoto(services, 'katli photo');

  await pressButton('Add sweet');
  await fillField('Name', 'Kaju Katli');
  await pressControl('radio', 'pcs');
  await pressButton('Choose photo');
  await pressButton('Save');

  const tile = screen.getByRole('button', { name: 'Kaju Katli' });
  const [thumbnailUri] = listPhotoUris(within(tile));
  expect(services.photos.pickPhoto).toHaveBeenCalledWith('library');
  expect(tile).toHaveTextContent('Kaju Katlipcs');
  expect(String(services.files.getContent(thumbnailUri!))).toBe('katli photo');
});

it('a sweet with a batch offers Archive and no Delete', async () => {
  await openUsedSweet();

  expect(screen.getByRole('button', { name: 'Archive' })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Delete' })).not.toBeOnTheScreen();
});

it('the history still shows the name of an archived sweet', async () => {
  await openUsedSweet();

  await pressButton('Archive');
  await pressControl('tab', 'Today');

  expect(screen.getByRole('button', { name: /^Kaju Katli, 2:40 pm/ })).toBeOnTheScreen();
});

it('the picker hides an archived sweet', async () => {
  await openUsedSweet();

  await pressButton('Archive');
  await pressControl('tab', 'Today');
  await pressButton('Log batch');

  expect(screen.getByRole('button', { name: 'Jalebi' })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Kaju Katli' })).not.toBeOnTheScreen();
});

it('a denied camera permission shows how to enable it', async () => {
  await denyCameraInNewForm();

  expect(
    screen.getByText(/allow the camera for Chashni in your device's settings/)
  ).toBeOnTheScreen();
});

it('the explanation opens the system settings', async () => {
  const { services } = await denyCameraInNewForm();

  await pressButton('Open device settings');

  expect(services.photos.openPermissionSettings).toHaveBeenCalledTimes(1);
});

it('the sweet saves without a photo after the camera was denied', async () => {
  const { connection } = await denyCameraInNewForm();

  await fillField('Name', 'Kaju Katli');
  await pressButton('Save');

  expect(await listSweets(connection)).toMatchObject([{ name: 'Kaju Katli', photoUri: null }]);
});
