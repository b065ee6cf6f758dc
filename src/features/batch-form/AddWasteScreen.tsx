import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { RecordLoader } from '@/components/RecordLoader';
import { SheetMessage } from '@/components/SheetMessage';
import { getBatchDetail } from '@/db/batchDetail';
import { useWasteReasons } from '@/hooks/catalogQueries';
import { useCloseRoute } from '@/hooks/useCloseRoute';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';
import { calculateBatchYield } from '@/lib/yield';
import { Sheet } from '@/ui/sheet/Sheet';

import { AddWasteForm } from './AddWasteForm';

function NoYieldSheet(): ReactNode {
  const { t } = useTranslation();
  const closeRoute = useCloseRoute();

  return (
    <Sheet width="small" title={t('common.addWaste')} onClose={closeRoute}>
      <SheetMessage
        title={t('batchForm.nothingLeft.title')}
        message={t('batchForm.nothingLeft.message')}
      />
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
