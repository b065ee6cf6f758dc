import mapValues from 'lodash/mapValues';

import {
  type BatchStatistics,
  compareBatches,
  getBatchStatistics,
} from '@/db/backup/sourceDatabase';
import type { SqlReader } from '@/services/types';

import { getShop, type Shop } from '../shop';
import { compareRecords } from './compareRecords';
import { mergeCatalog } from './mergeCatalog';
import { findOmittedCurrency, hasConflictingSettings } from './mergeSettings';
import type { ImportPreview, ImportSource, RecordDifferences, ShopOverview } from './types';

interface ComparedShop extends Shop {
  batches: BatchStatistics;
  hasValues: boolean;
}

export interface ShopComparison {
  source: ComparedShop;
  device: ComparedShop;
  differences: RecordDifferences;
}

function addBatchStatistics(shop: Shop, batches: BatchStatistics): ComparedShop {
  const hasValuedSweet = shop.catalog.sweets.some((sweet) => sweet.unitValue !== null);
  return { ...shop, batches, hasValues: hasValuedSweet || batches.valuedCount > 0 };
}

/** Compares `source`, whose database is attached to `reader`, with the device. */
export async function compareShops(
  reader: SqlReader,
  source: Shop,
  now: Date
): Promise<ShopComparison> {
  const device = await getShop(reader);

  return {
    source: addBatchStatistics(source, await getBatchStatistics(reader, 'source', now)),
    device: addBatchStatistics(device, await getBatchStatistics(reader, 'main', now)),
    differences: {
      sweets: compareRecords(source.catalog.sweets, device.catalog.sweets),
      ingredients: compareRecords(source.catalog.ingredients, device.catalog.ingredients),
      wasteReasons: compareRecords(source.catalog.wasteReasons, device.catalog.wasteReasons),
      batches: await compareBatches(reader),
    },
  };
}

function createOverview({ catalog, batches }: ComparedShop): ShopOverview {
  const { batchCount, latestDate } = batches;
  return { sweetCount: catalog.sweets.length, batchCount, latestDate };
}

export function createPreview(
  { createdAt, damagedPhotoCount }: ImportSource,
  { source, device, differences }: ShopComparison
): ImportPreview {
  return {
    createdAt,
    damagedPhotoCount,
    source: createOverview(source),
    device: createOverview(device),
    futureBatchCount: source.batches.futureCount,
    merge: {
      added: mapValues(differences, (difference) => difference.sourceOnlyCount),
      updated: mapValues(differences, (difference) => difference.newerCount),
      renames: mergeCatalog(source.catalog, device.catalog, true).renames,
      omittedCurrency: findOmittedCurrency(source, device),
    },
    replace: {
      removed: mapValues(differences, (difference) => difference.deviceOnlyCount),
      reverted: mapValues(differences, (difference) => difference.olderCount),
      overwritesSettings: hasConflictingSettings(source, device),
    },
  };
}
