import { type ReactNode, useCallback } from 'react';
import { useFormContext } from 'react-hook-form';

import { useDecimalSeparator } from '@/hooks/useDecimalSeparator';
import { BACKSPACE_KEY, Keypad } from '@/ui/Keypad';

import { useKeypadTarget } from './keypadTarget';
import type { BatchFormValues } from '../model/formValues';

/** The docked keypad, which edits the amount field that had the focus last. */
export function AmountKeypad(): ReactNode {
  const { getValues, setValue } = useFormContext<BatchFormValues>();
  const separator = useDecimalSeparator();
  const hasTarget = useKeypadTarget(({ target }) => target !== null);

  const handleKeyPress = useCallback(
    (key: string) => {
      const { target, isTextSelected, hasTyped } = useKeypadTarget.getState();
      if (target) {
        const text = isTextSelected && !hasTyped ? '' : getValues(target.name);
        setValue(target.name, key === BACKSPACE_KEY ? text.slice(0, -1) : text + key);
        useKeypadTarget.setState({ hasTyped: true });
      }
    },
    [getValues, setValue]
  );

  return <Keypad decimalSeparator={separator} disabled={!hasTarget} onKeyPress={handleKeyPress} />;
}
