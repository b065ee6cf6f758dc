import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { type ImportInput } from '@/backup/import/importBackup';
import { AppText } from '@/ui/AppText';
import { Column } from '@/ui/Flex';

import { useRestorableSnapshot } from '../useRestorableSnapshot';

/** Only the last import can be undone, so importing a file ends an earlier offer. */
export function UndoHint({ input }: { input: ImportInput }): ReactNode {
  const { t } = useTranslation();
  const endsEarlierUndo = useRestorableSnapshot() && input.kind === 'file';

  return (
    <Column>
      <AppText variant="bodySmall" color="textSecondary" align="center">
        {t('backup.undoHint')}
      </AppText>
      {endsEarlierUndo && (
        <AppText variant="labelSmall" color="error" align="center">
          {t('backup.endsEarlierUndo')}
        </AppText>
      )}
    </Column>
  );
}
