import { screen } from '@testing-library/react-native';

import { buildWasteEntry, insertTestBatch, insertTestSweet } from '@test/builders';
import { pressControl } from '@test/interactions';
import { renderApp, WINDOW_SIZES } from '@test/renderApp';

it.each(['phone', 'landscapeTablet'] as const)(
  "an earlier marked day lists only that day's batches and totals (%s)",
  async (device) => {
    await renderApp({
      windowSize: WINDOW_SIZES[device],
      async seed(database) {
        await insertTestBatch(database, await insertTestSweet(database));
        await insertTestBatch(database, await insertTestSweet(database, { name: 'Peda' }), {
          producedAt: '2027-01-05T09:00:00+05:30',
          quantityProduced: 80_000,
          waste: [buildWasteEntry({ quantity: 23_000 })],
        });
      },
    });
    await pressControl('tab', 'Calendar');

    await pressControl('radio', 'Tuesday 5 January, 1 batch');

    expect(screen.getByRole('button', { name: /^Peda, 9:00 am, 80 pcs/ })).toBeOnTheScreen();
    expect(screen.queryByText('Kaju Katli')).not.toBeOnTheScreen();
    expect(
      screen.getByLabelText('pcs: produced 80, waste 23, net yield 57, 28.8% waste')
    ).toBeOnTheScreen();
  }
);
