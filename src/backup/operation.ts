// The types and the mutex that export, import and storage cleanup share.
import { Mutex } from 'async-mutex';

import type { Database } from '@/db/database';
import type { Services } from '@/services/types';

export interface BackupStorage extends Pick<Services, 'sqlite' | 'files'> {
  database: Database;
}

export interface OperationOptions {
  now: Date;
  signal: AbortSignal;
  /** Receives the completed fraction of the current step, from 0 to 1. */
  onProgress: (fraction: number) => void;
}

/** Held for a whole operation, so that no cleanup deletes the files that another one is using. */
export const operationMutex = new Mutex();
