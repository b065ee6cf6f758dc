import keyBy from 'lodash/keyBy';

import { type RecordDifference } from '@/db/backup/sourceDatabase';
import { type CatalogRecord } from '@/lib/types';

export function compareRecords(
  incoming: CatalogRecord[],
  stored: CatalogRecord[]
): RecordDifference {
  const storedById = keyBy(stored, 'id');
  const pairs = incoming.flatMap(({ id, updatedAt }) => {
    const storedRecord = storedById[id];
    return storedRecord ? [{ incomingAt: updatedAt, storedAt: storedRecord.updatedAt }] : [];
  });

  return {
    sourceOnlyCount: incoming.length - pairs.length,
    deviceOnlyCount: stored.length - pairs.length,
    newerCount: pairs.filter(({ incomingAt, storedAt }) => incomingAt > storedAt).length,
    olderCount: pairs.filter(({ incomingAt, storedAt }) => incomingAt < storedAt).length,
  };
}
