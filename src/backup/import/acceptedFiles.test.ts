import { readFileSync } from 'node:fs';

import { queryBatches } from '@/db/batchQueries';
import {
  createPickedFile,
  createTestDevice,
  importFile,
  readShopData,
  runImport,
} from '@test/backupDevice';
import {
  buildFile,
  buildFileBatch,
  buildFileSweet,
  buildFileWaste,
  buildPhotoBase64,
  createTestId,
} from '@test/backupFiles';
import { createTestDatabase } from '@test/database';
import { insertMonthFixture } from '@test/monthFixture';

const MONTH_TEXT = readFileSync('test/fixtures/backup-month.json', 'utf8');
const MONTH = JSON.parse(MONTH_TEXT);

async function readImportedData(content: string) {
  return readShopData(await createTestDevice(content));
}

async function readImportedBatch(overrides: Record<string, unknown>) {
  const { batches } = await readImportedData(buildFile({ batches: [buildFileBatch(overrides)] }));
  return batches[0]!;
}

describe('a file with only the required fields', () => {
  it('imports every batch of the month', async () => {
    const expectedDatabase = await createTestDatabase();
    await insertMonthFixture(expectedDatabase);

    const { batches } = await readImportedData(MONTH_TEXT);

    expect(batches).toHaveLength(84);
    expect(batches).toEqual(await queryBatches(expectedDatabase, 'ORDER BY batch.id', []));
  });

  it('imports the photo byte for byte', async () => {
    const { sweets } = await readImportedData(MONTH_TEXT);

    const kajuKatli = sweets.find((sweet) => sweet.name === 'Kaju Katli');
    expect(kajuKatli?.photoBase64).toBe(MONTH.sweets[0].photoBase64);
  });
});

describe('an equivalent serialization', () => {
  it.each([
    ['a BOM', `\ufeff${MONTH_TEXT}`],
    ['indentation', JSON.stringify(MONTH, null, 2)],
    ['CRLF', `${JSON.stringify(MONTH, null, '\t')}\n`.replaceAll('\n', '\r\n')],
    ['another key order', JSON.stringify(Object.fromEntries(Object.entries(MONTH).reverse()))],
    ['unknown fields', JSON.stringify({ app: { batches: [1] }, tags: ['sweets'], ...MONTH })],
    [
      'upper-case ids',
      MONTH_TEXT.replace(/"id":"[^"]+"/g, (text) => `"id"${text.slice(4).toUpperCase()}`),
    ],
  ])('with %s imports as the clean file does', async (_name, content) => {
    expect(await readImportedData(content)).toEqual(await readImportedData(MONTH_TEXT));
  });

  it('imports under the name backup.bin', async () => {
    const device = await createTestDevice();
    const file = createPickedFile(device.files, MONTH_TEXT, 'backup.bin');

    const { summary } = await runImport(device, { kind: 'file', file }, 'merge');

    expect(summary.added).toEqual({ sweets: 12, ingredients: 5, wasteReasons: 0, batches: 84 });
  });
});

describe('fields', () => {
  it('ignores photoUri', async () => {
    const sweets = [buildFileSweet({ photoUri: '../SQLite/main.db' })];

    const data = await readImportedData(buildFile({ sweets }));

    expect(data.sweets[0]?.photoBase64).toBeNull();
  });

  it('ignores the batchId of a nested row', async () => {
    const batch = await readImportedBatch({
      waste: [buildFileWaste({ batchId: createTestId(99) })],
    });

    expect(batch.waste).toHaveLength(1);
  });

  it.each([null, undefined])('reads a description, notes and note of %s as empty', async (text) => {
    const sweets = [buildFileSweet({ description: text })];
    const batches = [buildFileBatch({ notes: text, waste: [buildFileWaste({ note: text })] })];

    expect(await readImportedData(buildFile({ sweets, batches }))).toMatchObject({
      sweets: [{ description: '' }],
      batches: [{ notes: '', waste: [{ note: '' }] }],
    });
  });

  it('accepts waste of 0.1 and 0.2 kg from 0.3 kg', async () => {
    const waste = [
      buildFileWaste({ quantity: 0.1 }),
      buildFileWaste({ id: createTestId(10), quantity: 0.2 }),
    ];

    expect(await readImportedBatch({ unit: 'kg', quantityProduced: 0.3, waste })).toMatchObject({
      quantityProduced: 300,
      waste: [{ quantity: 100 }, { quantity: 200 }],
    });
  });
});

