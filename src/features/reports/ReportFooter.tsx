import Share2 from 'lucide-react-native/icons/share-2';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { countBatchesInRange } from '@/db/reportQueries';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';
import type { DateRange } from '@/lib/types';
import { AppText } from '@/ui/AppText';
import { Button } from '@/ui/Button';

import { FooterLayout } from './FooterLayout';
import { FooterNotice } from './FooterNotice';
import { MAX_PDF_BATCH_COUNT } from './pdf/loadProductionReport';
import { ReportProgress } from './ReportProgress';
import { isRangeReversed } from './reportRange';
import type { ReportSharing } from './useShareReport';
import { getFileType, type ReportKind } from './writeReportFile';

interface ReportFooterProps {
  kind: ReportKind;
  range: DateRange;
  sharing: ReportSharing;
  onKindChange: (kind: ReportKind) => void;
}

/** Says what the report will hold, or why there is none, beside the next action. */
export function ReportFooter({ kind, range, sharing, onKindChange }: ReportFooterProps): ReactNode {
  const { t } = useTranslation();
  const query = useDatabaseQuery(
    ['batchCounts', range],
    (database) => countBatchesInRange(database, range),
    { keepsPreviousData: true }
  );
  const batchCount = query.data?.batchCount ?? 0;
  const fileType = getFileType(kind);

  if (query.isError) {
    return (
      <FooterLayout action={<Button label={t('common.retry')} onPress={() => query.refetch()} />}>
        <FooterNotice problem="readFailed" />
      </FooterLayout>
    );
  }

  if (fileType === 'pdf' && batchCount > MAX_PDF_BATCH_COUNT) {
    return (
      <FooterLayout
        action={<Button label={t('reports.useCsv')} onPress={() => onKindChange('batches')} />}
      >
        <FooterNotice problem="tooManyBatches" batchCount={batchCount} />
      </FooterLayout>
    );
  }

  function renderStatus(): ReactNode {
    if (query.isPending || isRangeReversed(range)) {
      return null;
    }
    if (batchCount === 0) {
      return <FooterNotice problem="emptyRange" />;
    }
    if (sharing.status === 'writing') {
      return <ReportProgress kind={kind} batchCount={batchCount} sharing={sharing} />;
    }
    if (sharing.status !== 'idle') {
      return <FooterNotice problem={sharing.status} />;
    }
    return (
      <AppText variant="labelMedium">{t('reports.batchesInRange', { count: batchCount })}</AppText>
    );
  }

  return (
    <FooterLayout
      action={
        <Button
          icon={Share2}
          label={t('reports.shareFile', { fileType: fileType.toUpperCase() })}
          isBusy={sharing.status === 'writing'}
          disabled={batchCount === 0 || query.isPlaceholderData}
          onPress={() => sharing.shareReport({ kind, range })}
        />
      }
    >
      {renderStatus()}
    </FooterLayout>
  );
}
