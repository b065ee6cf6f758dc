import { createContext, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useRequiredContext } from '@/hooks/useRequiredContext';
import { ConfirmDialog } from '@/ui/sheet/ConfirmDialog';
import { Sheet, type SheetProps } from '@/ui/sheet/Sheet';

const OverlayContext = createContext<((overlay: ReactNode) => void) | null>(null);

interface FormSheetProps extends SheetProps {
  hasChanges: () => boolean;
  /** Called before `onClose` when the user discards the changes. */
  onDiscard?: () => void;
}

/** A `Sheet` that asks before it closes with unsaved changes, and whose fields can open pickers. */
export function FormSheet({
  hasChanges,
  onDiscard,
  onClose,
  overlay,
  ...sheetProps
}: FormSheetProps): ReactNode {
  const { t } = useTranslation();
  const [fieldOverlay, setFieldOverlay] = useState<ReactNode>(null);
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);

  const discardDialog = isConfirmingDiscard && (
    <ConfirmDialog
      title={t('common.discardDialog.title')}
      message={t('common.discardDialog.message')}
      confirmLabel={t('common.discard')}
      cancelLabel={t('common.discardDialog.keepEditing')}
      onConfirm={() => {
        onDiscard?.();
        onClose();
      }}
      onCancel={() => setIsConfirmingDiscard(false)}
    />
  );

  return (
    <OverlayContext value={setFieldOverlay}>
      <Sheet
        overlay={discardDialog || overlay || fieldOverlay}
        onClose={() => (hasChanges() ? setIsConfirmingDiscard(true) : onClose())}
        {...sheetProps}
      />
    </OverlayContext>
  );
}

/** Lets a field show a picker over the enclosing `FormSheet`. */
export function useFormOverlay(): {
  showOverlay: (overlay: ReactNode) => void;
  closeOverlay: () => void;
} {
  const setOverlay = useRequiredContext(OverlayContext, 'OverlayContext');
  return { showOverlay: setOverlay, closeOverlay: () => setOverlay(null) };
}
