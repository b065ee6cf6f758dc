import noop from 'lodash/noop';
import times from 'lodash/times';

import { getLastExportAt } from '@/db/backup/exportQueries';
import { deleteBatch } from '@/db/batchMutations';
import type { SharingService } from '@/services/types';
import { buildOperationOptions, createTestDevice, exportText } from '@test/backupDevice';
import {
  buildFile,
  buildFileBatch,
  buildFileIngredientRow,
  buildFileSweet,
  buildFileWaste,
  buildPhotoBase64,
  createTestId,
} from '@test/backupFiles';
import { GHEE, insertTestSweet, TRIMMINGS } from '@test/builders';

import { exportBackup } from './exportBackup';
import { shareBackup } from './shareBackup';

function createBusyDevice() {
  const batches = times(1000, (index) => buildFileBatch({ id: createTestId(index) }));
  return createTestDevice(buildFile({ batches }));
}

afterEach(() => jest.restoreAllMocks());

describe('exportBackup', () => {
  it('writes the documented format', async () => {
    const sweet = buildFileSweet({ description: 'काजू', photoBase64: buildPhotoBase64('a') });
    const batch = buildFileBatch({
      unit: 'kg',
      quantityProduced: 1.005,
      notes: '',
      ingredients: [buildFileIngredientRow()],
      waste: [buildFileWaste({ quantity: 0.1, note: 'Tray slipped' })],
    });
    const device = await createTestDevice(buildFile({ sweets: [sweet], batches: [batch] }));
    const seedFields = { archived: false, updatedAt: '1970-01-01T00:00:00.000Z' };

    expect(JSON.parse(await exportText(device))).toEqual({
      format: 'sweet-batch-log',
      schemaVersion: 1,
      exportedAt: '2027-01-08T09:30:00.000Z',
      sweets: [sweet],
      ingredients: expect.arrayContaining([{ ...GHEE, ...seedFields }]),
      wasteReasons: expect.arrayContaining([
        { id: TRIMMINGS.id, label: 'Trimmings', builtIn: true, ...seedFields },
      ]),
      batches: [batch],
    });
  });

  it('names the file after the local date', async () => {
    const options = buildOperationOptions({ now: new Date('2027-01-08T00:30:00+05:30') });

    const { fileName } = await exportBackup(await createTestDevice(), options);

    expect(fileName).toBe('batch-log-2027-01-08.json');
  });

  it('writes null for a missing photo', async () => {
    const device = await createTestDevice();
    await insertTestSweet(device.database, { photoUri: 'missing.jpg' });

    expect(JSON.parse(await exportText(device)).sweets).toMatchObject([{ photoBase64: null }]);
  });

  it('writes null for an unreadable photo', async () => {
    const device = await createTestDevice();
    await insertTestSweet(device.database, { photoUri: 'unreadable.jpg' });
    jest.spyOn(device.files, 'readBase64').mockRejectedValue(new Error('I/O error'));
    jest.spyOn(console, 'warn').mockImplementation(noop);

    expect(JSON.parse(await exportText(device)).sweets).toMatchObject([{ photoBase64: null }]);
  });

  it('is not affected by a write that starts during the export', async () => {
    const device = await createBusyDevice();
    let deletion: Promise<unknown> | undefined;
    const onProgress = () => {
      deletion ??= deleteBatch(device.database, createTestId(999));
    };

    const { uri } = await exportBackup(device, buildOperationOptions({ onProgress }));
    await deletion;

    expect(JSON.parse(String(device.files.getContent(uri))).batches).toHaveLength(1000);
  });

  it('reports progress after each page of batches', async () => {
    const onProgress = jest.fn();

    await exportBackup(await createBusyDevice(), buildOperationOptions({ onProgress }));

    expect(onProgress.mock.calls.flat()).toEqual([0.25, 0.5, 0.75, 1]);
  });

  it('leaves no partial file when it is cancelled', async () => {
    const device = await createBusyDevice();
    const controller = new AbortController();
    const options = buildOperationOptions({
      signal: controller.signal,
      onProgress: () => controller.abort(),
    });

    await expect(exportBackup(device, options)).rejects.toThrow('aborted');

    expect(await device.files.listFiles('exports')).toEqual([]);
  });
});

describe('shareBackup', () => {
  it.each<[string, string | null, SharingService['shareFile']]>([
    ['opens', '2027-01-08T09:30:00.000Z', async () => 'opened'],
    ['is unavailable', null, async () => 'unavailable'],
    ['fails', null, () => Promise.reject(new Error('No activity'))],
  ])('when the share sheet %s, leaves lastExportAt %s', async (_name, expected, shareFile) => {
    const device = await createTestDevice();
    const file = await exportBackup(device, buildOperationOptions());
    jest.spyOn(console, 'warn').mockImplementation(noop);

    await shareBackup(device.database, { shareFile, shareText: jest.fn() }, file);

    expect(await getLastExportAt(device.database)).toBe(expected);
  });
});
