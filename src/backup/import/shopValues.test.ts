import { listBatchesByDate } from '@/db/batchQueries';
import { getPreferences, savePreferences } from '@/db/preferences';
import { saveSweet } from '@/db/sweets';
import { calculateWasteValue } from '@/lib/wasteValue';
import { createTestDevice, exportText, importFile, readShopData } from '@test/backupDevice';
import { buildFile, buildFileBatch, buildFileSweet, createTestId, NEWER } from '@test/backupFiles';
import { buildWasteEntry, insertTestBatch, insertTestSweet, NOW } from '@test/builders';

/** Builds a file whose sweet and batch have `fields`. */
function buildValuedFile(currency: string | undefined, fields: Record<string, unknown>) {
  return buildFile({
    currency,
    sweets: [buildFileSweet(fields)],
    batches: [buildFileBatch(fields)],
  });
}

async function mergeFile(deviceFile: string, file: string) {
  const device = await createTestDevice(deviceFile);
  const { preview } = await importFile(device, file, 'merge');
  const { sweets, batches, settings } = await readShopData(device);
  const values = [...sweets, ...batches].map((record) => record.unitValue);
  return { omittedCurrency: preview.merge.omittedCurrency, values, settings };
}

it.each(['merge', 'replace'] as const)(
  'keeps 16 pcs at ₹12 worth ₹192 after a new price, an export and a %s',
  async (mode) => {
    const oldDevice = await createTestDevice();
    const sweet = await insertTestSweet(oldDevice.database, { unitValue: 1200 });
    const waste = [buildWasteEntry({ quantity: 16_000 })];
    await insertTestBatch(oldDevice.database, sweet, { waste });
    await saveSweet(oldDevice.database, { ...sweet, unitValue: 1500 }, NOW);
    const newDevice = await createTestDevice();

    await importFile(newDevice, await exportText(oldDevice), mode);

    const batches = await listBatchesByDate(newDevice.database, '2027-01-08');
    expect(batches.map(calculateWasteValue)).toEqual([19_200]);
  }
);

describe('Merge', () => {
  it('keeps the settings that the device has and takes the others', async () => {
    const { settings } = await mergeFile(
      buildFile({ shopName: 'Gupta Sweets' }),
      buildFile({ shopName: 'Roy Sweets', currency: '৳', wasteTargetPct: 4.5 })
    );

    expect(settings).toEqual({ shopName: 'Gupta Sweets', currency: '৳', wasteTarget: 45 });
  });

  it('does not relabel values in the default currency', async () => {
    const { settings } = await mergeFile(
      buildFile({ batches: [buildFileBatch({ unitValue: 12 })] }),
      buildFile({ currency: '$' })
    );

    expect(settings.currency).toBeNull();
  });

  it.each([
    [undefined, '$', '$'],
    ['$', undefined, '₹'],
  ])(
    'keeps the values of a device in %s against newer ones in %s',
    async (own, other, omittedCurrency) => {
      const result = await mergeFile(
        buildValuedFile(own, { unitValue: 12 }),
        buildValuedFile(other, { unitValue: 3, updatedAt: NEWER })
      );

      expect(result).toMatchObject({ values: [1200, 1200], omittedCurrency });
    }
  );

  it('adds records without their values in another currency', async () => {
    const { values } = await mergeFile(
      buildFile({ currency: '₹', sweets: [], batches: [] }),
      buildValuedFile('$', { unitValue: 3 })
    );

    expect(values).toEqual([null, null]);
  });

  it('treats ₹ and no currency as the same', async () => {
    const result = await mergeFile(
      buildValuedFile(undefined, { unitValue: 12 }),
      buildValuedFile('₹', { unitValue: 15.05, updatedAt: NEWER })
    );

    expect(result).toMatchObject({ values: [1505, 1505], omittedCurrency: null });
  });

  it('takes the values and their currency if the device has neither', async () => {
    const result = await mergeFile(
      buildFile(),
      buildValuedFile('$', { unitValue: 3, updatedAt: NEWER })
    );

    expect(result).toMatchObject({ values: [300, 300], settings: { currency: '$' } });
  });

  it('does not apply a value per piece to a newer version in kg', async () => {
    const { values } = await mergeFile(
      buildValuedFile(undefined, { unitValue: 12 }),
      buildValuedFile(undefined, { unit: 'kg', defaultUnit: 'kg', updatedAt: NEWER })
    );

    expect(values).toEqual([null, null]);
  });

  it('does not apply the value of a batch to a newer version of another sweet', async () => {
    const sweetId = createTestId(10);

    const { values } = await mergeFile(
      buildFile({ batches: [buildFileBatch({ unitValue: 12 })] }),
      buildFile({
        sweets: [buildFileSweet({ id: sweetId, name: 'Peda' })],
        batches: [buildFileBatch({ sweetId, updatedAt: NEWER })],
      })
    );

    expect(values).toEqual([null, null, null]);
  });
});

describe('Replace', () => {
  it('warns that it overwrites the shop settings', async () => {
    const device = await createTestDevice(buildFile({ shopName: 'Gupta Sweets', currency: '$' }));

    const { preview } = await importFile(device, buildFile({ wasteTargetPct: 5 }), 'replace');

    expect(preview.replace.overwritesSettings).toBe(true);
  });

  it('takes the shop settings of the file', async () => {
    const device = await createTestDevice(buildFile({ shopName: 'Gupta Sweets', currency: '$' }));

    await importFile(device, buildFile({ wasteTargetPct: 5 }), 'replace');

    expect((await readShopData(device)).settings).toEqual({
      shopName: null,
      currency: null,
      wasteTarget: 50,
    });
  });

  it('does not warn about settings when only the spelling of the default currency differs', async () => {
    const device = await createTestDevice(buildFile({ currency: '₹' }));

    const { preview } = await importFile(device, buildFile(), 'replace');

    expect(preview.replace.overwritesSettings).toBe(false);
  });

  it('keeps the display preferences of the device', async () => {
    const device = await createTestDevice();
    await savePreferences(device.database, { language: 'hi', theme: 'dark' });

    await importFile(device, buildFile(), 'replace');

    expect(await getPreferences(device.database)).toMatchObject({ language: 'hi', theme: 'dark' });
  });

  it('counts a batch that would lose its value as reverted', async () => {
    const device = await createTestDevice(
      buildFile({ batches: [buildFileBatch({ unitValue: 12 })] })
    );

    const { preview } = await importFile(device, buildFile(), 'replace');

    expect(preview.replace.reverted.batches).toBe(1);
  });
});
