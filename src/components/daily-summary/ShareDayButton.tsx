import { useMutation } from '@tanstack/react-query';
import Share2 from 'lucide-react-native/icons/share-2';
import { type ReactNode, useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { useDatabase } from '@/hooks/useDatabase';
import { useServices } from '@/hooks/useServices';
import { createReportContext } from '@/lib/reportContext';
import type { LocalDate } from '@/lib/types';
import { usePreferences } from '@/state/preferences';
import { Button } from '@/ui/Button';
import { IconButton } from '@/ui/IconButton';
import { showToast } from '@/ui/toast';

import { formatDailySummary } from './formatDailySummary';
import { loadDailySummary } from './loadDailySummary';

interface ShareDayButtonProps {
  date: LocalDate;
  isLabelVisible?: boolean;
}

/** Opens the system share sheet with the summary of `date`. */
export function ShareDayButton({ date, isLabelVisible = false }: ShareDayButtonProps): ReactNode {
  const { t } = useTranslation();
  const database = useDatabase();
  const { locale, sharing } = useServices();
  // A second press can precede the render that `isPending` causes.
  const isSharingRef = useRef(false);

  const { mutate } = useMutation({
    async mutationFn() {
      const context = createReportContext(usePreferences.getState(), locale);
      await sharing.shareText(formatDailySummary(await loadDailySummary(database, date), context));
    },
    onError: () => showToast(t('reports.shareDayFailed'), { tone: 'error' }),
    onSettled: () => {
      isSharingRef.current = false;
    },
  });

  function shareDay(): void {
    if (!isSharingRef.current) {
      isSharingRef.current = true;
      mutate();
    }
  }

  const buttonProps = { icon: Share2, label: t('reports.shareDay'), onPress: shareDay };

  return isLabelVisible ? (
    <Button variant="secondary" size="small" {...buttonProps} />
  ) : (
    <IconButton {...buttonProps} />
  );
}
