import { expect, type Locator, type Page } from '@playwright/test';

import { openApp, selectOption, test } from './fixtures';

const DRAG_STEP_COUNT = 10;

interface Point {
  x: number;
  y: number;
}

test.use({ viewport: { width: 360, height: 640 } });

/** Opens the sample shop's Insights and returns the day columns of the bar chart. */
async function openBarChart(page: Page, dayCount: number) {
  await openApp(page, '/insights', { dataset: 'sample' });
  await selectOption(page, `${dayCount} days`);

  const chart = page.getByRole('group', { name: /^Each day/ });
  const columns = chart.getByRole('button', { name: /(December|January):/ });
  await expect(columns).toHaveCount(dayCount);
  return columns;
}

function scrollToCenter(locator: Locator) {
  return locator.evaluate((element) => element.scrollIntoView({ block: 'center' }));
}

async function getCenter(locator: Locator): Promise<Point> {
  const { x, y, width, height } = (await locator.boundingBox())!;
  return { x: x + width / 2, y: y + height / 2 };
}

/** Playwright's touchscreen only taps, so a drag goes through the DevTools protocol. */
async function dragByTouch(page: Page, start: Point, end: Point) {
  const client = await page.context().newCDPSession(page);
  await client.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints: [start] });
  for (let step = 1; step <= DRAG_STEP_COUNT; step++) {
    const x = start.x + ((end.x - start.x) * step) / DRAG_STEP_COUNT;
    const y = start.y + ((end.y - start.y) * step) / DRAG_STEP_COUNT;
    await client.send('Input.dispatchTouchEvent', { type: 'touchMove', touchPoints: [{ x, y }] });
  }
  await client.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
}

test('"View day" opens the Calendar at the totals that the tooltip showed', async ({ page }) => {
  const columns = await openBarChart(page, 7);
  const tooltip = page.getByTestId('day-tooltip');

  await columns.nth(4).tap();
  await expect(tooltip).toHaveText('Wed 6 JanProduced975pcsWaste55pcsWaste %5.6%View day');
  await tooltip.getByRole('button', { name: 'View day' }).tap();

  await expect(page.getByRole('heading', { name: 'Wednesday 6 January' })).toBeVisible();
  await expect(page.getByLabel('pcs: produced 975, waste 55, net yield 920')).toBeVisible();
});

test('a tap selects each of 30 days, with the whole tooltip on screen', async ({ page }) => {
  const columns = await openBarChart(page, 30);
  await scrollToCenter(columns.first());

  for (const column of await columns.all()) {
    const { x, y } = await getCenter(column);
    await page.touchscreen.tap(x, y);

    await expect(column).toHaveAttribute('aria-expanded', 'true');
    await expect(page.getByTestId('day-tooltip')).toBeInViewport({ ratio: 1 });
  }
});

test('the tooltip of a partly hidden chart is wholly on screen', async ({ page }) => {
  const columns = await openBarChart(page, 7);
  await expect(columns.last()).not.toBeInViewport({ ratio: 0.9 });
  const { x, y } = (await columns.last().boundingBox())!;

  await page.touchscreen.tap(x + 10, y + 10);

  await expect(page.getByTestId('day-tooltip')).toBeInViewport({ ratio: 1 });
});

test('a sideways drag selects the day on which it ends', async ({ page }) => {
  const columns = await openBarChart(page, 30);
  await scrollToCenter(columns.first());

  await dragByTouch(page, await getCenter(columns.nth(2)), await getCenter(columns.nth(21)));

  await expect(page.getByTestId('day-tooltip')).toContainText('Thu 31 Dec');
});

test('a sideways drag highlights the same day on the other chart', async ({ page }) => {
  const columns = await openBarChart(page, 7);
  await scrollToCenter(columns.first());
  const lineChart = page.getByRole('group', { name: 'Daily waste %' });
  const expected = await getCenter(lineChart.getByRole('button', { name: /^Thursday 7 January/ }));

  await dragByTouch(page, await getCenter(columns.nth(0)), await getCenter(columns.nth(5)));

  await expect
    .poll(async () => (await getCenter(lineChart.getByTestId('day-highlight'))).x)
    .toBeCloseTo(expected.x, 0);
});

test('a mouse drag selects the day on which it ends', async ({ page }) => {
  const columns = await openBarChart(page, 7);
  await scrollToCenter(columns.first());

  await columns.nth(0).dragTo(columns.nth(5), { steps: DRAG_STEP_COUNT });

  await expect(page.getByTestId('day-tooltip')).toContainText('Thu 7 Jan');
});

test('a vertical drag that starts on a chart scrolls the page', async ({ page }) => {
  const columns = await openBarChart(page, 7);
  await scrollToCenter(columns.first());
  const start = await getCenter(columns.nth(3));

  await dragByTouch(page, start, { x: start.x + 5, y: start.y - 150 });

  await expect.poll(async () => (await getCenter(columns.nth(3))).y).toBeLessThan(start.y - 100);
  await expect(page.getByTestId('day-tooltip')).toBeHidden();
});
