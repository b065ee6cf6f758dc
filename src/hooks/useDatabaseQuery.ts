import {
  keepPreviousData,
  type QueryKey,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';
import { createContext, use } from 'react';

import type { Database } from '@/db/database';

import { useDatabase } from './useDatabase';

export const AreQueriesEnabledContext = createContext(true);

interface DatabaseQueryOptions {
  /** Keeps the result of the previous `queryKey` while a new one loads. */
  keepsPreviousData?: boolean;
  /** Reads once and ignores later writes, as the initial values of a form need. */
  isReadOnce?: boolean;
}

/** Runs `read`, and runs it again after every write. `queryKey` must hold each of its inputs. */
export function useDatabaseQuery<Data>(
  queryKey: QueryKey,
  read: (database: Database) => Promise<Data>,
  { keepsPreviousData = false, isReadOnce = false }: DatabaseQueryOptions = {}
): UseQueryResult<Data> {
  const database = useDatabase();
  const enabled = use(AreQueriesEnabledContext);

  return useQuery({
    queryKey,
    queryFn: () => read(database),
    enabled,
    staleTime: isReadOnce ? 'static' : Infinity,
    placeholderData: keepsPreviousData ? keepPreviousData : undefined,
  });
}
