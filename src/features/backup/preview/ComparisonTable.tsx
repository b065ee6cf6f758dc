import { isSameYear } from 'date-fns/isSameYear';
import { parseISO } from 'date-fns/parseISO';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { ImportPreview, ShopOverview } from '@/backup/import/types';
import { useCurrentDate } from '@/hooks/useCurrentDate';
import { useFormatters } from '@/hooks/useFormatters';
import { MISSING_FIGURE } from '@/lib/formatters';

import { FigureTable } from './FigureTable';

interface ComparisonTableProps {
  sourceHeading: string;
  preview: ImportPreview;
}

/** Sets the figures of a file or snapshot beside the device's. */
export function ComparisonTable({ sourceHeading, preview }: ComparisonTableProps): ReactNode {
  const { t } = useTranslation();
  const { formatCount, formatDate } = useFormatters();
  const today = useCurrentDate();
  const shops = [preview.source, preview.device];

  function formatLatestDate({ latestDate }: ShopOverview): string {
    if (latestDate === null) {
      return MISSING_FIGURE;
    }
    const isThisYear = isSameYear(parseISO(latestDate), parseISO(today));
    return formatDate(latestDate, isThisYear ? 'dayMonth' : 'dayMonthYear');
  }

  return (
    <FigureTable
      headings={[sourceHeading, t('backup.preview.onDevice')]}
      rows={[
        {
          label: t('common.tabs.sweets'),
          figures: shops.map((shop) => formatCount(shop.sweetCount)),
        },
        { label: t('common.batches'), figures: shops.map((shop) => formatCount(shop.batchCount)) },
        { label: t('backup.preview.latestBatch'), figures: shops.map(formatLatestDate) },
      ]}
    />
  );
}
