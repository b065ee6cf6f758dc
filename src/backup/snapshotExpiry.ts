import { parseISO } from 'date-fns/parseISO';

import { getSnapshot, type Snapshot } from '@/db/backup/snapshots';
import { addDaysToDate, toLocalDate } from '@/lib/dates';
import type { LocalDate } from '@/lib/types';
import type { SqlReader } from '@/services/types';

const RETENTION_DAY_COUNT = 7;

/** Returns the last day on which `snapshot` can be restored. */
export function getLastRestoreDate(snapshot: Snapshot): LocalDate {
  return addDaysToDate(toLocalDate(parseISO(snapshot.createdAt)), RETENTION_DAY_COUNT);
}

export function isSnapshotExpired(snapshot: Snapshot, today: LocalDate): boolean {
  return today > getLastRestoreDate(snapshot);
}

export async function getRestorableSnapshot(
  reader: SqlReader,
  today: LocalDate
): Promise<Snapshot | null> {
  const snapshot = await getSnapshot(reader);
  return snapshot && !isSnapshotExpired(snapshot, today) ? snapshot : null;
}
