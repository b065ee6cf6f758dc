import { screen } from '@testing-library/react-native';

import { insertTestSweet } from '@test/builders';
import { createTestServices } from '@test/fakes/testServices';
import { pressButton, pressControl } from '@test/interactions';
import { renderApp, restartApp } from '@test/renderApp';

it('explains a database that a newer app wrote', async () => {
  await renderApp({ seed: (database) => database.query('UPDATE meta SET schema_version = 99') });

  expect(screen.getByText('Chashni needs an update')).toBeOnTheScreen();
});

it('opens the database on a retry after a failure', async () => {
  const services = createTestServices();
  jest
    .spyOn(services.sqlite, 'openConnection')
    .mockRejectedValueOnce(new Error('Simulated open failure'));
  await renderApp({ services });

  await pressButton('Try again');

  expect(screen.getByText('No batches today')).toBeOnTheScreen();
});

it('leads from an unknown route to the Dashboard', async () => {
  await renderApp({ route: '/unknown' });

  await pressButton('Go to Today');

  expect(screen.getByText('No batches today')).toBeOnTheScreen();
});

describe('language', () => {
  it('follows a Hindi device, including the seeded names', async () => {
    await renderApp({
      services: createTestServices({ languageTag: 'hi-IN' }),
      seed: insertTestSweet,
    });

    await pressButton('घान लिखें');
    await pressButton('Kaju Katli');

    expect(screen.getByRole('button', { name: 'टूट-फूट जोड़ें' })).toBeOnTheScreen();
  });

  it('keeps the choice of the first-launch Dashboard after a restart', async () => {
    const { services } = await renderApp();

    await pressControl('radio', 'हिन्दी');
    await restartApp(services);

    expect(screen.getByText('आज कोई घान नहीं')).toBeOnTheScreen();
  });
});
