import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';

import { Card } from '@/ui/Card';
import { EmptyState } from '@/ui/EmptyState';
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
        <Card variant="tinted">
          <EmptyState title={t('insights.empty.title')} message={message}>
            {children}
          </EmptyState>
        </Card>
      </Column>
    </ScrollView>
  );
}
