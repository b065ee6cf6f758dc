import type { Page } from '@playwright/test';
import type { TFunction } from 'i18next';

import { fillField, pressButton, selectOption, setFault } from '../fixtures';
import type { Scene } from './scene';

const route = '/insights';

const getCard = (page: Page, title: string) =>
  page.getByRole('group', { name: title, exact: true });
const waitForCharts = (page: Page, t: TFunction) =>
  getCard(page, t('insights.chart.wasteTitle')).waitFor();
const waitForEmptyState = (page: Page, t: TFunction) =>
  page.getByRole('heading', { name: t('insights.empty.title') }).waitFor();

async function selectRange(page: Page, t: TFunction, dayCount: number) {
  await selectOption(page, t('insights.days', { dayCount }));
  const days = getCard(page, t('insights.chart.wasteTitle')).getByRole('button');
  await days.nth(dayCount - 1).waitFor();
}

async function openAnalysis(page: Page, t: TFunction) {
  await getCard(page, t('insights.topSweets')).getByRole('button').first().click();
  await page.getByRole('dialog').waitFor();
}

export const INSIGHTS_SCENES: Scene[] = [
  { name: 'insights', kind: 'screen', route, prepare: waitForCharts },
  {
    name: 'insights-tooltip',
    kind: 'screen',
    route,
    async prepare(page, t) {
      await selectRange(page, t, 30);
      const title = t('insights.chart.productionTitle', { unit: t('common.units.kg') });
      await getCard(page, title).getByRole('button').nth(13).click();
    },
  },
  {
    name: 'insights-breakdowns',
    kind: 'state',
    route,
    async prepare(page, t) {
      await selectRange(page, t, 14);
      await getCard(page, t('insights.topSweets')).getByRole('button', { expanded: false }).click();
      await getCard(page, t('insights.wasteValue')).scrollIntoViewIfNeeded();
    },
  },
  {
    name: 'insights-unit-filter',
    kind: 'state',
    route,
    preferences: { wasteTarget: null },
    prepare: (page, t) => pressButton(page, new RegExp(`^${t('common.unit')}: `)),
  },
  {
    name: 'insights-empty',
    kind: 'state',
    route,
    dataset: 'catalogOnly',
    prepare: waitForEmptyState,
  },
  { name: 'insights-extremes', kind: 'state', route, dataset: 'extremes', prepare: waitForCharts },
  {
    name: 'insights-no-waste',
    kind: 'state',
    dataset: 'catalogOnly',
    async prepare(page, t) {
      await pressButton(page, t('common.logBatch'));
      await pressButton(page, 'Besan Laddoo');
      await fillField(page, t('batchForm.quantity'), '12');
      await pressButton(page, t('common.save'));
      await page.getByRole('tab', { name: t('common.tabs.insights') }).click();
      await waitForCharts(page, t);
    },
  },
  {
    name: 'insights-read-failure',
    kind: 'state',
    route,
    async prepare(page, t) {
      await waitForCharts(page, t);
      await setFault(page, 'readsFail');
      await selectOption(page, t('insights.days', { dayCount: 14 }));
      await page.getByText(t('common.readError.title')).waitFor();
    },
  },
  { name: 'insights-analysis', kind: 'screen', route, prepare: openAnalysis },
  {
    name: 'insights-analysis-ingredients',
    kind: 'state',
    route,
    async prepare(page, t) {
      await openAnalysis(page, t);
      await selectRange(page, t, 30);
      await page.getByRole('dialog').getByRole('heading').last().scrollIntoViewIfNeeded();
    },
  },
  {
    name: 'insights-analysis-all-waste',
    kind: 'state',
    route,
    dataset: 'extremes',
    prepare: openAnalysis,
  },
  {
    name: 'insights-analysis-extremes',
    kind: 'state',
    route,
    dataset: 'extremes',
    async prepare(page, t) {
      await pressButton(page, /^Shahi Kesar/);
      await page.getByRole('dialog').waitFor();
      await getCard(page, t('insights.chart.wasteTitle')).getByRole('button').last().click();
    },
  },
  {
    name: 'insights-analysis-empty',
    kind: 'state',
    route,
    async prepare(page, t) {
      await openAnalysis(page, t);
      await page.clock.setSystemTime(new Date('2027-01-20T09:00:00+05:30'));
      await page.reload();
      await waitForEmptyState(page, t);
    },
  },
];
