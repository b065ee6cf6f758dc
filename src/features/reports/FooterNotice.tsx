import CalendarX from 'lucide-react-native/icons/calendar-x';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Files from 'lucide-react-native/icons/files';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/ui/Notice';
import { useAnnouncement } from '@/ui/useAnnouncement';

import { MAX_PDF_BATCH_COUNT } from './pdf/loadProductionReport';

const NOTICES = {
  emptyRange: { icon: CalendarX, tone: 'neutral', textKey: 'reports.emptyRange' },
  tooManyBatches: { icon: Files, tone: 'primary', textKey: 'reports.tooManyBatches' },
  unavailable: { icon: CircleAlert, tone: 'primary', textKey: 'reports.sharingUnavailable' },
  failed: { icon: CircleAlert, tone: 'error', textKey: 'reports.failed' },
  readFailed: { icon: CircleAlert, tone: 'error', textKey: 'common.readError' },
} as const;

interface FooterNoticeProps {
  problem: keyof typeof NOTICES;
  batchCount?: number;
}

export function FooterNotice({ problem, batchCount }: FooterNoticeProps): ReactNode {
  const { t } = useTranslation();
  const { icon, tone, textKey } = NOTICES[problem];
  const title = t(`${textKey}.title`, { batchCount });
  const message = t(`${textKey}.message`, { maxBatchCount: MAX_PDF_BATCH_COUNT });
  useAnnouncement(title);

  return <Notice icon={icon} tone={tone} title={title} message={message} />;
}
