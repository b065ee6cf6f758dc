import times from 'lodash/times';

import {
  createTestDevice,
  exportText,
  importFile,
  readShopData,
  undoImport,
} from '@test/backupDevice';
import {
  buildFile,
  buildFileBatch,
  buildFileIngredientRow,
  buildFileSweet,
  buildFileWaste,
  buildPhotoBase64,
  createTestId,
  NEWER,
  OLDER,
} from '@test/backupFiles';
import { GHEE } from '@test/builders';

type FileFields = Parameters<typeof buildFile>[0];

const NO_RECORDS = { sweets: 0, ingredients: 0, wasteReasons: 0, batches: 0 };

async function mergeFile(deviceFields: FileFields, fileFields: FileFields) {
  const device = await createTestDevice(buildFile(deviceFields));
  const result = await importFile(device, buildFile(fileFields), 'merge');
  return { ...result, device, data: await readShopData(device) };
}

/** Builds file fields with one sweet for each entry of `namesBySerialNumber`, and no batches. */
function buildSweets(namesBySerialNumber: Record<number, string>, updatedAt = OLDER): FileFields {
  const sweets = Object.entries(namesBySerialNumber).map(([serialNumber, name]) =>
    buildFileSweet({ id: createTestId(Number(serialNumber)), name, updatedAt })
  );
  return { sweets, batches: [] };
}

it('keeps 4 reasons and 6 ingredients when two fresh installs are merged', async () => {
  const device = await createTestDevice();

  await importFile(device, await exportText(await createTestDevice()), 'merge');

  const { wasteReasons, ingredients } = await readShopData(device);
  expect([wasteReasons.length, ingredients.length]).toEqual([4, 6]);
});

it('keeps the undo of a Replace after a Merge that changes nothing', async () => {
  const device = await createTestDevice(buildFile());
  const fileWithoutBatches = buildFile({ batches: [] });
  await importFile(device, fileWithoutBatches, 'replace');
  await importFile(device, fileWithoutBatches, 'merge');

  await undoImport(device);

  expect((await readShopData(device)).batches).toHaveLength(1);
});

it('previews the names that get a suffix', async () => {
  const { preview } = await mergeFile(buildSweets({ 10: 'Peda' }), buildSweets({ 11: 'Peda' }));

  expect(preview.merge.renames).toMatchObject([{ name: 'Peda (2)' }]);
});

it('adds and updates nothing when the same file is merged twice', async () => {
  const { device } = await mergeFile(buildSweets({ 10: 'Kaju Katli' }), {});

  const { summary } = await importFile(device, buildFile(), 'merge');

  expect(summary).toMatchObject({ added: NO_RECORDS, updated: NO_RECORDS, renames: [] });
});

it('keeps the records that only the device has', async () => {
  const { data } = await mergeFile({}, buildSweets({ 10: 'Peda' }));

  expect(data.sweets.map((sweet) => sweet.name)).toEqual(['Kaju Katli', 'Peda']);
  expect(data.batches).toHaveLength(1);
});

it('reports the same counts in the preview and the summary', async () => {
  const sweets = [buildFileSweet(), buildFileSweet({ id: createTestId(10), name: 'Peda' })];
  const batches = [2, 11, 12].map((serialNumber) =>
    buildFileBatch({ id: createTestId(serialNumber), updatedAt: NEWER })
  );

  const { preview, summary } = await mergeFile({}, { sweets, batches });

  const expectedCounts = {
    added: { ...NO_RECORDS, sweets: 1, batches: 2 },
    updated: { ...NO_RECORDS, batches: 1 },
  };
  expect(preview.merge).toMatchObject(expectedCounts);
  expect(summary).toMatchObject(expectedCounts);
});

it('merges more batches than one statement copies', async () => {
  const batches = times(5200, (index) => buildFileBatch({ id: createTestId(index) }));

  const { data } = await mergeFile({}, { batches });

  expect(data.batches).toHaveLength(5200);
});

