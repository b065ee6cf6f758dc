import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { RecordLoader } from '@/components/RecordLoader';
import { getBatchDetail } from '@/db/batchDetail';
import { useWasteReasons } from '@/hooks/catalogQueries';
import { useCloseRoute } from '@/hooks/useCloseRoute';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';
import { calculateBatchYield } from '@/lib/yield';
import { Button } from '@/ui/Button';
import { EmptyState } from '@/ui/EmptyState';
import { Sheet } from '@/ui/sheet/Sheet';
import { SheetScrollView } from '@/ui/sheet/SheetScrollView';

import { AddWasteForm } from './AddWasteForm';

function NoYieldSheet(): ReactNode {
  const { t } = useTranslation();
  const closeRoute = useCloseRoute();

  return (
    <Sheet width="small" title={t('common.addWaste')} onClose={closeRoute}>
      <SheetScrollView>
        <EmptyState
          size="small"
          title={t('batchForm.nothingLeft.title')}
          message={t('batchForm.nothingLeft.message')}
        >
          <Button label={t('common.goBack')} onPress={closeRoute} />
        </EmptyState>
      </SheetScrollView>
    </Sheet>
  );
}

export function AddWasteScreen({ batchId }: { batchId: string }): ReactNode {
  const { t } = useTranslation();
  // Starts before the batch query, so the reason chips are there when the sheet opens.
  useWasteReasons();
  const query = useDatabaseQuery(
    ['addWaste', batchId],
    (database) => getBatchDetail(database, batchId),
    { isReadOnce: true }
  );

  return (
    <RecordLoader query={query} title={t('common.addWaste')}>
      {({ batch, sweet }) =>
        calculateBatchYield(batch).netYield > 0 ? (
          <AddWasteForm batch={batch} sweet={sweet} />
        ) : (
          <NoYieldSheet />
        )
      }
    </RecordLoader>
  );
}
