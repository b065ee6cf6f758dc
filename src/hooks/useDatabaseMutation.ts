import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';

import type { Database } from '@/db/database';
import { showToast } from '@/ui/toast';

import { useDatabase } from './useDatabase';

interface DatabaseMutationOptions<Input, Result> {
  onSuccess?: (result: Result, input: Input) => void;
  /** Returns true if it has shown `error` to the user. Any other error is a storage error. */
  handleError?: (error: Error, input: Input) => boolean;
}

export interface DatabaseMutation<Input> {
  /** Starts the write. A call while one is pending does nothing, so a double press writes once. */
  mutate: (input: Input) => void;
  isPending: boolean;
}

/** Wraps a repository's `write`: it refreshes every query on success and reports a failure. */
export function useDatabaseMutation<Input, Result>(
  write: (database: Database, input: Input, now: Date) => Promise<Result>,
  { onSuccess, handleError }: DatabaseMutationOptions<Input, Result> = {}
): DatabaseMutation<Input> {
  const { t } = useTranslation();
  const database = useDatabase();
  const queryClient = useQueryClient();
  // `isPending` changes only with the next render, which a second press can precede.
  const isRunningRef = useRef(false);

  const mutation = useMutation({
    mutationFn: (input: Input) => write(database, input, new Date()),
    onSuccess: (result, input) => {
      onSuccess?.(result, input);
      void queryClient.invalidateQueries();
    },
    onError: (error, input) => {
      if (!handleError?.(error, input)) {
        console.warn('Failed to write to the database', error);
        showToast(t('common.storageError'), { tone: 'error' });
      }
    },
    onSettled: () => {
      isRunningRef.current = false;
    },
  });

  function mutate(input: Input): void {
    if (!isRunningRef.current) {
      isRunningRef.current = true;
      mutation.mutate(input);
    }
  }

  return { mutate, isPending: mutation.isPending };
}
