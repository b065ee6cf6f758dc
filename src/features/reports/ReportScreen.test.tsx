import { fireEvent, screen } from '@testing-library/react-native';
import { parseISO } from 'date-fns/parseISO';
import noop from 'lodash/noop';

import type { TestServices } from '@test/fakes/testServices';
import { pressButton, pressButtonTwice, pressControl, waitUntilIdle } from '@test/interactions';
import { insertMonthFixture } from '@test/monthFixture';
import { renderApp } from '@test/renderApp';
import { insertIdenticalBatches } from '@test/reports';

const EXPORTS_URI = 'file:///container/exports';

function openReport() {
  return renderApp({ seed: insertMonthFixture, route: '/report' });
}

async function setDate(rowName: RegExp, date: string) {
  await pressButton(rowName);
  fireEvent(screen.getByTestId('date-picker'), 'change', parseISO(date));
  await pressButton(rowName);
}

/** Makes the next print wait. Returns a function that lets it finish. */
function deferPrinting({ files, printing }: TestServices) {
  let resolveUri!: (uri: string) => void;
  printing.printToPdf.mockReturnValueOnce(new Promise((resolve) => (resolveUri = resolve)));

  return function finishPrinting() {
    resolveUri(files.createTemporaryFile('deferred.pdf', '%PDF'));
    return waitUntilIdle();
  };
}

it("shares this month's register as a PDF", async () => {
  const { services } = await openReport();

  await pressButton('Share PDF');

  const uri = `${EXPORTS_URI}/production-register-2027-01-01-to-2027-01-08.pdf`;
  expect(services.sharing.shareFile).toHaveBeenCalledWith(uri, 'application/pdf');
  expect(String(services.files.getContent(uri))).toContain('1 Jan 2027 to 8 Jan 2027 · 21 batches');
});

it.each([
  ['Batches, CSV', 'production-batches-2026-12-01-to-2026-12-31.csv'],
  ['Waste entries, CSV', 'production-waste-2026-12-01-to-2026-12-31.csv'],
  ['Ingredient use, CSV', 'production-ingredients-2026-12-01-to-2026-12-31.csv'],
])('shares "%s" for last month', async (optionName, expectedFileName) => {
  const { services } = await openReport();
  await pressControl('radio', 'Last month');
  await pressControl('radio', optionName);

  await pressButton('Share CSV');

  expect(services.sharing.shareFile).toHaveBeenCalledWith(
    `${EXPORTS_URI}/${expectedFileName}`,
    'text/csv'
  );
});

it('counts the batches between any two dates', async () => {
  await openReport();

  await setDate(/^From:/, '2026-12-30');
  await setDate(/^To:/, '2027-01-02');

  expect(screen.getByRole('radio', { name: 'Any dates' })).toBeChecked();
  expect(screen.getByText('12 batches on these dates')).toBeOnTheScreen();
});

it('blocks a start date after the end date', async () => {
  await openReport();

  await setDate(/^To:/, '2026-12-20');

  expect(screen.getByRole('alert')).toHaveTextContent('The start date is after the end date');
  expect(screen.getByRole('button', { name: 'Share PDF' })).toBeDisabled();
});

it('blocks a range without batches', async () => {
  await renderApp({ route: '/report' });

  expect(screen.getByText('No batches on these dates')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Share PDF' })).toBeDisabled();
});

it('offers a PDF for 3,000 batches', async () => {
  await renderApp({ seed: (database) => insertIdenticalBatches(database, 3000), route: '/report' });

  expect(screen.getByRole('button', { name: 'Share PDF' })).toBeEnabled();
});

it('explains that 3,001 batches are too many for a PDF', async () => {
  await renderApp({ seed: (database) => insertIdenticalBatches(database, 3001), route: '/report' });

  expect(screen.getByText('3,001 batches are too many for a PDF')).toBeOnTheScreen();
});

it('offers CSV instead of a PDF for 3,001 batches', async () => {
  await renderApp({ seed: (database) => insertIdenticalBatches(database, 3001), route: '/report' });

  await pressButton('Use CSV instead');

  expect(screen.getByRole('button', { name: 'Share CSV' })).toBeEnabled();
});

it('prints once for a double press', async () => {
  const { services } = await openReport();

  await pressButtonTwice('Share PDF');

  expect(services.printing.printToPdf).toHaveBeenCalledTimes(1);
});

it('shows progress while the PDF is printed', async () => {
  const { services } = await openReport();
  deferPrinting(services);

  await pressButton('Share PDF');

  expect(screen.getByText('Making the PDF…')).toBeOnTheScreen();
});

it('shows no progress behind the open share sheet', async () => {
  const { services } = await openReport();
  services.sharing.shareFile.mockReturnValue(new Promise(noop));

  await pressButton('Share PDF');

  expect(services.sharing.shareFile).toHaveBeenCalled();
  expect(screen.queryByText('Making the PDF…')).not.toBeOnTheScreen();
});

it.each(['Cancel', 'Close'])('shares nothing after %s is pressed during printing', async (name) => {
  const { services } = await openReport();
  const finishPrinting = deferPrinting(services);
  await pressButton('Share PDF');

  await pressButton(name);
  await finishPrinting();

  expect(services.sharing.shareFile).not.toHaveBeenCalled();
  expect(screen.queryByText('Could not share the file')).not.toBeOnTheScreen();
});

it('keeps the file of a request that follows a cancelled one', async () => {
  const { services } = await openReport();
  const finishPrinting = deferPrinting(services);
  await pressButton('Share PDF');
  await pressButton('Cancel');

  await pressButton('Share PDF');
  await finishPrinting();

  expect(services.sharing.shareFile).toHaveBeenCalledTimes(1);
  expect(await services.files.listFiles('exports')).toHaveLength(1);
});

it('reports a failure to write the file', async () => {
  const { services } = await openReport();
  services.printing.printToPdf.mockRejectedValue(new Error('Disk full'));

  await pressButton('Share PDF');

  expect(screen.getByText('Could not share the file')).toBeOnTheScreen();
});

it('shares on a second attempt after a failure', async () => {
  const { services } = await openReport();
  services.printing.printToPdf.mockRejectedValueOnce(new Error('Disk full'));
  await pressButton('Share PDF');

  await pressButton('Share PDF');

  expect(services.sharing.shareFile).toHaveBeenCalledTimes(1);
});

it('keeps the file and says so when sharing is unavailable', async () => {
  const { services } = await openReport();
  services.sharing.shareFile.mockResolvedValue('unavailable');

  await pressButton('Share PDF');

  expect(screen.getByText('Sharing is not available on this device')).toBeOnTheScreen();
  expect(await services.files.listFiles('exports')).toHaveLength(1);
});

it('counts the batches again after a read failure', async () => {
  const { connection } = await openReport();
  jest.spyOn(connection, 'query').mockRejectedValueOnce(new Error('Disk I/O error'));
  await pressControl('radio', 'Last month');

  await pressButton('Try again');

  expect(screen.getByText('63 batches on these dates')).toBeOnTheScreen();
});
