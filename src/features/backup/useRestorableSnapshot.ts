import { getRestorableSnapshot } from '@/backup/snapshotExpiry';
import { type Snapshot } from '@/db/backup/snapshots';
import { useCurrentDate } from '@/hooks/useCurrentDate';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';

export function useRestorableSnapshot(): Snapshot | null {
  const today = useCurrentDate();
  const query = useDatabaseQuery(['snapshot', today], (database) =>
    getRestorableSnapshot(database, today)
  );
  return query.data ?? null;
}
