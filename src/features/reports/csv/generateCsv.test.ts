import groupBy from 'lodash/groupBy';
import mapValues from 'lodash/mapValues';
import round from 'lodash/round';
import sumBy from 'lodash/sumBy';
import Papa from 'papaparse';

import type { Database } from '@/db/database';
import { buildWasteEntry, insertTestBatch, insertTestSweet } from '@test/builders';
import { createTestDatabase } from '@test/database';
import { TEST_LOCALE } from '@test/fakes/testServices';
import { EXPECTED_MONTH, insertMonthFixture } from '@test/monthFixture';
import {
  collectValues,
  createTestReportContext,
  insertIdenticalBatches,
  insertSweetWithBatch,
  LAST_30_DAYS,
} from '@test/reports';

import type { CsvKind } from './csvTables';
import { generateCsv } from './generateCsv';

type CsvRecord = Record<string, string>;

let database: Database;

beforeEach(async () => {
  database = await createTestDatabase();
});

function generateChunks(kind: CsvKind, context = createTestReportContext()) {
  return collectValues(generateCsv(database, { kind, range: LAST_30_DAYS }, context));
}

async function generateText(kind: CsvKind, context = createTestReportContext()) {
  return (await generateChunks(kind, context)).map((chunk) => chunk.text).join('');
}

async function generateRecords(kind: CsvKind, context = createTestReportContext()) {
  const text = await generateText(kind, context);
  return Papa.parse<CsvRecord>(text, { header: true, skipEmptyLines: true }).data;
}

it('writes a byte order mark, the headings and one line for each batch', async () => {
  const { id } = await insertSweetWithBatch(database);

  expect(await generateText('batches')).toBe(
    '\ufeffDate,Time,Sweet,Unit,Produced,Waste,Net yield,Waste %,Notes,Batch ID\r\n' +
      `2027-01-08,14:40:00,Kaju Katli,pcs,200,16,184,8,,${id}\r\n`
  );
});

it('writes one line for each waste entry', async () => {
  const { id } = await insertSweetWithBatch(database);

  expect(await generateText('waste')).toBe(
    '\ufeffDate,Time,Sweet,Reason,Waste,Unit,Notes,Batch ID\r\n' +
      `2027-01-08,14:40:00,Kaju Katli,Breakage,10,pcs,,${id}\r\n` +
      `2027-01-08,14:40:00,Kaju Katli,Trimmings,6,pcs,,${id}\r\n`
  );
});

it('writes each ingredient in its own unit and in its base unit', async () => {
  const { id } = await insertSweetWithBatch(database);

  expect(await generateText('ingredients')).toBe(
    '\ufeffDate,Time,Sweet,Ingredient,Amount,Unit,Amount for totals,Unit for totals,Batch ID\r\n' +
      `2027-01-08,14:40:00,Kaju Katli,Ghee,1.5,kg,1500,g,${id}\r\n`
  );
});

it('generates one chunk for each page of batches', async () => {
  await insertIdenticalBatches(database, 501);

  const chunks = await generateChunks('batches');

  expect(chunks.map((chunk) => chunk.completedBatchCount)).toEqual([0, 250, 500, 501]);
});

it('writes no empty line for a page without waste', async () => {
  await insertIdenticalBatches(database, 1);

  expect(await generateText('waste')).toMatch(/Batch ID\r\n$/);
});

it('leaves the value cells of a batch without a value empty', async () => {
  await insertSweetWithBatch(database, { unitValue: 1200 });
  await insertSweetWithBatch(database, { name: 'Peda' });

  expect(await generateRecords('batches')).toMatchObject([
    { 'Value per unit (₹)': '12', 'Waste value (₹)': '192' },
    { 'Value per unit (₹)': '', 'Waste value (₹)': '' },
  ]);
});

