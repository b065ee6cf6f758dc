// Version 1.0.0 wrote both fixtures from one shop. Never regenerate them: add a migration instead.
import { copyFileSync, readFileSync } from 'node:fs';

import { listBatchesInRange } from '@/db/batchQueries';
import { MAIN_DATABASE_NAME, openDatabase } from '@/db/database';
import { sumWasteValues } from '@/lib/wasteValue';
import { calculateUnitTotals } from '@/lib/yield';
import { createTestDevice, readShopData, runImport, type TestDevice } from '@test/backupDevice';
import { NOW } from '@test/builders';

const DATABASE_PATH = 'test/fixtures/frozen-schema-1.db';
const BACKUP_TEXT = readFileSync('test/fixtures/frozen-backup-1.json', 'utf8');

async function openFrozenDatabase(): Promise<TestDevice> {
  const device = await createTestDevice();
  await device.database.close();
  copyFileSync(DATABASE_PATH, device.sqlite.getDatabasePath(MAIN_DATABASE_NAME));
  return { ...device, database: await openDatabase(device.sqlite) };
}

async function restoreFrozenSnapshot(): Promise<TestDevice> {
  const device = await createTestDevice();
  const snapshot = { databaseName: 'frozen', createdAt: NOW.toISOString() };
  copyFileSync(DATABASE_PATH, device.sqlite.getDatabasePath(snapshot.databaseName));
  await runImport(device, { kind: 'snapshot', snapshot }, 'replace');
  return device;
}

function listBatches({ database }: TestDevice) {
  return listBatchesInRange(database, { startDate: '2027-01-07', endDate: '2027-01-08' });
}

describe.each([
  ['a schema 1 database', openFrozenDatabase],
  ['a schema 1 snapshot', restoreFrozenSnapshot],
  ['a schema 1 backup file', () => createTestDevice(BACKUP_TEXT)],
])('%s', (_name, openDevice) => {
  it('keeps its totals', async () => {
    expect(calculateUnitTotals(await listBatches(await openDevice()))).toMatchObject([
      { unit: 'kg', produced: 1005, totalWaste: 100, wastePermille: 100 },
      { unit: 'pcs', produced: 200_000, totalWaste: 16_000, wastePermille: 80 },
      { unit: 'box', produced: 16_000, totalWaste: 1000, wastePermille: 63 },
    ]);
  });

  it('keeps the value of its waste', async () => {
    expect(sumWasteValues(await listBatches(await openDevice()))).toEqual({
      value: 19_200,
      unvaluedBatchCount: 2,
    });
  });

  it('keeps the rows and notes of a batch', async () => {
    const { batches } = await readShopData(await openDevice());

    expect(batches[0]).toMatchObject({
      producedAt: '2027-01-08T14:40:00+05:30',
      notes: 'Wedding order.',
      ingredients: [{ amount: 1500 }, { amount: 2250 }],
      waste: [{ quantity: 10_000, note: 'Tray slipped' }, { quantity: 6000 }],
    });
  });

  it('keeps its sweets', async () => {
    expect((await readShopData(await openDevice())).sweets).toMatchObject([
      { name: 'Ghevar', archived: true },
      { name: 'Kaju Katli', unitValue: 1500 },
      { name: 'मूँग दाल हलवा', defaultUnit: 'kg' },
    ]);
  });

  it('keeps its shop settings', async () => {
    expect((await readShopData(await openDevice())).settings).toEqual({
      shopName: 'Gupta Mishthan Bhandar',
      currency: 'Rs',
      wasteTarget: 45,
    });
  });
});

it('migrates a schema 1 database to the schema of a fresh install', async () => {
  const readSchema = ({ database }: TestDevice) =>
    database.query('SELECT name, sql FROM sqlite_schema ORDER BY name');

  expect(await readSchema(await openFrozenDatabase())).toEqual(
    await readSchema(await createTestDevice())
  );
});
