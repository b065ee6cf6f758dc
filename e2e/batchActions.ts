import type { Page } from '@playwright/test';

import { pressButton, fillField } from './fixtures';

/** Logs 200 of Kaju Katli with 10 of Breakage, 6 of Trimmings and 1.5 kg of ghee. */
export async function logKajuKatliBatch(page: Page) {
  await pressButton(page, 'Log batch');
  await pressButton(page, 'Kaju Katli');
  await fillField(page, 'Quantity produced', '200');
  await pressButton(page, 'Add Breakage');
  await fillField(page, 'Breakage waste', '10');
  await pressButton(page, 'Add Trimmings');
  await fillField(page, 'Trimmings waste', '6');
  await pressButton(page, 'Add Ghee');
  await fillField(page, 'Ghee amount', '1.5');
  await pressButton(page, 'Save');
}
