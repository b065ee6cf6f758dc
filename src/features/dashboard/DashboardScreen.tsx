import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ShareDayButton } from '@/components/daily-summary/ShareDayButton';
import { QueryResult } from '@/components/QueryResult';
import { useCurrentDate } from '@/hooks/useCurrentDate';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';
import { useFormatters } from '@/hooks/useFormatters';
import { Screen } from '@/ui/Screen';
import { useLayout } from '@/ui/useLayout';

import { DashboardContent } from './DashboardContent';
import { FirstLaunch } from './FirstLaunch';
import { loadDashboard } from './loadDashboard';

export function DashboardScreen(): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const { isCompact } = useLayout();
  const today = useCurrentDate();
  const query = useDatabaseQuery(['dashboard', today], (database) =>
    loadDashboard(database, today)
  );

  const date = formatDate(today, isCompact ? 'shortWeekdayDate' : 'longWeekdayDate');
  const batchCount = query.data?.todayBatches.length ?? 0;
  const status =
    batchCount > 0 ? `${date} · ${t('common.batchCount', { count: batchCount })}` : date;

  return (
    <Screen
      title={t('common.tabs.today')}
      status={status}
      actions={batchCount > 0 && <ShareDayButton date={today} isLabelVisible={!isCompact} />}
    >
      <QueryResult query={query}>
        {(dashboard) =>
          dashboard.hasSweets ? <DashboardContent {...dashboard} /> : <FirstLaunch />
        }
      </QueryResult>
    </Screen>
  );
}