describe('times on a device in India', () => {
  it.each([
    ['2027-01-07T23:30:00', '2027-01-07T23:30:00+05:30'],
    ['2027-01-07T19:00:00Z', '2027-01-08T00:30:00+05:30'],
    ['2027-01-07T23:30:00-05:00', '2027-01-07T23:30:00-05:00'],
    ['2027-01-07T23:30:00+00:00', '2027-01-07T23:30:00+00:00'],
    ['2027-01-07 23:30', '2027-01-07T23:30:00+05:30'],
    ['2027-01-07T23:30:15.250+0545', '2027-01-07T23:30:15+05:45'],
  ])('stores producedAt %s as %s', async (producedAt, expected) => {
    expect((await readImportedBatch({ producedAt })).producedAt).toBe(expected);
  });

  it.each([
    ['2027-01-08T00:30:00+05:30', '2027-01-07T19:00:00.000Z'],
    ['2027-01-07T19:00:00', '2027-01-07T19:00:00.000Z'],
    ['2027-01-07T19:00:01.001Z', '2027-01-07T19:00:01.001Z'],
    ['1970-01-01T00:00:01.001Z', '1970-01-01T00:00:01.001Z'],
  ])('stores updatedAt %s as %s', async (updatedAt, expected) => {
    expect((await readImportedBatch({ updatedAt })).updatedAt).toBe(expected);
  });

  it('imports a batch from the future and counts it in the preview', async () => {
    const batches = [
      buildFileBatch({ producedAt: '2027-01-08T15:00:00+05:30' }),
      buildFileBatch({ id: createTestId(10), producedAt: '2027-01-08T10:00:00+00:00' }),
    ];

    const result = await importFile(await createTestDevice(), buildFile({ batches }), 'merge');

    expect(result.preview.futureBatchCount).toBe(1);
    expect(result.summary.added.batches).toBe(2);
  });
});

describe('photos', () => {
  const photoBase64: string = MONTH.sweets[0].photoBase64;

  it.each([
    ['a character outside base64', `${photoBase64.slice(0, 99)}*${photoBase64.slice(100)}`],
    ['padding in the middle', `${photoBase64.slice(0, 99)}=${photoBase64.slice(100)}`],
    ['a missing end', photoBase64.slice(0, 4000)],
    ['no JPEG', Buffer.from('plain text').toString('base64')],
    ['a number', 12],
  ])('imports a sweet without its photo that has %s', async (_name, damagedPhoto) => {
    const device = await createTestDevice();
    const sweets = [buildFileSweet({ photoBase64: damagedPhoto })];

    const { preview } = await importFile(device, buildFile({ sweets }), 'merge');

    expect(preview.damagedPhotoCount).toBe(1);
    expect((await readShopData(device)).sweets).toMatchObject([{ photoBase64: null }]);
  });

  it('imports base64 that is wrapped in lines', async () => {
    const sweets = [buildFileSweet({ photoBase64: photoBase64.replace(/.{76}/g, '$&\r\n') })];

    expect((await readImportedData(buildFile({ sweets }))).sweets).toMatchObject([{ photoBase64 }]);
  });

  it('imports a JPEG that has bytes after its end marker', async () => {
    const trailer = Buffer.from([0x00, 0xd9, 0x00]).toString('base64');
    const sweet = { photoBase64: buildPhotoBase64('ab') + trailer };

    const data = await readImportedData(buildFile({ sweets: [buildFileSweet(sweet)] }));

    expect(data.sweets).toMatchObject([sweet]);
  });
});
