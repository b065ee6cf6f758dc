import { readdirSync } from 'node:fs';

import { getLastExportAt } from '@/db/backup/exportQueries';
import { getSnapshot } from '@/db/backup/snapshots';
import { type Draft, listDrafts, saveDraft } from '@/db/drafts';
import { createTestDevice, importFile, readShopData, undoImport } from '@test/backupDevice';
import {
  buildFile,
  buildFileBatch,
  buildFileSweet,
  buildFileWaste,
  buildPhotoBase64,
  createTestId,
  NEWER,
} from '@test/backupFiles';

const DEVICE_FILE = buildFile({
  shopName: 'Gupta Sweets',
  sweets: [
    buildFileSweet({ photoBase64: buildPhotoBase64('device') }),
    buildFileSweet({ id: createTestId(10), name: 'Peda' }),
  ],
  batches: [
    buildFileBatch({ updatedAt: NEWER, waste: [buildFileWaste()] }),
    buildFileBatch({ id: createTestId(11), producedAt: '2027-01-07T09:00:00+05:30' }),
  ],
});

describe('Replace', () => {
  it('leaves exactly the data of the file', async () => {
    const device = await createTestDevice(DEVICE_FILE);

    await importFile(device, buildFile(), 'replace');

    expect(await readShopData(device)).toEqual(
      await readShopData(await createTestDevice(buildFile()))
    );
  });

  it('previews what it removes and reverts', async () => {
    const device = await createTestDevice(DEVICE_FILE);

    const { preview } = await importFile(device, buildFile(), 'replace');

    expect(preview).toMatchObject({
      source: { sweetCount: 1, batchCount: 1, latestDate: '2027-01-02' },
      device: { sweetCount: 2, batchCount: 2, latestDate: '2027-01-07' },
      replace: { removed: { sweets: 1, batches: 1 }, reverted: { sweets: 0, batches: 1 } },
    });
  });

  it.each([
    ['no reasons', []],
    ['one of their names', [{ id: createTestId(10), label: 'Other', archived: false }]],
  ])('keeps the four built-in reasons for a file with %s', async (_name, wasteReasons) => {
    const data = await readShopData(await createTestDevice(buildFile({ wasteReasons })));

    const names = data.wasteReasons.map((reason) => reason.name);
    expect(names).toEqual(['Trimmings', 'Overcooking', 'Breakage', 'Other']);
  });

  it.each([
    ['2027-01-05T15:40:00.000Z', '2027-01-05T15:40:00.000Z'],
    ['2031-01-01T00:00:00.000Z', '2027-01-08T09:30:00.000Z'],
  ])('counts a file of %s as exported at %s', async (exportedAt, expected) => {
    const device = await createTestDevice(buildFile({ exportedAt }));

    expect(await getLastExportAt(device.database)).toBe(expected);
  });

  it('keeps a draft with its photo', async () => {
    const device = await createTestDevice();
    const draft: Draft = {
      recordId: createTestId(20),
      kind: 'sweet',
      title: 'Ghevar',
      values: {},
      photoUri: 'draft.jpg',
      recordUpdatedAt: null,
      editedAt: '2027-01-08T14:00:00+05:30',
    };
    await device.files.writeFile('photos', 'draft.jpg', []);
    await saveDraft(device.database, draft);

    await importFile(device, buildFile(), 'replace');

    expect(await listDrafts(device.database)).toEqual([draft]);
    expect(await device.files.listFiles('photos')).toEqual(['draft.jpg']);
  });
});

describe('undo', () => {
  const OTHER_FILE = buildFile({
    currency: '$',
    sweets: [buildFileSweet({ photoBase64: buildPhotoBase64('file'), updatedAt: NEWER })],
    batches: [buildFileBatch({ id: createTestId(12) })],
  });

  it.each(['merge', 'replace'] as const)(
    'restores the rows and photos after a %s',
    async (mode) => {
      const device = await createTestDevice(DEVICE_FILE);
      const expectedData = await readShopData(device);
      await importFile(device, OTHER_FILE, mode);

      await undoImport(device);

      expect(await readShopData(device)).toEqual(expectedData);
    }
  );

  it('can itself be undone', async () => {
    const device = await createTestDevice(DEVICE_FILE);
    const expectedData = await readShopData(device);
    await undoImport(device);

    await undoImport(device);

    expect(await readShopData(device)).toEqual(expectedData);
  });

  it('keeps one snapshot and its photos after repeated imports', async () => {
    const device = await createTestDevice(DEVICE_FILE);

    await importFile(device, OTHER_FILE, 'replace');
    await importFile(device, DEVICE_FILE, 'replace');

    const fileNames = readdirSync(device.databaseDirectory);
    expect(fileNames.filter((name) => !name.startsWith('main'))).toEqual(['snapshot-a.db']);
    expect(await device.files.listFiles('photos')).toHaveLength(2);
  });

  it('does not restore an empty shop from a snapshot whose file is gone', async () => {
    const device = await createTestDevice(DEVICE_FILE);
    await device.sqlite.deleteDatabase((await getSnapshot(device.database))!.databaseName);

    await expect(undoImport(device)).rejects.toThrow('has no file');
  });
});
