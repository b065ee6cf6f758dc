import ListPlus from 'lucide-react-native/icons/list-plus';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button } from '@/ui/Button';
import { Row } from '@/ui/Flex';
import { IconButton } from '@/ui/IconButton';
import { useLayout } from '@/ui/useLayout';

import { useFormLayout } from './useFormLayout';

export interface SaveButtonsProps {
  isSaving: boolean;
  onSave: () => void;
  onSaveAndNew?: () => void;
}

export function SaveButtons({ isSaving, onSave, onSaveAndNew }: SaveButtonsProps): ReactNode {
  const { t } = useTranslation();
  const { isCompact } = useLayout();
  const { isFooterCondensed } = useFormLayout();

  const save = { label: t('common.save'), isBusy: isSaving, onPress: onSave };
  const saveAndNew = onSaveAndNew && {
    label: t('batchForm.saveAndNew'),
    disabled: isSaving,
    onPress: onSaveAndNew,
  };

  // Beside the figures no button may grow: Yoga would give this row the whole footer.
  if (isFooterCondensed) {
    return (
      <Row gap="sm" align="stretch">
        {saveAndNew && isCompact && <IconButton icon={ListPlus} {...saveAndNew} />}
        {saveAndNew && !isCompact && <Button variant="secondary" {...saveAndNew} />}
        <Button {...save} style={!isCompact && styles.wideSave} />
      </Row>
    );
  }

  return (
    <Row gap="sm" align="stretch">
      {saveAndNew && <Button grow variant="secondary" {...saveAndNew} />}
      <Button {...save} style={styles.growingSave} />
    </Row>
  );
}

const styles = StyleSheet.create({
  growingSave: { flexGrow: 4 },
  wideSave: { minWidth: 200 },
});
