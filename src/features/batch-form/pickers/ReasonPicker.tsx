import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormOverlay } from '@/components/FormSheet';
import { saveWasteReason } from '@/db/wasteReasons';
import { useWasteReasons } from '@/hooks/catalogQueries';
import { useDatabaseMutation } from '@/hooks/useDatabaseMutation';
import { createId } from '@/lib/ids';
import type { NamedRecord } from '@/lib/names';
import { Button } from '@/ui/Button';

import { CatalogPicker } from './CatalogPicker';

export function ReasonPicker({ onSelect }: { onSelect: (reason: NamedRecord) => void }): ReactNode {
  const { t } = useTranslation();
  const { closeOverlay } = useFormOverlay();
  const reasonsQuery = useWasteReasons();

  function selectReason(reason: NamedRecord): void {
    closeOverlay();
    onSelect(reason);
  }

  const createMutation = useDatabaseMutation(saveWasteReason, {
    onSuccess: (_result, reason) => selectReason(reason),
  });

  return (
    <CatalogPicker
      table="waste_reason"
      query={reasonsQuery}
      title={t('batchForm.chooseReason')}
      searchLabel={t('batchForm.searchOrCreate')}
      onSelect={selectReason}
      renderCreateControls={(name) => (
        <Button
          variant="secondary"
          icon={Plus}
          label={t('batchForm.create', { name })}
          isBusy={createMutation.isPending}
          onPress={() => createMutation.mutate({ id: createId(), name })}
        />
      )}
    />
  );
}
