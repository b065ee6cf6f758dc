import { useEffect, useId } from 'react';
import { Platform } from 'react-native';
import { KeyboardController } from 'react-native-keyboard-controller';

import { useLayout } from '@/ui/useLayout';

import { type KeypadTarget, useKeypadTarget } from './keypadTarget';

interface KeypadField {
  /** The window has a docked keypad, so the system keyboard must stay closed. */
  hasKeypad: boolean;
  isKeypadTarget: boolean;
  /** The keypad is appending to the text, so the caret must follow it. */
  isCaretAtEnd: boolean;
  handleFocus: () => void;
  handlePressIn: () => void;
}

/** Makes an amount field the keypad's target from its focus until another amount gets the focus. */
export function useKeypadField({ name, label, unit }: KeypadTarget): KeypadField {
  const { isTablet: hasKeypad } = useLayout();
  const fieldId = useId();
  const isActive = useKeypadTarget(({ activeFieldId }) => activeFieldId === fieldId);
  const isCaretAtEnd = useKeypadTarget(({ hasTyped }) => isActive && hasTyped);

  useEffect(() => {
    if (!isActive) {
      return undefined;
    }
    useKeypadTarget.setState({ target: { name, label, unit } });
    return () => useKeypadTarget.setState({ target: null });
  }, [isActive, name, label, unit]);

  function handleFocus(): void {
    useKeypadTarget.setState({ activeFieldId: fieldId, isTextSelected: true, hasTyped: false });
    // Android leaves the keyboard of the previous text field open. On iOS this call would reset
    // the field's `showSoftInputOnFocus`.
    if (hasKeypad && Platform.OS === 'android') {
      void KeyboardController.dismiss({ keepFocus: true });
    }
  }

  // A tap on the field that already has the focus replaces its selection with a caret.
  function handlePressIn(): void {
    if (isActive) {
      useKeypadTarget.setState({ isTextSelected: false });
    }
  }

  return {
    hasKeypad,
    isKeypadTarget: hasKeypad && isActive,
    isCaretAtEnd,
    handleFocus,
    handlePressIn,
  };
}
