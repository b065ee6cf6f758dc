import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '../AppText';
import { Button } from '../Button';
import { Row } from '../Flex';
import { Sheet } from './Sheet';
import { SheetScrollView } from './SheetScrollView';

interface ConfirmDialogProps {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isBusy?: boolean;
  onConfirm: () => void;
  onCancel: () => void;
}

/** A question with two answers. Pass it as the `overlay` of a `Sheet`. */
export function ConfirmDialog({
  title,
  message,
  confirmLabel,
  cancelLabel,
  isBusy,
  onConfirm,
  onCancel,
}: ConfirmDialogProps): ReactNode {
  const { t } = useTranslation();

  const footer = (
    <Row gap="md" wrap>
      <Button
        grow
        variant="secondary"
        label={cancelLabel ?? t('common.cancel')}
        onPress={onCancel}
      />
      <Button grow variant="destructive" label={confirmLabel} isBusy={isBusy} onPress={onConfirm} />
    </Row>
  );

  return (
    <Sheet width="small" title={title} footer={footer} onClose={onCancel}>
      <SheetScrollView>
        <AppText variant="bodyLarge">{message}</AppText>
      </SheetScrollView>
    </Sheet>
  );
}
