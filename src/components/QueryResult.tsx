import type { UseQueryResult } from '@tanstack/react-query';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { spacing } from '@/theme';
import { Button } from '@/ui/Button';
import { EmptyState } from '@/ui/EmptyState';
import { LoadingState } from '@/ui/LoadingState';

interface QueryResultProps<Data> {
  query: UseQueryResult<Data>;
  children: (data: Data) => ReactNode;
}

/** Renders the loading state, the read failure with its retry, or `children` with the data. */
export function QueryResult<Data>({ query, children }: QueryResultProps<Data>): ReactNode {
  const { t } = useTranslation();

  if (query.isPending) {
    return <LoadingState />;
  }
  if (query.isError) {
    return (
      <ScrollView contentContainerStyle={styles.error}>
        <EmptyState
          size="small"
          title={t('common.readError.title')}
          message={t('common.readError.message')}
        >
          <Button icon={RotateCw} label={t('common.retry')} onPress={() => query.refetch()} />
        </EmptyState>
      </ScrollView>
    );
  }
  return children(query.data);
}

const styles = StyleSheet.create({
  error: { flexGrow: 1, justifyContent: 'center', padding: spacing.xl },
});