describe('the same id on both sides', () => {
  it.each([
    ['newer', NEWER, 'file'],
    ['older', OLDER, 'device'],
    ['equal', '2027-01-02T00:00:00.000Z', 'device'],
    ['missing', undefined, 'device'],
    ['later as text but older', '2027-01-02T05:00:00+05:30', 'device'],
    ['earlier as text but newer', '2027-01-01T20:00:00-05:00', 'file'],
  ])(
    'with an updatedAt that is %s (%s) keeps the version of the %s',
    async (_name, updatedAt, expected) => {
      const { data } = await mergeFile(
        {
          sweets: [buildFileSweet({ description: 'device' })],
          batches: [buildFileBatch({ notes: 'device' })],
        },
        {
          sweets: [buildFileSweet({ description: 'file', updatedAt })],
          batches: [buildFileBatch({ notes: 'file', updatedAt })],
        }
      );

      expect(data).toMatchObject({
        sweets: [{ description: expected }],
        batches: [{ notes: expected }],
      });
    }
  );

  it('takes a newer ingredient', async () => {
    const ingredients = [{ ...GHEE, name: 'Desi ghee', archived: true, updatedAt: NEWER }];

    const { data } = await mergeFile({}, { ingredients });

    expect(data.ingredients).toContainEqual(ingredients[0]);
  });

  it('takes a newer batch with all its rows', async () => {
    const storedRows = { waste: [buildFileWaste()], ingredients: [buildFileIngredientRow()] };
    const waste = [buildFileWaste({ id: createTestId(10), quantity: 5 })];

    const { data } = await mergeFile(
      { batches: [buildFileBatch(storedRows)] },
      { batches: [buildFileBatch({ waste, updatedAt: NEWER })] }
    );

    expect(data.batches).toMatchObject([
      { waste: [{ id: createTestId(10), quantity: 5000 }], ingredients: [] },
    ]);
  });

  it.each([
    ['keeps the photo if the newer sweet has none', null, buildPhotoBase64('device')],
    ['takes the photo of the newer sweet', buildPhotoBase64('file'), buildPhotoBase64('file')],
  ])('%s', async (_name, photoBase64, expectedPhoto) => {
    const { data } = await mergeFile(
      { sweets: [buildFileSweet({ photoBase64: buildPhotoBase64('device') })] },
      { sweets: [buildFileSweet({ photoBase64, updatedAt: NEWER })] }
    );

    expect(data.sweets).toMatchObject([{ photoBase64: expectedPhoto, updatedAt: NEWER }]);
  });
});

describe('a row id that another batch of the device uses', () => {
  const rows = { waste: [buildFileWaste()], ingredients: [buildFileIngredientRow()] };
  const mergeCollidingRows = () =>
    mergeFile(
      { batches: [buildFileBatch(rows)] },
      { batches: [buildFileBatch({ id: createTestId(10), ...rows })] }
    );

  it('leaves both batches with their rows', async () => {
    const { data } = await mergeCollidingRows();

    const expectedRows = { waste: [{ quantity: 16_000 }], ingredients: [{ amount: 1500 }] };
    expect(data.batches).toMatchObject([expectedRows, expectedRows]);
  });

  it('is replaced by an id that can be imported again', async () => {
    const { device, data } = await mergeCollidingRows();

    const otherDevice = await createTestDevice(await exportText(device));

    expect(await readShopData(otherDevice)).toEqual(data);
  });
});

describe('the same name with another id', () => {
  it.each([
    [{ 1: 'Peda' }, { 2: 'Peda' }, 'Peda (2)'],
    [{ 1: 'Peda', 2: 'Peda (2)' }, { 3: 'Peda' }, 'Peda (3)'],
    [{ 1: 'Peda' }, { 2: 'Peda', 3: 'Peda (2)' }, 'Peda (3)'],
    [{ 1: 'Éclair' }, { 2: 'e\u0301clair ' }, 'éclair (2)'],
    [{}, { 1: 'Peda', 2: 'PEDA' }, 'PEDA (2)'],
    [{ 1: '🍬'.repeat(60) }, { 2: '🍬'.repeat(60) }, `${'🍬'.repeat(56)} (2)`],
  ])('on a device with %j renames one of %j to %s', async (deviceNames, fileNames, name) => {
    const { summary, data } = await mergeFile(buildSweets(deviceNames), buildSweets(fileNames));

    expect(summary.renames).toMatchObject([{ name }]);
    expect(data.sweets.map((sweet) => sweet.name)).toContain(name);
  });

  it('renames ingredients and reasons too', async () => {
    const ingredients = [{ id: createTestId(10), name: 'ghee', defaultUnit: 'g', archived: false }];
    const wasteReasons = [{ id: createTestId(11), label: 'Other', archived: false }];

    const { summary } = await mergeFile({}, { ingredients, wasteReasons });

    expect(summary.renames.map((rename) => rename.name)).toEqual(['ghee (2)', 'Other (2)']);
  });

  it('swaps two names without a suffix', async () => {
    const { data } = await mergeFile(
      buildSweets({ 1: 'Barfi', 2: 'Peda' }),
      buildSweets({ 1: 'Peda', 2: 'Barfi' }, NEWER)
    );

    expect(data.sweets).toMatchObject([
      { id: createTestId(2), name: 'Barfi' },
      { id: createTestId(1), name: 'Peda' },
    ]);
  });
});
