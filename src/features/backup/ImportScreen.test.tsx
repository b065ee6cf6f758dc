import { screen } from '@testing-library/react-native';
import noop from 'lodash/noop';

import type { Database } from '@/db/database';
import { buildFile, buildFileBatch, buildFileSweet, SWEET_ID } from '@test/backupFiles';
import { confirmMode, pickFile } from '@test/backupScreens';
import { insertTestBatch, insertTestSweet } from '@test/builders';
import { countRows, simulateFullDisk } from '@test/database';
import month from '@test/fixtures/backup-month.json';
import { pressButton, pressButtonTwice, waitUntilIdle } from '@test/interactions';
import { renderApp, restartApp } from '@test/renderApp';

const MONTH_FILE = JSON.stringify(month);

async function insertShop(database: Database) {
  await insertTestBatch(
    database,
    await insertTestSweet(database, { id: SWEET_ID, unitValue: 1200 })
  );
}

function openSettings() {
  return renderApp({ seed: insertShop, route: '/settings' });
}

async function openPreview(content: string) {
  const app = await openSettings();
  await pickFile(app.services, content);
  return app;
}

/** Cancels an import that is still waiting, so that its cleanup runs on an open database. */
async function closePreview() {
  if (screen.queryByLabelText('Check what will change')) {
    await pressButton('Close');
  }
}

/** Returns a promise, and a function that resolves it and renders the results. */
function createDeferred() {
  let resolvePromise = noop;
  const promise = new Promise((resolve) => (resolvePromise = resolve));
  async function resolveDeferred() {
    setTimeout(resolvePromise);
    await waitUntilIdle();
  }
  return { promise, resolveDeferred };
}

describe('picking a file', () => {
  afterEach(closePreview);

  it('stays in Settings if the picker is cancelled', async () => {
    const { getPathname } = await openSettings();

    await pressButton('Import JSON');

    expect(getPathname()).toBe('/settings');
  });

  it('opens one picker when pressed twice', async () => {
    const { services } = await openSettings();

    await pressButtonTwice('Import JSON');

    expect(services.documents.pickDocument).toHaveBeenCalledTimes(1);
  });

  it('reports a picker that fails', async () => {
    const { services } = await openSettings();
    services.documents.pickDocument.mockRejectedValue(new Error('Failed to copy'));

    await pressButton('Import JSON');

    expect(screen.getByRole('alert')).toHaveTextContent(/^The file could not be opened/);
  });

  it('names the invalid record and its field', async () => {
    await openPreview(buildFile({ batches: [buildFileBatch({ quantityProduced: 12.5 })] }));

    expect(
      screen.getByText('Batch 1 in the file: quantityProduced 12.5 must be a whole number.')
    ).toBeOnTheScreen();
  });

  it('takes another file after a refusal', async () => {
    const { services } = await openPreview('[]');

    await pickFile(services, MONTH_FILE, 'Choose a file');

    expect(screen.getByRole('button', { name: 'Merge' })).toBeOnTheScreen();
  });

  it('restores a backup from the first launch', async () => {
    const { services } = await renderApp();

    await pickFile(services, MONTH_FILE, 'Restore a backup');
    await pressButton('Replace all data');
    await pressButton('Done');

    expect(screen.getByRole('button', { name: 'Log batch' })).toBeOnTheScreen();
  });
});

describe('while the file is checked', () => {
  afterEach(closePreview);

  async function pauseHalfway() {
    const app = await openSettings();
    const { promise, resolveDeferred } = createDeferred();
    const bytes = Buffer.from(MONTH_FILE);
    const middleIndex = Math.ceil(bytes.length / 2);
    jest.spyOn(app.services.files, 'readChunks').mockImplementation(async function* () {
      yield bytes.subarray(0, middleIndex);
      await promise;
      yield bytes.subarray(middleIndex);
    });
    await pickFile(app.services, MONTH_FILE);
    return { ...app, resolveDeferred };
  }

  it('shows the progress', async () => {
    const { resolveDeferred } = await pauseHalfway();

    const percent = screen.getByRole('progressbar').props['aria-valuenow'];
    await resolveDeferred();

    expect(percent).toBe(50);
  });

  it('leaves no row or photo after Cancel', async () => {
    const { services, connection, resolveDeferred } = await pauseHalfway();

    await pressButton('Cancel');
    await resolveDeferred();

    expect(await countRows(connection, 'batch')).toBe(1);
    expect(await services.files.listFiles('photos')).toEqual([]);
  });
});

