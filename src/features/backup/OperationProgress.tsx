import type { ReactNode } from 'react';

import { AppText } from '@/ui/AppText';
import { EmptyState } from '@/ui/EmptyState';
import { ProgressBar } from '@/ui/ProgressBar';
import { useAnnouncement } from '@/ui/useAnnouncement';

interface OperationProgressProps {
  title: string;
  message: string;
  percent: number;
}

export function OperationProgress({ title, message, percent }: OperationProgressProps): ReactNode {
  useAnnouncement(title);

  return (
    <EmptyState size="small" title={title} message={message}>
      <ProgressBar label={title} percent={percent} />
      <AppText aria-hidden variant="figureMedium" align="center">
        {`${percent}%`}
      </AppText>
    </EmptyState>
  );
}
