import { useWindowDimensions } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';

/** iOS also reports a suppressed keyboard, and a hardware keyboard's shortcuts bar, as visible. */
const MIN_KEYBOARD_HEIGHT = 120;

/** Returns whether the on-screen keyboard is open, and the window height above it in dp. */
export function useKeyboardLayout(): { isKeyboardVisible: boolean; visibleHeight: number } {
  const { height: windowHeight } = useWindowDimensions();
  const keyboardHeight = useKeyboardState(({ isVisible, height }) =>
    isVisible && height >= MIN_KEYBOARD_HEIGHT ? height : 0
  );

  return { isKeyboardVisible: keyboardHeight > 0, visibleHeight: windowHeight - keyboardHeight };
}
