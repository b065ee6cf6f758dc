import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';

import { EmptyStateCard } from '@/ui/EmptyStateCard';
import { Column } from '@/ui/Flex';
import { screenContentStyles } from '@/ui/Screen';

interface EmptyPeriodProps {
  filterBar: ReactNode;
  message: string;
  /** The button for the next action. */
  children?: ReactNode;
}

export function EmptyPeriod({ filterBar, message, children }: EmptyPeriodProps): ReactNode {
  const { t } = useTranslation();

  return (
    <ScrollView contentContainerStyle={screenContentStyles.singlePane}>
      <Column gap="md">
        {filterBar}
        <EmptyStateCard title={t('insights.empty.title')} message={message}>
          {children}
        </EmptyStateCard>
      </Column>
    </ScrollView>
  );
}
