import { screen } from '@testing-library/react-native';

import type { Database } from '@/db/database';
import { pressExport } from '@test/backupScreens';
import { insertTestBatch, insertTestSweet } from '@test/builders';
import { advanceTime, pressButton, pressButtonTwice } from '@test/interactions';
import { renderApp, restartApp } from '@test/renderApp';

async function insertOldBatch(database: Database) {
  const sweet = await insertTestSweet(database);
  await insertTestBatch(database, sweet, { producedAt: '2026-12-30T10:00:00+05:30' });
}

function openSettings() {
  return renderApp({ seed: insertOldBatch, route: '/settings' });
}

describe('Export JSON', () => {
  it('shares once when pressed twice', async () => {
    const { services } = await openSettings();

    await pressButtonTwice('Export JSON');
    await advanceTime(1000);

    expect(services.sharing.shareFile).toHaveBeenCalledTimes(1);
  });

  it('shares a file that is named after the day', async () => {
    const { services } = await openSettings();

    await pressExport();

    expect(services.sharing.shareFile.mock.calls).toEqual([
      ['file:///container/exports/batch-log-2027-01-08.json', 'application/json'],
    ]);
  });

  it('shows in Settings how long ago it ran', async () => {
    const { services } = await openSettings();
    await pressExport();

    jest.setSystemTime(new Date('2027-01-11T09:00:00+05:30'));
    await restartApp(services);
    await pressButton('Settings');

    expect(screen.getByText('Last exported 3 days ago')).toBeOnTheScreen();
  });

  it('says that the file stays in the cache if sharing is unavailable', async () => {
    const { services } = await openSettings();
    services.sharing.shareFile.mockResolvedValue('unavailable');

    await pressExport();

    expect(
      screen.getByText(/^batch-log-2027-01-08.json stays in the app’s cache/)
    ).toBeOnTheScreen();
    expect(await services.files.listFiles('exports')).toEqual(['batch-log-2027-01-08.json']);
  });

  it('reports a failed write and shares nothing', async () => {
    const { services } = await openSettings();
    jest.spyOn(services.files, 'writeFile').mockRejectedValue(new Error('No space left'));

    await pressExport();

    expect(screen.getByText('Could not save — storage may be full')).toBeOnTheScreen();
    expect(services.sharing.shareFile).not.toHaveBeenCalled();
  });

  it('can be repeated after a failure', async () => {
    const { services } = await openSettings();
    jest.spyOn(services.files, 'writeFile').mockRejectedValueOnce(new Error('No space left'));
    await pressExport();

    await pressExport('Try again');

    expect(screen.getByText('Exported')).toBeOnTheScreen();
  });

  it('shares nothing after Cancel', async () => {
    const { services } = await openSettings();
    await pressButton('Export JSON');

    await pressButton('Cancel');
    await advanceTime(1000);

    expect(services.sharing.shareFile).not.toHaveBeenCalled();
    expect(screen.getByText('Not exported yet')).toBeOnTheScreen();
  });
});

describe('the reminder on the Dashboard', () => {
  it('ends with an export', async () => {
    await renderApp({ seed: insertOldBatch });

    await pressExport('Export now');
    await pressButton('Done');

    expect(screen.getByRole('heading', { name: 'Today' })).toBeOnTheScreen();
    expect(screen.queryByText('Time for a fresh copy')).not.toBeOnTheScreen();
  });

  it('stays dismissed after a restart', async () => {
    const { services } = await renderApp({ seed: insertOldBatch });

    await pressButton('Not now');
    await restartApp(services);

    expect(screen.getByRole('heading', { name: 'Today' })).toBeOnTheScreen();
    expect(screen.queryByText('Time for a fresh copy')).not.toBeOnTheScreen();
  });
});