it("rounds the values of waste entries so that they add up to their batch's", async () => {
  const sweet = await insertTestSweet(database, { defaultUnit: 'kg', unitValue: 45_500 });
  await insertTestBatch(database, sweet, {
    waste: [buildWasteEntry({ quantity: 1 }), buildWasteEntry({ quantity: 1 })],
  });

  const records = await generateRecords('waste');

  expect(records.map((record) => record['Waste value (₹)'])).toEqual(['0.46', '0.45']);
});

it.each([
  ['.', ',kg,123456.005,0,123456.005,'],
  [',', ';kg;123456,005;0;123456,005;'],
] as const)(
  'writes plain numbers for the decimal separator "%s"',
  async (decimalSeparator, expected) => {
    const sweet = await insertTestSweet(database, { defaultUnit: 'kg' });
    await insertTestBatch(database, sweet, { quantityProduced: 123_456_005 });
    const context = createTestReportContext({}, { ...TEST_LOCALE, decimalSeparator });

    expect(await generateText('batches', context)).toContain(expected);
  }
);

it.each([
  ['=1+1', `"'=1+1"`],
  ['+91 Peda', `"'+91 Peda"`],
  ['-Peda', `"'-Peda"`],
  ['@Peda', `"'@Peda"`],
  ['<b>Peda</b>', '<b>Peda</b>'],
  ['काजू, "special"', '"काजू, ""special"""'],
])('keeps the name %s as text in each kind of file', async (name, expectedField) => {
  await insertSweetWithBatch(database, { name });

  for (const kind of ['batches', 'waste', 'ingredients'] as const) {
    expect(await generateText(kind)).toContain(`14:40:00,${expectedField},`);
  }
});

it('escapes a formula in notes of several lines', async () => {
  await insertTestBatch(database, await insertTestSweet(database), { notes: '=1+\n1' });

  expect(await generateRecords('batches')).toMatchObject([{ Notes: "'=1+\n1" }]);
});

it('translates headings, ingredients and units into Hindi', async () => {
  await insertSweetWithBatch(database);

  const records = await generateRecords('ingredients', createTestReportContext({ language: 'hi' }));

  expect(records).toMatchObject([{ सामग्री: 'घी', मात्रा: '1.5', नाप: 'किलो' }]);
});

describe('for the month fixture', () => {
  const expectedRange = EXPECTED_MONTH.ranges[30];

  function sumColumn(records: CsvRecord[], heading: string): number {
    return round(
      sumBy(records, (record) => Number(record[heading])),
      3
    );
  }

  beforeEach(() => insertMonthFixture(database));

  it('sums to the expected totals per unit', async () => {
    const recordsByUnit = groupBy(await generateRecords('batches'), 'Unit');

    expect(
      mapValues(recordsByUnit, (records) => [
        records.length,
        sumColumn(records, 'Produced'),
        sumColumn(records, 'Waste'),
        sumColumn(records, 'Net yield'),
      ])
    ).toEqual(
      mapValues(expectedRange.units, (totals) => [
        totals.batchCount,
        totals.produced,
        totals.totalWaste,
        totals.netYield,
      ])
    );
  });

  it.each(Object.entries(expectedRange.units))(
    'sums to the expected waste per reason in %s',
    async (unit, expected) => {
      const unitRecords = (await generateRecords('waste')).filter((record) => record.Unit === unit);

      const totals = mapValues(groupBy(unitRecords, 'Reason'), (records) =>
        sumColumn(records, 'Waste')
      );

      expect(totals).toEqual(expected.wasteByReason);
    }
  );

  it('sums to the expected ingredient totals', async () => {
    const expectedTotals = Object.entries(expectedRange.ingredientTotals).map(([key, amount]) =>
      key.endsWith(' pcs')
        ? [key, amount]
        : [key.replace(/ kg$/, ' g').replace(/ l$/, ' ml'), round(amount * 1000, 3)]
    );

    const recordsByIngredient = groupBy(
      await generateRecords('ingredients'),
      (record) => `${record.Ingredient} ${record['Unit for totals']}`
    );

    expect(
      mapValues(recordsByIngredient, (records) => sumColumn(records, 'Amount for totals'))
    ).toEqual(Object.fromEntries(expectedTotals));
  });
});
