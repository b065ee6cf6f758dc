import { screen } from '@testing-library/react-native';

import {
  addWasteRow,
  getQuantityField,
  listStoredBatches,
  openNewBatchForm,
} from '@test/batchForm';
import { GHEE, insertFullBatch } from '@test/builders';
import { countRows } from '@test/database';
import { advanceTime, fillField, pressButton } from '@test/interactions';
import { renderApp, restartApp } from '@test/renderApp';

const AUTOSAVE_TIMEOUT_MS = 500;

async function typeDraft() {
  const app = await openNewBatchForm();
  await fillField('Quantity produced', '200');
  await addWasteRow('Breakage', '10');
  await pressButton('Add Ghee');
  await fillField('Ghee amount', '1.');
  await advanceTime(AUTOSAVE_TIMEOUT_MS);
  return app;
}

it('restores the typed text after a restart', async () => {
  const { services } = await typeDraft();

  await restartApp(services);
  await pressButton('Continue');

  expect(getQuantityField()).toHaveDisplayValue('200');
  expect(screen.getByLabelText('Breakage waste')).toHaveDisplayValue('10');
  expect(screen.getByLabelText('Ghee amount')).toHaveDisplayValue('1.');
});

it("saves last night's draft with the time of its last edit", async () => {
  const { services } = await typeDraft();
  jest.setSystemTime(new Date('2027-01-09T07:00:00+05:30'));
  const { connection } = await restartApp(services);

  await pressButton('Continue');
  await pressButton('Save');

  expect(await listStoredBatches(connection)).toMatchObject([
    { producedAt: '2027-01-08T15:00:00+05:30' },
  ]);
});

it('does not carry the time of a draft into the batch after "Save & new"', async () => {
  await restartApp((await typeDraft()).services);
  await pressButton('Continue');

  await pressButton('Save & new');

  expect(screen.getByRole('button', { name: 'Date and time: Now' })).toBeOnTheScreen();
});

it.each([[['Save']], [['Save & new']], [['Close', 'Discard']]])(
  'leaves no draft after pressing %j',
  async (buttonLabels) => {
    const { connection } = await typeDraft();
    await fillField('Notes', 'Typed just before');

    for (const label of buttonLabels) {
      await pressButton(label);
    }
    await advanceTime(AUTOSAVE_TIMEOUT_MS);

    expect(await countRows(connection, 'draft')).toBe(0);
  }
);

it('keeps an offered draft while another batch is logged', async () => {
  await restartApp((await typeDraft()).services);

  await pressButton('Log batch');
  await pressButton('Kaju Katli');
  await fillField('Quantity produced', '50');
  await pressButton('Save');

  expect(screen.getByText('Unfinished batch')).toBeOnTheScreen();
});

it('empties a field whose record no longer exists', async () => {
  const { services, connection } = await typeDraft();
  await connection.run('DELETE FROM ingredient WHERE id = ?', [GHEE.id]);

  await restartApp(services);
  await pressButton('Continue');

  expect(screen.getByRole('button', { name: 'Choose an ingredient' })).toBeOnTheScreen();
});

it('restores an edit draft when the batch is edited again', async () => {
  const { services } = await renderApp({
    seed: insertFullBatch,
    route: ({ id }) => `/batch/${id}/edit`,
  });
  await fillField('Quantity produced', '250');
  await advanceTime(AUTOSAVE_TIMEOUT_MS);
  await restartApp(services);

  await pressButton(/^Kaju Katli, 2:40 pm/);
  await pressButton('Edit');

  expect(getQuantityField()).toHaveDisplayValue('250');
});

it('discards an edit draft that is older than its batch, with a message', async () => {
  const { services, connection } = await renderApp({
    seed: insertFullBatch,
    route: ({ id }) => `/batch/${id}/edit`,
  });
  await fillField('Quantity produced', '250');
  await advanceTime(AUTOSAVE_TIMEOUT_MS);
  await connection.run(`UPDATE batch SET updated_at = '2027-01-08T12:00:00.000Z'`);

  await restartApp(services);
  await pressButton('Continue');

  expect(screen.getByText('Your unfinished edit was discarded')).toBeOnTheScreen();
  expect(getQuantityField()).toHaveDisplayValue('200');
});
