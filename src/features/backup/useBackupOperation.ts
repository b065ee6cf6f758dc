import { useEffect, useEffectEvent, useState } from 'react';

import type { BackupStorage, OperationOptions } from '@/backup/operation';
import { useDatabase } from '@/hooks/useDatabase';
import { useServices } from '@/hooks/useServices';

type Outcome<Result> = { status: 'done'; result: Result } | { status: 'failed'; error: unknown };

export type OperationState<Result> = { status: 'running'; percent: number } | Outcome<Result>;

/** Runs `operation` once when the component mounts, and aborts it when the component unmounts. */
export function useBackupOperation<Result>(
  operation: (storage: BackupStorage, options: OperationOptions) => Promise<Result>
): OperationState<Result> {
  const database = useDatabase();
  const { sqlite, files } = useServices();
  const [percent, setPercent] = useState(0);
  const [outcome, setOutcome] = useState<Outcome<Result> | null>(null);

  const startOperation = useEffectEvent((options: OperationOptions) =>
    operation({ database, sqlite, files }, options)
  );

  useEffect(() => {
    const controller = new AbortController();

    startOperation({
      now: new Date(),
      signal: controller.signal,
      onProgress: (fraction) => setPercent(Math.floor(fraction * 100)),
    }).then(
      (result) => setOutcome({ status: 'done', result }),
      (error) => setOutcome({ status: 'failed', error })
    );

    return () => controller.abort();
  }, []);

  return outcome ?? { status: 'running', percent };
}
