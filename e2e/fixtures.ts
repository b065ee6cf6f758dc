import { test as baseTest, expect, type Page } from '@playwright/test';

import type { PreviewOptions } from '../dev/previewOptions';

/** Friday 8 January 2027, 3 pm in India. The clock keeps running from there. */
const START_TIME = new Date('2027-01-08T15:00:00+05:30');

/** Every test fails on a console error, an uncaught error or a request to another server. */
export const test = baseTest.extend({
  page: async ({ page, baseURL }, runTest) => {
    const problems: string[] = [];
    page.on('pageerror', (error) => problems.push(`Uncaught error: ${error.stack}`));
    page.on('console', (message) => {
      if (message.type() === 'error') {
        problems.push(`Console error: ${message.text()}`);
      }
    });
    page.context().on('request', (request) => {
      const { origin, protocol } = new URL(request.url());
      if (protocol !== 'data:' && origin !== baseURL) {
        problems.push(`External request: ${request.url()}`);
      }
    });

    await page.clock.setSystemTime(START_TIME);

    await runTest(page);

    expect(problems).toEqual([]);
  },
});

/** Opens the preview at `route`. `options` also apply after a reload. */
export async function openApp(page: Page, route: string, options: PreviewOptions = {}) {
  await page.addInitScript(
    (previewOptions) => Object.assign(globalThis, { previewOptions }),
    options
  );
  await page.goto(route);
}

/** Starts or ends a simulated failure in the open preview. */
export function setFault(page: Page, fault: PreviewOptions['fault']) {
  return page.evaluate((name) => {
    globalThis.previewOptions = { ...globalThis.previewOptions, fault: name };
  }, fault);
}

export function pressButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name, exact: true }).first().click();
}

export function fillField(page: Page, name: string, text: string) {
  return page.getByRole('textbox', { name, exact: true }).fill(text);
}

export function selectOption(page: Page, name: string) {
  return page.getByRole('radio', { name, exact: true }).click();
}
