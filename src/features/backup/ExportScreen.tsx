import { useQueryClient } from '@tanstack/react-query';
import Share2 from 'lucide-react-native/icons/share-2';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { exportBackup, type ExportedFile } from '@/backup/exportBackup';
import { shareBackup } from '@/backup/shareBackup';
import { useCloseRoute } from '@/hooks/useCloseRoute';
import { useServices } from '@/hooks/useServices';
import { throwIfAborted } from '@/lib/abort';
import { Button } from '@/ui/Button';
import { Row } from '@/ui/Flex';
import { Notice } from '@/ui/Notice';
import { Sheet } from '@/ui/sheet/Sheet';
import { SheetScrollView } from '@/ui/sheet/SheetScrollView';

import { OperationProgress } from './OperationProgress';
import { OutcomeCard } from './OutcomeCard';
import { formatRecordCounts } from './recordCounts';
import { useBackupOperation } from './useBackupOperation';

/** iOS cannot present the share sheet while it is still presenting this route. */
const SHARE_DELAY_MS = 600;

function ExportResult({ file, isShared }: { file: ExportedFile; isShared: boolean }): ReactNode {
  const { t } = useTranslation();
  const { fileName } = file;

  if (!isShared) {
    return (
      <OutcomeCard
        tone="error"
        title={t('backup.export.sharingUnavailable')}
        message={t('backup.export.keptInCache', { fileName })}
      />
    );
  }
  return (
    <>
      <OutcomeCard
        tone="success"
        title={t('backup.export.done')}
        message={t('backup.export.contents', {
          fileName,
          records: formatRecordCounts(t, file.recordCounts),
        })}
      />
      <Notice
        icon={ShieldCheck}
        title={t('backup.export.adviceTitle')}
        message={t('backup.export.adviceMessage')}
      />
    </>
  );
}

function ExportSheet({ onRestart }: { onRestart: () => void }): ReactNode {
  const { t } = useTranslation();
  const { sharing } = useServices();
  const queryClient = useQueryClient();
  const closeRoute = useCloseRoute();

  const state = useBackupOperation(async (storage, options) => {
    const shareDelay = new Promise((resolve) => setTimeout(resolve, SHARE_DELAY_MS));
    const file = await exportBackup(storage, options);
    await shareDelay;
    throwIfAborted(options.signal);

    const isShared = await shareBackup(storage.database, sharing, file);
    void queryClient.invalidateQueries();
    return { file, isShared };
  });

  const isExported = state.status === 'done' && state.result.isShared;
  const footer = !isExported ? (
    <Row gap="md" wrap>
      <Button grow variant="secondary" label={t('common.cancel')} onPress={closeRoute} />
      {state.status !== 'running' && <Button grow label={t('common.retry')} onPress={onRestart} />}
    </Row>
  ) : (
    <Row gap="md" wrap>
      <Button
        grow
        variant="secondary"
        icon={Share2}
        label={t('backup.export.again')}
        onPress={onRestart}
      />
      <Button grow label={t('common.done')} onPress={closeRoute} />
    </Row>
  );

  return (
    <Sheet title={t('backup.export.title')} footer={footer} onClose={closeRoute}>
      <SheetScrollView>
        {state.status === 'running' && (
          <OperationProgress
            title={t('backup.export.writing')}
            message={t('backup.keepOpen')}
            percent={state.percent}
          />
        )}
        {state.status === 'done' && <ExportResult {...state.result} />}
        {state.status === 'failed' && (
          <OutcomeCard
            tone="error"
            title={t('common.storageError')}
            message={t('backup.freeSpace')}
          />
        )}
      </SheetScrollView>
    </Sheet>
  );
}

export function ExportScreen(): ReactNode {
  const [attemptIndex, setAttemptIndex] = useState(0);
  return <ExportSheet key={attemptIndex} onRestart={() => setAttemptIndex(attemptIndex + 1)} />;
}
