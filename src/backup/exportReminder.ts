import { subDays } from 'date-fns/subDays';

import { getLastExportAt, hasBatchChangedBetween } from '@/db/backup/exportQueries';
import { getPreferences } from '@/db/preferences';
import type { Timestamp } from '@/lib/types';
import type { SqlReader } from '@/services/types';

const REMINDER_DAY_COUNT = 7;

/** A time in the future was written by a wrong clock, and must not suppress the reminder. */
function ignoreFuture(timestamp: Timestamp | null, now: Date): Timestamp | null {
  return timestamp !== null && timestamp <= now.toISOString() ? timestamp : null;
}

/** Returns whether a batch has gone unexported for seven days, with no dismissal in those days. */
export async function isExportReminderDue(reader: SqlReader, now: Date): Promise<boolean> {
  const cutoff = subDays(now, REMINDER_DAY_COUNT).toISOString();

  const dismissedAt = ignoreFuture((await getPreferences(reader)).exportReminderDismissedAt, now);
  if (dismissedAt !== null && dismissedAt > cutoff) {
    return false;
  }
  return hasBatchChangedBetween(reader, ignoreFuture(await getLastExportAt(reader), now), cutoff);
}