describe('the preview', () => {
  afterEach(closePreview);

  it.each([
    'Sweets: In the file 12, On this device 1',
    'Batches: In the file 84, On this device 1',
    'Latest batch: In the file 8 Jan, On this device 8 Jan',
    'Merge. Adds 12 sweets, 5 ingredients and 84 batches. 1 name is already in use, so it is added as Kaju Katli (2).',
    'Replace all data. Removes 1 sweet and 1 batch that only this device has.',
  ])('of a month says "%s"', async (label) => {
    await openPreview(MONTH_FILE);

    expect(screen.getByLabelText(label)).toBeOnTheScreen();
  });

  it.each([
    ['Puts 1 sweet back to an older version.', {}],
    ['1 photo is damaged', { sweets: [buildFileSweet({ photoBase64: '***' })] }],
    [
      '1 batch is dated in the future',
      { batches: [buildFileBatch({ producedAt: '2031-01-01T10:00' })] },
    ],
    ['Values in $ are left out', { currency: '$', batches: [buildFileBatch({ unitValue: 3 })] }],
  ])('warns "%s"', async (warning, fields) => {
    await openPreview(buildFile(fields));

    expect(screen.getByText(warning, { exact: false })).toBeOnTheScreen();
  });

  it('leaves no row or photo when it is closed', async () => {
    const { services, connection } = await openPreview(MONTH_FILE);

    await pressButton('Close');

    expect(await countRows(connection, 'batch')).toBe(1);
    expect(await services.files.listFiles('photos')).toEqual([]);
  });
});

describe('importing', () => {
  afterEach(closePreview);

  it('ends in a summary of added, updated and renamed records', async () => {
    await openPreview(MONTH_FILE);

    await pressButton('Merge');

    expect(
      screen.getByLabelText('Added: 12 sweets, 5 ingredients and 84 batches')
    ).toBeOnTheScreen();
    expect(screen.getByLabelText('Updated: 0')).toBeOnTheScreen();
    expect(screen.getByText('Kaju Katli is now Kaju Katli (2)')).toBeOnTheScreen();
  });

  it('runs once when Merge is pressed twice, so undo still offers the old data', async () => {
    await openPreview(MONTH_FILE);

    await pressButtonTwice('Merge');
    await pressButton('Done');
    await pressButton('Undo last import');

    expect(screen.getByLabelText('Batches: Before import 1, On this device 85')).toBeOnTheScreen();
  });

  it('cannot be closed while it writes', async () => {
    const { connection, getPathname } = await openPreview(MONTH_FILE);
    const { promise, resolveDeferred } = createDeferred();
    const { run } = connection;
    connection.run = (...args) => promise.then(() => run(...args));
    await pressButton('Merge');

    await pressButton('Close');
    await resolveDeferred();

    expect(getPathname()).toBe('/backup/import');
  });

  it('shows the imported shop name without a restart', async () => {
    await openPreview(buildFile({ shopName: 'Roy Sweets' }));

    await pressButton('Merge');
    await pressButton('Done');

    expect(screen.getByText('Roy Sweets')).toBeOnTheScreen();
  });

  it('reports a full disk and keeps the old rows', async () => {
    const { connection } = await openPreview(MONTH_FILE);
    await simulateFullDisk(connection);

    await confirmMode('Replace all data');

    expect(screen.getByText('Could not save — storage may be full')).toBeOnTheScreen();
    expect(await countRows(connection, 'batch')).toBe(1);
  });
});

describe('undo', () => {
  async function replaceWithMonth() {
    const app = await openPreview(MONTH_FILE);
    await confirmMode('Replace all data');
    await pressButton('Done');
    return app;
  }

  it('brings back the rows that Replace removed', async () => {
    const { connection } = await replaceWithMonth();

    await pressButton('Undo last import');
    await pressButton('Undo import');

    expect(screen.getByText('Import undone')).toBeOnTheScreen();
    expect(await connection.query('SELECT sweet_id FROM batch')).toEqual([{ sweet_id: SWEET_ID }]);
  });

  it('is not offered after seven days', async () => {
    const { services } = await replaceWithMonth();

    jest.setSystemTime(new Date('2027-01-16T09:00:00+05:30'));
    await restartApp(services);
    await pressButton('Settings');

    expect(screen.queryByText('Undo last import')).not.toBeOnTheScreen();
  });
});
