import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { parseISO } from 'date-fns/parseISO';
import { router } from 'expo-router';
import type { TFunction } from 'i18next';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Undo2 from 'lucide-react-native/icons/undo-2';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { getLastRestoreDate } from '@/backup/snapshotExpiry';
import { getLastExportAt } from '@/db/backup/exportQueries';
import type { Snapshot } from '@/db/backup/snapshots';
import { useCurrentDate } from '@/hooks/useCurrentDate';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';
import { useFormatters } from '@/hooks/useFormatters';
import { usePickBackupFile } from '@/hooks/usePickBackupFile';
import type { LocalDate, Timestamp } from '@/lib/types';
import { AppText } from '@/ui/AppText';
import { Button } from '@/ui/Button';
import { Card } from '@/ui/Card';
import { Column, Row } from '@/ui/Flex';
import { Icon } from '@/ui/Icon';
import { ListCard } from '@/ui/ListCard';
import { ListRow } from '@/ui/ListRow';

import { useRestorableSnapshot } from './useRestorableSnapshot';

function formatLastExport(t: TFunction, lastExportAt: Timestamp | null, today: LocalDate): string {
  if (lastExportAt === null) {
    return t('backup.lastExport.never');
  }

  const dayCount = differenceInCalendarDays(parseISO(today), parseISO(lastExportAt));
  return dayCount > 0
    ? t('backup.lastExport.daysAgo', { count: dayCount })
    : t('backup.lastExport.today');
}

function UndoImportRow({ snapshot }: { snapshot: Snapshot }): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const date = formatDate(getLastRestoreDate(snapshot), 'dayMonth');

  return (
    <ListCard>
      <ListRow
        title={t('backup.snapshot.title')}
        subtitle={t('backup.snapshot.availableUntil', { date })}
        leading={<Icon icon={Undo2} />}
        trailing={<Icon icon={ChevronRight} />}
        onPress={() => router.navigate('/backup/undo')}
      />
    </ListCard>
  );
}

/** The part of Settings that exports, imports and undoes an import. */
export function BackupSection(): ReactNode {
  const { t } = useTranslation();
  const today = useCurrentDate();
  const pickBackupFile = usePickBackupFile();
  const { data: lastExportAt } = useDatabaseQuery(['lastExportAt'], getLastExportAt);
  const snapshot = useRestorableSnapshot();

  return (
    <>
      <Card variant="primary">
        <Row gap="md">
          <Icon icon={ShieldCheck} color="onPrimary" size={28} />
          <Column flex={1}>
            <AppText role="heading" variant="titleSmall" color="onPrimary">
              {t('common.privacy.title')}
            </AppText>
            <AppText color="onPrimary">
              {/* A space keeps the height of the line while the query runs. */}
              {lastExportAt === undefined ? ' ' : formatLastExport(t, lastExportAt, today)}
            </AppText>
          </Column>
        </Row>
        <Row gap="sm" wrap>
          <Button
            grow
            variant="ink"
            label={t('backup.export.title')}
            onPress={() => router.navigate('/backup/export')}
          />
          <Button
            grow
            variant="secondary"
            label={t('backup.file.title')}
            onPress={pickBackupFile}
          />
        </Row>
      </Card>
      {snapshot && <UndoImportRow snapshot={snapshot} />}
    </>
  );
}
