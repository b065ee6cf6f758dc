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

const DOUBLE_PRESS_INTERVAL_MS = 1000;

interface ShareDayButtonProps {
  date: LocalDate;
  isLabelVisible?: boolean;
}

/** Opens the system share sheet with the summary of `date`. */
export function ShareDayButton({ date, isLabelVisible = false }: ShareDayButtonProps): ReactNode {
  const { t } = useTranslation();
  const database = useDatabase();
  const { locale, sharing } = useServices();
  // A lock could stay held: on iOS, `shareText` never settles if the user picks an app and cancels.
  const lastShareTimeRef = useRef(0);

  async function shareDay(): Promise<void> {
    if (Math.abs(Date.now() - lastShareTimeRef.current) < DOUBLE_PRESS_INTERVAL_MS) {
      return;
    }
    lastShareTimeRef.current = Date.now();

    try {
      const context = createReportContext(usePreferences.getState(), locale);
      await sharing.shareText(formatDailySummary(await loadDailySummary(database, date), context));
    } catch (error) {
      console.warn(`Failed to share the summary of ${date}`, error);
      showToast(t('reports.shareDayFailed'), { tone: 'error' });
    }
  }

  const buttonProps = { icon: Share2, label: t('reports.shareDay'), onPress: shareDay };

  return isLabelVisible ? (
    <Button variant="secondary" size="small" {...buttonProps} />
  ) : (
    <IconButton {...buttonProps} />
  );
}
