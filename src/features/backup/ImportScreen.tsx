import { type ReactNode, useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { useCloseRoute } from '@/hooks/useCloseRoute';
import { usePickBackupFile } from '@/hooks/usePickBackupFile';
import { usePickedBackup } from '@/state/pickedBackup';
import { Button } from '@/ui/Button';
import { EmptyState } from '@/ui/EmptyState';
import { Sheet } from '@/ui/sheet/Sheet';
import { SheetScrollView } from '@/ui/sheet/SheetScrollView';

import { ImportSheet } from './ImportSheet';

/** Imports the picked file, or asks for one if a link opened the route. */
export function ImportScreen(): ReactNode {
  const { t } = useTranslation();
  const closeRoute = useCloseRoute();
  const pickBackupFile = usePickBackupFile();
  const { file, pickCount } = usePickedBackup();

  useEffect(() => () => usePickedBackup.setState({ file: null }), []);

  if (file) {
    return <ImportSheet key={pickCount} input={{ kind: 'file', file }} />;
  }
  return (
    <Sheet
      title={t('backup.file.title')}
      footer={<Button label={t('backup.chooseFile')} onPress={pickBackupFile} />}
      onClose={closeRoute}
    >
      <SheetScrollView>
        <EmptyState
          size="small"
          title={t('backup.restoreBackup')}
          message={t('backup.chooseFileMessage')}
        />
      </SheetScrollView>
    </Sheet>
  );
}
