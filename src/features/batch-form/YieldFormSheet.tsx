import type { ComponentProps, ReactNode } from 'react';

import { FormSheet } from '@/components/FormSheet';
import { Column, Row } from '@/ui/Flex';
import { SheetScrollView } from '@/ui/sheet/SheetScrollView';

import { AmountKeypad } from './keypad/AmountKeypad';
import { KeypadDisplay } from './keypad/KeypadDisplay';
import { LiveYield, type LiveYieldProps } from './LiveYield';
import { SaveButtons, type SaveButtonsProps } from './SaveButtons';
import { useFormLayout } from './useFormLayout';

type YieldFormSheetProps = ComponentProps<typeof FormSheet> & LiveYieldProps & SaveButtonsProps;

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
  const { hasSidePane, hasKeypadDisplay, isFooterCondensed, isKeypadVisible } = useFormLayout();

  const buttons = <SaveButtons isSaving={isSaving} onSave={onSave} onSaveAndNew={onSaveAndNew} />;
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
