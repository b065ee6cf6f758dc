import { readdirSync } from 'node:fs';

import times from 'lodash/times';

import {
  createPickedFile,
  createTestDevice,
  importFile,
  readShopData,
  runImport,
  type TestDevice,
} from '@test/backupDevice';
import {
  BATCH_ID,
  buildFile,
  buildFileBatch,
  buildFileIngredientRow,
  buildFileSweet,
  buildFileWaste,
  buildPhotoBase64,
  createTestId,
  SWEET_ID,
} from '@test/backupFiles';

import type { FileProblem } from '../file/errors';

const UNKNOWN_ID = createTestId(99);
const MEGABYTE = 1024 * 1024;

const FILE_SWEETS = [buildFileSweet({ name: 'Peda', photoBase64: buildPhotoBase64('file') })];
const VALID_FILE = buildFile({ sweets: FILE_SWEETS });

function createShopDevice() {
  return createTestDevice(
    buildFile({ sweets: [buildFileSweet({ photoBase64: buildPhotoBase64('device') })] })
  );
}

async function readStorage(device: TestDevice) {
  return {
    data: await readShopData(device),
    photoFileNames: await device.files.listFiles('photos'),
    databaseFileNames: readdirSync(device.databaseDirectory),
  };
}

async function expectRefusal(content: string | Uint8Array, problem: FileProblem) {
  const device = await createShopDevice();
  const expectedStorage = await readStorage(device);

  await expect(importFile(device, content, 'replace')).rejects.toMatchObject({ problem });

  expect(await readStorage(device)).toEqual(expectedStorage);
}

function nestArrays(depth: number): unknown {
  return JSON.parse('['.repeat(depth) + ']'.repeat(depth));
}

describe('a file that is not a backup', () => {
  it.each<[string, string | Uint8Array, FileProblem]>([
    ['a PDF', '%PDF-1.7\n1 0 obj', { code: 'notJson' }],
    ['an empty file', '', { code: 'empty' }],
    ['half a file', VALID_FILE.slice(0, VALID_FILE.length / 2), { code: 'truncated' }],
    ['a file without its last byte', VALID_FILE.slice(0, -1), { code: 'truncated' }],
    ['two files in one', VALID_FILE + VALID_FILE, { code: 'notJson' }],
    [
      'Latin-1 text',
      Buffer.from(buildFile({ shopName: 'Café Roy' }), 'latin1'),
      { code: 'notJson' },
    ],
    ['[]', '[]', { code: 'wrongFormat' }],
    ['{}', '{}', { code: 'wrongFormat' }],
    ['a wrong format', buildFile({ format: 'recipes' }), { code: 'wrongFormat' }],
    ['a newer schemaVersion', buildFile({ schemaVersion: 2 }), { code: 'newerVersion' }],
    [
      'schemaVersion 0',
      buildFile({ schemaVersion: 0 }),
      { code: 'outOfRange', field: 'schemaVersion' },
    ],
    [
      'no batches array',
      buildFile({ batches: undefined }),
      { code: 'missingField', field: 'batches' },
    ],
    [
      'batches as an object',
      buildFile({ batches: { a: buildFileBatch() } }),
      { code: 'missingField', field: 'batches' },
    ],
    [
      'a target of 101%',
      buildFile({ wasteTargetPct: 101 }),
      { code: 'outOfRange', field: 'wasteTargetPct' },
    ],
  ])('refuses %s and changes nothing', (_name, content, problem) =>
    expectRefusal(content, problem)
  );

  it('reports a newer schemaVersion that follows records of that version', () => {
    const batches = times(50, () => buildFileBatch({ unit: 'dozen' }));
    const content = JSON.stringify({ batches, format: 'sweet-batch-log', schemaVersion: 2 });

    return expectRefusal(content, { code: 'newerVersion' });
  });
});

