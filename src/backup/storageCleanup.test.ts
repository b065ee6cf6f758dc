import { existsSync } from 'node:fs';

import { getSnapshot } from '@/db/backup/snapshots';
import { openDatabase } from '@/db/database';
import { createTestDevice, exportText, importFile, type TestDevice } from '@test/backupDevice';
import { buildFile, buildFileSweet, buildPhotoBase64 } from '@test/backupFiles';
import { NOW } from '@test/builders';

import { cleanUpAtLaunch } from './storageCleanup';

function hasDatabase({ sqlite }: TestDevice, databaseName: string) {
  return existsSync(sqlite.getDatabasePath(databaseName));
}

it('deletes the exports of earlier launches', async () => {
  const device = await createTestDevice();
  await exportText(device);

  await cleanUpAtLaunch(device, NOW);

  expect(await device.files.listFiles('exports')).toEqual([]);
});

it('deletes a photo that nothing refers to', async () => {
  const device = await createTestDevice();
  await device.files.writeFile('photos', 'unused.jpg', []);

  await cleanUpAtLaunch(device, NOW);

  expect(await device.files.listFiles('photos')).toEqual([]);
});

it.each(['staging', 'snapshot-a'])(
  'deletes the database %s of an interrupted import',
  async (name) => {
    const device = await createTestDevice();
    await (await openDatabase(device.sqlite, name)).close();

    await cleanUpAtLaunch(device, NOW);

    expect(hasDatabase(device, name)).toBe(false);
  }
);

it.each([
  ['keeps', '2027-01-15T23:59:00+05:30', true],
  ['deletes', '2027-01-16T00:00:00+05:30', false],
])('%s a snapshot of 8 January and its photo at %s', async (_name, launchTime, isKept) => {
  const sweets = [buildFileSweet({ photoBase64: buildPhotoBase64('old') })];
  const device = await createTestDevice(buildFile({ sweets }));
  await importFile(device, buildFile(), 'replace');

  await cleanUpAtLaunch(device, new Date(launchTime));

  expect((await getSnapshot(device.database)) !== null).toBe(isKept);
  expect(hasDatabase(device, 'snapshot-b')).toBe(isKept);
  expect(await device.files.listFiles('photos')).toHaveLength(Number(isKept));
});
