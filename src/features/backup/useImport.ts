import { useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';

import { importBackup, type ImportInput } from '@/backup/import/importBackup';
import type { ImportMode, ImportPreview, ImportSummary } from '@/backup/import/types';
import type { OperationOptions } from '@/backup/operation';
import { usePreferences } from '@/state/preferences';

import { useBackupOperation } from './useBackupOperation';

export interface ModeChoice {
  preview: ImportPreview;
  mode: ImportMode;
  selectMode: (mode: ImportMode) => void;
  confirmMode: () => void;
}

export type ImportState =
  | { step: 'reading' | 'writing'; percent: number }
  | ({ step: 'preview' } & ModeChoice)
  | { step: 'done'; summary: ImportSummary }
  | { step: 'failed'; error: unknown };

interface ModeRequest {
  preview: ImportPreview;
  resolve: (mode: ImportMode) => void;
}

function getDefaultMode(input: ImportInput, { device }: ImportPreview): ImportMode {
  return input.kind === 'snapshot' || device.sweetCount === 0 ? 'replace' : 'merge';
}

/** Runs one import of `input`. Unmounting cancels it, unless a mode has been confirmed. */
export function useImport(input: ImportInput): ImportState {
  const queryClient = useQueryClient();
  const [request, setRequest] = useState<ModeRequest | null>(null);
  const [selectedMode, selectMode] = useState<ImportMode | null>(null);
  const [isConfirmed, setIsConfirmed] = useState(false);

  function requestMode(preview: ImportPreview, { signal }: OperationOptions): Promise<ImportMode> {
    return new Promise((resolve, reject) => {
      signal.addEventListener('abort', () => reject(new Error('No import mode was confirmed')));
      setRequest({ preview, resolve });
    });
  }

  const operation = useBackupOperation(async (storage, options) => {
    const summary = await importBackup(storage, input, {
      ...options,
      chooseMode: (preview) => requestMode(preview, options),
    });
    usePreferences.setState(summary.settings);
    void queryClient.invalidateQueries();
    return summary;
  });

  if (operation.status === 'done') {
    return { step: 'done', summary: operation.result };
  }
  if (operation.status === 'failed') {
    return { step: 'failed', error: operation.error };
  }
  if (!request || isConfirmed) {
    return { step: isConfirmed ? 'writing' : 'reading', percent: operation.percent };
  }

  const mode = selectedMode ?? getDefaultMode(input, request.preview);
  const confirmMode = (): void => {
    setIsConfirmed(true);
    request.resolve(mode);
  };
  return { step: 'preview', preview: request.preview, mode, selectMode, confirmMode };
}
