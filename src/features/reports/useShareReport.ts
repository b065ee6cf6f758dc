import { useMutation } from '@tanstack/react-query';
import { useEffect, useRef, useState } from 'react';

import { useDatabase } from '@/hooks/useDatabase';
import { useServices } from '@/hooks/useServices';
import { toLocalDate } from '@/lib/dates';
import { createReportContext } from '@/lib/reportContext';
import { usePreferences } from '@/state/preferences';

import { type ReportRequest, writeReportFile } from './writeReportFile';

type ReportOptions = Pick<ReportRequest, 'kind' | 'range'>;

export interface ReportSharing {
  status: 'idle' | 'writing' | 'failed' | 'unavailable';
  completedBatchCount: number;
  /** Writes the report and opens the share sheet. A call while one is pending does nothing. */
  shareReport: (options: ReportOptions) => void;
  /** Aborts a pending report and clears a failure. */
  resetSharing: () => void;
}

export function useShareReport(): ReportSharing {
  const database = useDatabase();
  const services = useServices();
  const [completedBatchCount, setCompletedBatchCount] = useState(0);
  const [isFileWritten, setIsFileWritten] = useState(false);
  const controllerRef = useRef<AbortController | null>(null);

  const mutation = useMutation({
    // An aborted request must delete its file before the next one writes under the same name.
    scope: { id: 'report' },
    async mutationFn(request: ReportOptions & { signal: AbortSignal }) {
      const { fileName, mimeType } = await writeReportFile(database, services, {
        ...request,
        context: createReportContext(usePreferences.getState(), services.locale),
        today: toLocalDate(new Date()),
        onProgress: setCompletedBatchCount,
      });
      setIsFileWritten(true);
      return services.sharing.shareFile(services.files.getUri('exports', fileName), mimeType);
    },
  });

  useEffect(() => () => controllerRef.current?.abort(), []);

  function shareReport(options: ReportOptions): void {
    if (controllerRef.current) {
      return;
    }

    controllerRef.current = new AbortController();
    setCompletedBatchCount(0);
    setIsFileWritten(false);
    mutation.mutate(
      { ...options, signal: controllerRef.current.signal },
      {
        onSettled: () => {
          controllerRef.current = null;
        },
      }
    );
  }

  function resetSharing(): void {
    controllerRef.current?.abort();
    controllerRef.current = null;
    mutation.reset();
  }

  function getStatus(): ReportSharing['status'] {
    // The mutation stays pending while the share sheet is open.
    if (mutation.isPending && !isFileWritten) {
      return 'writing';
    }
    if (mutation.isError) {
      return 'failed';
    }
    return mutation.data === 'unavailable' ? 'unavailable' : 'idle';
  }

  return { status: getStatus(), completedBatchCount, shareReport, resetSharing };
}