describe('an invalid last batch', () => {
  const lastWaste = (overrides: object) => [buildFileWaste({ id: createTestId(11), ...overrides })];

  it.each<[string, object, FileProblem]>([
    [
      'an unknown sweetId',
      { sweetId: UNKNOWN_ID },
      { code: 'unknownReference', field: 'sweetId', value: UNKNOWN_ID },
    ],
    [
      'an unknown reasonId',
      { waste: lastWaste({ reasonId: UNKNOWN_ID }) },
      { code: 'unknownReference', field: 'reasonId' },
    ],
    [
      'an unknown ingredientId',
      { ingredients: [buildFileIngredientRow({ ingredientId: UNKNOWN_ID })] },
      { code: 'unknownReference', field: 'ingredientId' },
    ],
    ['a duplicate id', { id: BATCH_ID }, { code: 'duplicateId', value: BATCH_ID }],
    ['a duplicate id in upper case', { id: BATCH_ID.toUpperCase() }, { code: 'duplicateId' }],
    ['a duplicate row id', { waste: [buildFileWaste()] }, { code: 'duplicateId' }],
    [
      'waste above produced',
      { waste: lastWaste({ quantity: 201 }) },
      { code: 'wasteAboveProduced' },
    ],
    ['12.5 pcs', { quantityProduced: 12.5 }, { code: 'notWhole', field: 'quantityProduced' }],
    [
      'waste of 0.5 pcs',
      { waste: lastWaste({ quantity: 0.5 }) },
      { code: 'notWhole', field: 'waste[0].quantity' },
    ],
    ['1.2345 kg', { unit: 'kg', quantityProduced: 1.2345 }, { code: 'tooPrecise' }],
    ['0 pcs', { quantityProduced: 0 }, { code: 'outOfRange' }],
    ['-4 pcs', { quantityProduced: -4 }, { code: 'outOfRange' }],
    ['a million pcs', { quantityProduced: 1e6 }, { code: 'outOfRange' }],
    ['a quantity as text', { quantityProduced: '1,200' }, { code: 'notANumber' }],
    ['an unknown unit', { unit: 'dozen' }, { code: 'invalidValue', field: 'unit' }],
    ['month 13', { producedAt: '2027-13-01T10:00:00' }, { code: 'invalidDate' }],
    ['30 February', { updatedAt: '2027-02-30T10:00:00.000Z' }, { code: 'invalidDate' }],
    ['a date without a time', { producedAt: '2027-01-01' }, { code: 'invalidDate' }],
    ['no waste array', { waste: undefined }, { code: 'missingField', field: 'waste' }],
    ['501 characters of notes', { notes: '🍬'.repeat(501) }, { code: 'textTooLong', limit: 500 }],
    [
      '101 rows',
      { waste: times(101, () => buildFileWaste()) },
      { code: 'tooManyRows', limit: 100 },
    ],
  ])('refuses %s and names the record', (_name, overrides, problem) => {
    const batches = [
      buildFileBatch({ waste: [buildFileWaste()] }),
      buildFileBatch({ id: createTestId(10), ...overrides }),
    ];

    return expectRefusal(buildFile({ sweets: FILE_SWEETS, batches }), {
      ...problem,
      record: { collection: 'batches', position: 2 },
    });
  });

  it('refuses text that is not JSON and names the record', () => {
    const batches = [buildFileBatch(), buildFileBatch({ quantityProduced: 777 })];

    return expectRefusal(buildFile({ batches }).replace('777', 'NaN'), {
      code: 'damagedRecord',
      record: { collection: 'batches', position: 2 },
    });
  });

  it('refuses the id of a batch that is 1,500 records earlier', () => {
    const batches = times(1501, (index) => buildFileBatch({ id: createTestId(index % 1500) }));

    return expectRefusal(buildFile({ batches }), {
      code: 'duplicateId',
      record: { collection: 'batches', position: 1501 },
    });
  });
});

describe('an invalid sweet', () => {
  it.each<[string, unknown, FileProblem]>([
    ['the id ../x', buildFileSweet({ id: '../x' }), { code: 'invalidId', value: '../x' }],
    ['a duplicate id', buildFileSweet(), { code: 'duplicateId', value: SWEET_ID }],
    ['a blank name', buildFileSweet({ name: ' ' }), { code: 'missingField', field: 'name' }],
    ['a 61-character name', buildFileSweet({ name: 'a'.repeat(61) }), { code: 'textTooLong' }],
    ['null', null, { code: 'notAnObject' }],
  ])('refuses %s and names the record', (_name, sweet, problem) =>
    expectRefusal(buildFile({ sweets: [...FILE_SWEETS, sweet] }), {
      ...problem,
      record: { collection: 'sweets', position: 2 },
    })
  );
});

describe('limits', () => {
  it('refuses a file over 1 GB without reading it', async () => {
    const device = await createTestDevice();
    const readChunks = jest.spyOn(device.files, 'readChunks');
    const file = { ...createPickedFile(device.files, VALID_FILE), byteCount: 1024 * MEGABYTE + 1 };

    await expect(runImport(device, { kind: 'file', file }, 'merge')).rejects.toMatchObject({
      problem: { code: 'fileTooLarge' },
    });
    expect(readChunks).not.toHaveBeenCalled();
  });

  it('refuses a value over 16 MB before it ends', () =>
    expectRefusal(`{"comment":"${'a'.repeat(16 * MEGABYTE + 1)}`, { code: 'valueTooLarge' }));

  it('refuses nesting of 33 levels', () =>
    expectRefusal(buildFile({ extra: nestArrays(32) }), { code: 'nestingTooDeep', limit: 32 }));

  it('accepts nesting of 32 levels', async () => {
    const device = await createTestDevice(buildFile({ extra: nestArrays(31) }));

    expect((await readShopData(device)).batches).toHaveLength(1);
  });
});

describe('the picked file', () => {
  it('is refused if it cannot be read', async () => {
    const file = { uri: 'file:///gone.json', name: 'gone.json', byteCount: 10 };

    await expect(
      runImport(await createTestDevice(), { kind: 'file', file }, 'merge')
    ).rejects.toMatchObject({ problem: { code: 'unreadable' } });
  });

  it('is deleted from the cache after the import', async () => {
    const device = await createTestDevice();
    const file = createPickedFile(device.files, VALID_FILE);

    await runImport(device, { kind: 'file', file }, 'merge');

    expect(device.files.getContent(file.uri)).toBeUndefined();
  });
});

describe('cancelling', () => {
  it('changes nothing during validation', async () => {
    const device = await createShopDevice();
    const expectedStorage = await readStorage(device);
    const controller = new AbortController();
    const options = { signal: controller.signal, onProgress: () => controller.abort() };

    await expect(importFile(device, VALID_FILE, 'replace', options)).rejects.toThrow('aborted');

    expect(await readStorage(device)).toEqual(expectedStorage);
  });

  it('changes nothing at the preview', async () => {
    const device = await createShopDevice();
    const expectedStorage = await readStorage(device);
    const options = { chooseMode: () => Promise.reject(new Error('cancelled')) };

    await expect(importFile(device, VALID_FILE, 'replace', options)).rejects.toThrow('cancelled');

    expect(await readStorage(device)).toEqual(expectedStorage);
  });
});
