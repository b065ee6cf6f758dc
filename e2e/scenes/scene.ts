import type { Page } from '@playwright/test';
import type { TFunction } from 'i18next';

import { createI18n } from '@/i18n';

import type { PreviewOptions } from '../../dev/previewOptions';
import { openApp } from '../fixtures';

const ANIMATION_TIMEOUT_MS = 500;

/** A screen or state of the app, for the screenshots and the accessibility and clipping checks. */
export interface Scene extends PreviewOptions {
  name: string;
  /** A screen is captured at every window size, and a state on one phone and one tablet. */
  kind: 'screen' | 'state';
  route?: string;
  /** Drives the app from `route` until the scene is visible. `t` translates into its language. */
  prepare: (page: Page, t: TFunction) => Promise<unknown>;
}

export async function openScene(
  page: Page,
  scene: Scene,
  { preferences = {}, fontScale }: Pick<PreviewOptions, 'preferences' | 'fontScale'> = {}
) {
  const { route = '/', dataset = 'sample', fault } = scene;
  await openApp(page, route, {
    dataset,
    fault,
    fontScale,
    preferences: { ...scene.preferences, ...preferences },
  });
  await scene.prepare(page, createI18n(preferences.language ?? 'en', String).t);
  await waitForAnimations(page);
}

export async function waitForAnimations(page: Page) {
  await page.waitForTimeout(ANIMATION_TIMEOUT_MS);
  for (const sheet of await page.getByRole('dialog').elementHandles()) {
    await sheet.waitForElementState('stable');
  }
}
