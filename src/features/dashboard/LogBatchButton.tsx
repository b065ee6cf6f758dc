import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/ui/Button';
import type { ButtonVariant } from '@/ui/buttonColors';

export function LogBatchButton({ variant }: { variant: ButtonVariant }): ReactNode {
  const { t } = useTranslation();
  return (
    <Button
      variant={variant}
      size="large"
      icon={Plus}
      label={t('common.logBatch')}
      onPress={() => router.navigate('/batch/new')}
    />
  );
}
