import noop from 'lodash/noop';

import { createTestDatabase } from '@test/database';
import { createTestServices, type TestServices } from '@test/fakes/testServices';
import { createTestReportContext, insertIdenticalBatches, LAST_30_DAYS } from '@test/reports';

import { type ReportRequest, writeReportFile } from './writeReportFile';

let services: TestServices;

beforeEach(() => {
  services = createTestServices();
});

async function writeReport(overrides: Partial<ReportRequest>) {
  const database = await createTestDatabase();
  await insertIdenticalBatches(database, 300);

  return writeReportFile(database, services, {
    kind: 'register',
    range: LAST_30_DAYS,
    context: createTestReportContext(),
    today: '2027-01-08',
    signal: new AbortController().signal,
    onProgress: noop,
    ...overrides,
  });
}

it("deletes the printer's temporary file", async () => {
  await writeReport({ kind: 'register' });

  const printedUri = await services.printing.printToPdf.mock.results[0]!.value;
  expect(services.files.getContent(printedUri)).toBeUndefined();
});

it('encodes a CSV file as UTF-8 with a byte order mark', async () => {
  const context = createTestReportContext({ language: 'hi' });

  const { fileName } = await writeReport({ kind: 'batches', context });

  const content = services.files.getContent(services.files.getUri('exports', fileName));
  expect(content?.toString('utf8')).toMatch(/^\ufeffतारीख़,समय,मिठाई,/);
});

it('reports the progress of a CSV file', async () => {
  const onProgress = jest.fn();

  await writeReport({ kind: 'batches', onProgress });

  expect(onProgress.mock.calls).toEqual([[0], [250], [300]]);
});

it('leaves no file when printing fails', async () => {
  services.printing.printToPdf.mockRejectedValue(new Error('Disk full'));

  await expect(writeReport({ kind: 'register' })).rejects.toThrow('Disk full');

  expect(await services.files.listFiles('exports')).toEqual([]);
});

it('leaves no partial file when the request is aborted', async () => {
  const controller = new AbortController();

  await expect(
    writeReport({
      kind: 'batches',
      signal: controller.signal,
      onProgress: () => controller.abort(),
    })
  ).rejects.toThrow('aborted');

  expect(await services.files.listFiles('exports')).toEqual([]);
});
