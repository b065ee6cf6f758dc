import { router } from 'expo-router';
import Trash from 'lucide-react-native/icons/trash';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { SweetPhoto } from '@/components/SweetPhoto';
import type { BatchDetail } from '@/db/batchDetail';
import { deleteBatch, restoreBatch } from '@/db/batchMutations';
import { useCloseRoute } from '@/hooks/useCloseRoute';
import { useDatabaseMutation } from '@/hooks/useDatabaseMutation';
import { useFormatters } from '@/hooks/useFormatters';
import { getWrittenDate } from '@/lib/dates';
import { Button } from '@/ui/Button';
import { Columns } from '@/ui/Columns';
import { Row } from '@/ui/Flex';
import { IconButton } from '@/ui/IconButton';
import { ConfirmDialog } from '@/ui/sheet/ConfirmDialog';
import { Sheet } from '@/ui/sheet/Sheet';
import { SheetScrollView } from '@/ui/sheet/SheetScrollView';
import { showToast } from '@/ui/toast';
import { useLayout } from '@/ui/useLayout';

import { IngredientsSection, NotesSection, WasteSection } from './BatchSections';
import { YieldCard } from './YieldCard';

export function BatchDetailSheet({ batch, sweet, ingredients, reasons }: BatchDetail): ReactNode {
  const { t } = useTranslation();
  const { formatAmount, formatDate, formatTime } = useFormatters();
  const { hasTwoPanes } = useLayout();
  const closeRoute = useCloseRoute();
  const [isConfirmingDelete, setIsConfirmingDelete] = useState(false);

  const restoreMutation = useDatabaseMutation(restoreBatch, {
    onSuccess: () => showToast(t('batchDetail.restored')),
  });
  const deleteMutation = useDatabaseMutation(deleteBatch, {
    onSuccess: (deletedBatch) => {
      closeRoute();
      showToast(t('batchDetail.deleted'), {
        action: { label: t('common.undo'), onPress: () => restoreMutation.mutate(deletedBatch) },
      });
    },
  });

  const deleteDialog = isConfirmingDelete && (
    <ConfirmDialog
      title={t('batchDetail.deleteTitle')}
      message={t('batchDetail.deleteMessage', {
        name: sweet.name,
        amount: formatAmount(batch.quantityProduced, batch.unit),
      })}
      confirmLabel={t('common.delete')}
      isBusy={deleteMutation.isPending}
      onConfirm={() => deleteMutation.mutate(batch.id)}
      onCancel={() => setIsConfirmingDelete(false)}
    />
  );

  const footer = (
    <Row gap="sm" align="stretch">
      <IconButton
        variant="destructive"
        icon={Trash}
        label={t('batchDetail.delete')}
        onPress={() => setIsConfirmingDelete(true)}
      />
      {!sweet.archived && (
        <Button
          grow
          variant="secondary"
          label={t('common.makeAgain')}
          onPress={() => router.replace(`/batch/${batch.id}/duplicate`)}
        />
      )}
      <Button
        grow
        label={t('common.edit')}
        onPress={() => router.navigate(`/batch/${batch.id}/edit`)}
      />
    </Row>
  );

  return (
    <Sheet
      width={hasTwoPanes ? 'large' : 'medium'}
      title={sweet.name}
      status={`${formatDate(getWrittenDate(batch.producedAt), 'dayMonthYear')} · ${formatTime(batch.producedAt)}`}
      leading={<SweetPhoto name={sweet.name} photoUri={sweet.photoUri} />}
      footer={footer}
      overlay={deleteDialog}
      onClose={closeRoute}
    >
      <SheetScrollView>
        <Columns
          isSideBySide={hasTwoPanes}
          first={
            <>
              <YieldCard batch={batch} />
              <WasteSection batch={batch} reasons={reasons} />
            </>
          }
          second={
            <>
              <IngredientsSection batch={batch} ingredients={ingredients} />
              {batch.notes !== '' && <NotesSection notes={batch.notes} />}
            </>
          }
        />
      </SheetScrollView>
    </Sheet>
  );
}
