import { setImmediate } from 'node:timers/promises';

import { insertTestSweet } from '@test/builders';
import { createTestDatabase } from '@test/database';
import { createFakeFileService } from '@test/fakes/fakeFileService';
import { buildPhotoDraft, writeTestPhoto } from '@test/photos';

import type { Database } from './database';
import { saveDraft } from './drafts';
import { deleteUnusedPhotos, runWithoutPhotoCleanup } from './photoCleanup';

async function createStorage(fileNames: string[]) {
  const files = createFakeFileService();
  for (const fileName of fileNames) {
    await writeTestPhoto(files, fileName);
  }
  return { database: await createTestDatabase(), files };
}

afterEach(() => jest.restoreAllMocks());

it.each<[string, (database: Database) => Promise<unknown>]>([
  ['sweet', (database) => insertTestSweet(database, { photoUri: 'used.jpg' })],
  ['draft', (database) => saveDraft(database, buildPhotoDraft({ photoUri: 'used.jpg' }))],
  [
    'snapshot',
    (database) =>
      database.query(
        `INSERT INTO snapshot (id, database_name, created_at, photo_uris_json)
         VALUES (1, 'snapshot', '2027-01-08T09:30:00.000Z', '["used.jpg"]')`
      ),
  ],
])('keeps only the photo that a %s refers to', async (_table, insertReference) => {
  const { database, files } = await createStorage(['used.jpg', 'unused.jpg']);
  await insertReference(database);

  await deleteUnusedPhotos(database, files);

  expect(await files.listFiles('photos')).toEqual(['used.jpg']);
});

it('waits for a task that has written a photo but not yet its reference', async () => {
  const { database, files } = await createStorage(['new.jpg']);

  const task = runWithoutPhotoCleanup(async () => {
    await setImmediate();
    await insertTestSweet(database, { photoUri: 'new.jpg' });
  });
  await Promise.all([task, deleteUnusedPhotos(database, files)]);

  expect(await files.listFiles('photos')).toEqual(['new.jpg']);
});

it('deletes nothing and only warns when the references cannot be read', async () => {
  const { database, files } = await createStorage(['photo.jpg']);
  const warn = jest.spyOn(console, 'warn').mockImplementation();
  await database.close();

  await deleteUnusedPhotos(database, files);

  expect(await files.listFiles('photos')).toEqual(['photo.jpg']);
  expect(warn).toHaveBeenCalledTimes(1);
});
