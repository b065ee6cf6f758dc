import noop from 'lodash/noop';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { BackupFileError } from '@/backup/file/errors';
import type { ImportInput } from '@/backup/import/importBackup';
import { useCloseRoute } from '@/hooks/useCloseRoute';
import { usePickBackupFile } from '@/hooks/usePickBackupFile';
import { Button } from '@/ui/Button';
import { Notice } from '@/ui/Notice';
import { Sheet } from '@/ui/sheet/Sheet';
import { SheetScrollView } from '@/ui/sheet/SheetScrollView';
import { useLayout } from '@/ui/useLayout';

import { formatFileProblem } from './formatFileProblem';
import { ImportResult } from './ImportResult';
import { OperationProgress } from './OperationProgress';
import { OutcomeCard } from './OutcomeCard';
import { isDestructive } from './preview/modeEffects';
import { PreviewContent } from './preview/PreviewContent';
import { type ImportState, useImport } from './useImport';

interface ImportStepProps {
  input: ImportInput;
  state: ImportState;
}

function ImportFailure({ error }: { error: unknown }): ReactNode {
  const { t } = useTranslation();
  const text =
    error instanceof BackupFileError
      ? { title: t('backup.notRecognised'), message: formatFileProblem(t, error.problem) }
      : { title: t('common.storageError'), message: t('backup.freeSpace') };

  return (
    <>
      <OutcomeCard tone="error" {...text} />
      <Notice icon={ShieldCheck} title={t('common.readError.message')} />
    </>
  );
}

function ImportBody({ input, state }: ImportStepProps): ReactNode {
  const { t } = useTranslation();

  switch (state.step) {
    case 'reading':
    case 'writing':
      return (
        <OperationProgress
          title={t(`backup.${input.kind}.${state.step}`)}
          message={t(state.step === 'reading' ? 'backup.nothingChangesYet' : 'backup.keepOpen')}
          percent={state.percent}
        />
      );
    case 'preview':
      return <PreviewContent input={input} choice={state} />;
    case 'done':
      return <ImportResult kind={input.kind} summary={state.summary} />;
    case 'failed':
      return <ImportFailure error={state.error} />;
  }
}

function ImportAction({ input, state }: ImportStepProps): ReactNode {
  const { t } = useTranslation();
  const closeRoute = useCloseRoute();
  const pickBackupFile = usePickBackupFile();

  if (state.step === 'reading') {
    return <Button variant="secondary" label={t('common.cancel')} onPress={closeRoute} />;
  }
  if (state.step === 'preview') {
    return (
      <Button
        variant={isDestructive(state.mode, state.preview) ? 'destructive' : 'primary'}
        label={t(
          input.kind === 'snapshot' ? 'backup.snapshot.confirm' : `backup.modes.${state.mode}`
        )}
        onPress={state.confirmMode}
      />
    );
  }
  if (state.step === 'failed' && input.kind === 'file') {
    return <Button label={t('backup.chooseFile')} onPress={pickBackupFile} />;
  }
  return (
    <Button
      label={t(state.step === 'done' ? 'common.done' : 'common.goBack')}
      onPress={closeRoute}
    />
  );
}

/** Takes a backup file or a snapshot from validation through the preview to the summary. */
export function ImportSheet({ input }: { input: ImportInput }): ReactNode {
  const { t } = useTranslation();
  const { hasTwoPanes } = useLayout();
  const closeRoute = useCloseRoute();
  const state = useImport(input);
  const isWriting = state.step === 'writing';

  return (
    <Sheet
      width={hasTwoPanes && state.step === 'preview' ? 'large' : 'medium'}
      title={t(`backup.${input.kind}.title`)}
      // The key ends a press on Cancel that the preview interrupts, instead of confirming with it.
      footer={!isWriting && <ImportAction key={state.step} input={input} state={state} />}
      onClose={isWriting ? noop : closeRoute}
    >
      <SheetScrollView>
        <ImportBody input={input} state={state} />
      </SheetScrollView>
    </Sheet>
  );
}
