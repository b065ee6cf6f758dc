import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useCloseRoute } from '@/hooks/useCloseRoute';
import { LoadingState } from '@/ui/LoadingState';
import { Sheet } from '@/ui/sheet/Sheet';

import { QueryResult } from './QueryResult';
import { SheetMessage } from './SheetMessage';

interface RecordLoaderProps<Data> {
  /** Resolves to `null` if the record does not exist. */
  query: UseQueryResult<Data | null>;
  /** The title of the sheet that reports a read failure or a deleted record. */
  title: string;
  /** Renders the route's own sheet. */
  children: (data: Data) => ReactNode;
}

/** Loads the record of a sheet route before the sheet opens, so the sheet opens at its full size. */
export function RecordLoader<Data>({ query, title, children }: RecordLoaderProps<Data>): ReactNode {
  const { t } = useTranslation();
  const closeRoute = useCloseRoute();

  if (query.isPending) {
    return <LoadingState />;
  }
  if (query.isSuccess && query.data !== null) {
    return children(query.data);
  }
  return (
    <Sheet width="small" title={title} onClose={closeRoute}>
      <QueryResult query={query}>
        {() => (
          <SheetMessage
            title={t('common.deletedRecord.title')}
            message={t('common.deletedRecord.message')}
          />
        )}
      </QueryResult>
    </Sheet>
  );
}
