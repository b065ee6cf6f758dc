import { insertTestSweet } from '@test/builders';
import { createTestDatabase } from '@test/database';
import { createTestServices } from '@test/fakes/testServices';
import { buildPhotoDraft, listStoredPhotos, writeTestPhoto } from '@test/photos';

import { deleteDraftWithPhoto, recoverPendingPhoto, restoreDraftWithPhoto } from './draftPhotos';
import { listDrafts, saveDraft } from './drafts';

describe('recoverPendingPhoto', () => {
  async function createPendingPhoto() {
    const services = createTestServices();
    const pendingUri = services.files.createTemporaryFile('pending.jpg', 'camera photo');
    services.photos.getPendingPhoto.mockResolvedValueOnce(pendingUri);
    return { database: await createTestDatabase(), services, pendingUri };
  }

  it('gives the photo to the latest draft that opened a picker', async () => {
    const { database, services } = await createPendingPhoto();
    for (const { isPhotoPending, ...overrides } of [
      { title: 'Peda', isPhotoPending: false, editedAt: '2027-01-08T15:00:00+05:30' },
      { title: 'Jalebi', isPhotoPending: true, editedAt: '2027-01-08T14:00:00+05:30' },
      { title: 'Ghevar', isPhotoPending: true, editedAt: '2027-01-07T14:00:00+05:30' },
    ]) {
      await saveDraft(database, buildPhotoDraft({ isPhotoPending }, overrides));
    }

    await recoverPendingPhoto(database, services);

    expect(await listDrafts(database)).toMatchObject([
      { title: 'Peda', photoUri: null },
      { title: 'Jalebi', photoUri: expect.stringMatching(/\.jpg$/) },
      { title: 'Ghevar', photoUri: null },
    ]);
  });

  it('deletes a photo that no draft requested', async () => {
    const { database, services, pendingUri } = await createPendingPhoto();
    await saveDraft(database, buildPhotoDraft({ isPhotoPending: false }));

    await recoverPendingPhoto(database, services);

    expect(services.files.getContent(pendingUri)).toBeUndefined();
    expect(await listStoredPhotos(services)).toEqual([]);
  });
});

describe('a draft that has the photo of its sweet', () => {
  async function createEditDraft() {
    const database = await createTestDatabase();
    const { files } = createTestServices();
    await writeTestPhoto(files, 'katli.jpg');
    const { id: recordId } = await insertTestSweet(database, { photoUri: 'katli.jpg' });
    await saveDraft(database, buildPhotoDraft({ photoUri: 'katli.jpg' }, { recordId }));
    return { database, files, recordId };
  }

  it('is deleted without the photo', async () => {
    const { database, files, recordId } = await createEditDraft();

    await deleteDraftWithPhoto(database, files, recordId);

    expect(await listDrafts(database)).toEqual([]);
    expect(await files.listFiles('photos')).toEqual(['katli.jpg']);
  });

  it('is restored without overwriting the photo', async () => {
    const { database, files, recordId } = await createEditDraft();
    const deletedDraft = await deleteDraftWithPhoto(database, files, recordId);
    const writeFile = jest.spyOn(files, 'writeFile');

    await restoreDraftWithPhoto(database, files, deletedDraft);

    expect(await listDrafts(database)).toMatchObject([{ recordId, photoUri: 'katli.jpg' }]);
    expect(writeFile).not.toHaveBeenCalled();
  });
});
