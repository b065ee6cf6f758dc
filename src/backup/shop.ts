import { type Catalog, getCatalog } from '@/db/backup/catalogRows';
import { getLastExportAt } from '@/db/backup/exportQueries';
import { getPreferences } from '@/db/preferences';
import type { Preferences } from '@/lib/preferences';
import type { Timestamp } from '@/lib/types';
import type { SqlReader } from '@/services/types';

/** The preferences that a backup contains. The others belong to the device. */
export type ShopSettings = Pick<Preferences, 'shopName' | 'currency' | 'wasteTarget'>;

/** The data of a shop that fits in memory: everything except its batches and photos. */
export interface Shop {
  catalog: Catalog;
  settings: ShopSettings;
  lastExportAt: Timestamp | null;
}

export async function getShop(reader: SqlReader): Promise<Shop> {
  const { shopName, currency, wasteTarget } = await getPreferences(reader);
  return {
    catalog: await getCatalog(reader),
    settings: { shopName, currency, wasteTarget },
    lastExportAt: await getLastExportAt(reader),
  };
}
