import ListPlus from 'lucide-react-native/icons/list-plus';
import type { ComponentProps, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { FormSheet } from '@/components/FormSheet';
import { Button } from '@/ui/Button';
import { Column, Row } from '@/ui/Flex';
import { IconButton } from '@/ui/IconButton';
import { SheetScrollView } from '@/ui/sheet/SheetScrollView';
import { useLayout } from '@/ui/useLayout';

import { AmountKeypad } from './keypad/AmountKeypad';
import { KeypadDisplay } from './keypad/KeypadDisplay';
import { LiveYield, type LiveYieldProps } from './LiveYield';
import { useFormLayout } from './useFormLayout';

interface YieldFormSheetProps extends ComponentProps<typeof FormSheet>, LiveYieldProps {
  isSaving: boolean;
  onSave: () => void;
  onSaveAndNew?: () => void;
}

/** The sheet of a form with waste rows. It arranges the keypad, the live figures and Save. */
export function YieldFormSheet({
  unitValue,
  storedWaste,
  isSaving,
  onSave,
  onSaveAndNew,
  children,
  ...sheetProps
}: YieldFormSheetProps): ReactNode {
  const { t } = useTranslation();
  const { isCompact } = useLayout();
  const { hasSidePane, hasKeypadDisplay, isFooterCondensed, isKeypadVisible } = useFormLayout();

  const saveAndNewProps = onSaveAndNew && {
    label: t('batchForm.saveAndNew'),
    disabled: isSaving,
    onPress: onSaveAndNew,
  };
  const buttons = (
    <Row gap="sm" align="stretch">
      {saveAndNewProps &&
        (isFooterCondensed && isCompact ? (
          <IconButton icon={ListPlus} {...saveAndNewProps} />
        ) : (
          <Button grow variant="secondary" {...saveAndNewProps} />
        ))}
      <Button
        grow
        label={t('common.save')}
        isBusy={isSaving}
        onPress={onSave}
        style={[styles.save, isFooterCondensed && !isCompact && styles.wideSave]}
      />
    </Row>
  );
  const figures = <LiveYield unitValue={unitValue} storedWaste={storedWaste} />;
  const keypad = isKeypadVisible && <AmountKeypad />;
  const keypadDisplay = isKeypadVisible && hasKeypadDisplay && <KeypadDisplay />;

  const sidePane = (
    <>
      {keypadDisplay}
      {keypad}
      {figures}
      {buttons}
    </>
  );

  const footer = isFooterCondensed ? (
    <Row gap="md">
      <Column flex={1}>{figures}</Column>
      {buttons}
    </Row>
  ) : (
    <Row gap="xxl" align="stretch">
      {keypad && <Column flex={1}>{keypad}</Column>}
      <Column flex={1} gap="md" justify="space-between">
        {keypadDisplay}
        {figures}
        {buttons}
      </Column>
    </Row>
  );

  return (
    <FormSheet {...(hasSidePane ? { sidePane } : { footer })} {...sheetProps}>
      <SheetScrollView>{children}</SheetScrollView>
    </FormSheet>
  );
}

const styles = StyleSheet.create({
  save: { flexGrow: 4, flexShrink: 0 },
  wideSave: { minWidth: 200 },
});
