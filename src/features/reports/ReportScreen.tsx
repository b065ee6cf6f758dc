import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useCloseRoute } from '@/hooks/useCloseRoute';
import { useCurrentDate } from '@/hooks/useCurrentDate';
import { Columns } from '@/ui/Columns';
import { Sheet } from '@/ui/sheet/Sheet';
import { SheetScrollView } from '@/ui/sheet/SheetScrollView';
import { useLayout } from '@/ui/useLayout';

import { KindField } from './KindField';
import { PeriodField } from './PeriodField';
import { ReportFooter } from './ReportFooter';
import { type Period, resolveRange } from './reportRange';
import { useShareReport } from './useShareReport';
import type { ReportKind } from './writeReportFile';

export function ReportScreen(): ReactNode {
  const { t } = useTranslation();
  const { hasTwoPanes } = useLayout();
  const closeRoute = useCloseRoute();
  const today = useCurrentDate();
  const sharing = useShareReport();
  const [period, setPeriod] = useState<Period>({ name: 'thisMonth' });
  const [kind, setKind] = useState<ReportKind>('register');

  function changePeriod(nextPeriod: Period): void {
    sharing.resetSharing();
    setPeriod(nextPeriod);
  }

  function changeKind(nextKind: ReportKind): void {
    sharing.resetSharing();
    setKind(nextKind);
  }

  return (
    <Sheet
      title={t('reports.title')}
      width={hasTwoPanes ? 'large' : 'medium'}
      footer={
        <ReportFooter
          kind={kind}
          range={resolveRange(period, today)}
          sharing={sharing}
          onKindChange={changeKind}
        />
      }
      onClose={closeRoute}
    >
      <SheetScrollView>
        <Columns
          isSideBySide={hasTwoPanes}
          first={<PeriodField period={period} today={today} onChange={changePeriod} />}
          second={<KindField kind={kind} onChange={changeKind} />}
        />
      </SheetScrollView>
    </Sheet>
  );
}
