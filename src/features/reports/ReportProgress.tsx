import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/ui/AppText';
import { Chip } from '@/ui/Chip';
import { Column, Row } from '@/ui/Flex';
import { ProgressBar } from '@/ui/ProgressBar';

import type { ReportSharing } from './useShareReport';
import { getFileType, type ReportKind } from './writeReportFile';

interface ReportProgressProps {
  kind: ReportKind;
  batchCount: number;
  sharing: ReportSharing;
}

export function ReportProgress({ kind, batchCount, sharing }: ReportProgressProps): ReactNode {
  const { t } = useTranslation();
  const { completedBatchCount, resetSharing } = sharing;
  const fileType = getFileType(kind);
  const label = t(`reports.progress.${fileType}`, { completedBatchCount, batchCount });

  return (
    <Row gap="md">
      <Column flex={1} gap="sm">
        <AppText variant="labelMedium">{label}</AppText>
        {fileType === 'csv' && (
          <ProgressBar
            label={label}
            percent={Math.round((100 * completedBatchCount) / batchCount)}
          />
        )}
      </Column>
      <Chip label={t('common.cancel')} onPress={resetSharing} />
    </Row>
  );
}
