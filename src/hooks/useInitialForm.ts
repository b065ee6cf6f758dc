import { useQueryClient, type UseQueryResult } from '@tanstack/react-query';
import { useEffect, useId } from 'react';

import type { Database } from '@/db/database';

import { useDatabaseQuery } from './useDatabaseQuery';
import { DRAFTS_QUERY_KEY } from './useFormDraft';

/** Runs `load` once for a form opened from `source`. It returns `null` if the record does not exist. */
export function useInitialForm<InitialForm>(
  source: object,
  load: (database: Database) => Promise<InitialForm | null>
): UseQueryResult<InitialForm | null> {
  const queryClient = useQueryClient();

  // The result can hold a new record id, so `useId` keeps two open forms from sharing it.
  const query = useDatabaseQuery(['initialForm', useId(), source], load, { isReadOnce: true });

  // Loading deletes the draft of a record that no longer exists.
  const isMissing = query.data === null;
  useEffect(() => {
    if (isMissing) {
      void queryClient.invalidateQueries({ queryKey: DRAFTS_QUERY_KEY });
    }
  }, [isMissing, queryClient]);

  return query;
}
