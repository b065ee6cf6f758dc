import isEqual from 'lodash/isEqual';

import { DEFAULT_CURRENCY } from '@/lib/preferences';

import type { ShopSettings } from '../shop';

interface ValuedShop {
  settings: ShopSettings;
  /** A sweet or a batch has a `unitValue`. */
  hasValues: boolean;
}

/** Keeps each setting that the device has, and takes the others from `source`. */
export function mergeSettings(source: ValuedShop, device: ValuedShop): ShopSettings {
  // Values without a currency setting are in `DEFAULT_CURRENCY`, and must not be relabelled.
  const fallbackCurrency = device.hasValues ? null : source.settings.currency;

  return {
    shopName: device.settings.shopName ?? source.settings.shopName,
    currency: device.settings.currency ?? fallbackCurrency,
    wasteTarget: device.settings.wasteTarget ?? source.settings.wasteTarget,
  };
}

/** Returns the currency of the values of `source` if the merged shop has another currency. */
export function findOmittedCurrency(source: ValuedShop, device: ValuedShop): string | null {
  const sourceCurrency = source.settings.currency ?? DEFAULT_CURRENCY;
  const mergedCurrency = mergeSettings(source, device).currency ?? DEFAULT_CURRENCY;
  return source.hasValues && sourceCurrency !== mergedCurrency ? sourceCurrency : null;
}

function resolveCurrency(settings: ShopSettings): ShopSettings {
  return { ...settings, currency: settings.currency ?? DEFAULT_CURRENCY };
}

/** Returns whether a setting that the device has is different or absent in `source`. */
export function hasConflictingSettings(source: ValuedShop, device: ValuedShop): boolean {
  return !isEqual(resolveCurrency(source.settings), resolveCurrency(mergeSettings(source, device)));
}
