import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { LocalDate } from '@/lib/types';
import { Button } from '@/ui/Button';
import { Card } from '@/ui/Card';
import { EmptyState } from '@/ui/EmptyState';

export function EmptyDay({ date, today }: { date: LocalDate; today: LocalDate }): ReactNode {
  const { t } = useTranslation();
  const textKey = date === today ? 'emptyToday' : 'emptyPastDay';

  return (
    <Card>
      <EmptyState
        size="small"
        title={t(`calendar.${textKey}.title`)}
        message={t(`calendar.${textKey}.message`)}
      >
        <Button
          icon={Plus}
          label={t('common.logBatch')}
          onPress={() => router.navigate(`/batch/new?date=${date}`)}
        />
      </EmptyState>
    </Card>
  );
}
