import { useWindowDimensions } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';

import { breakpoints } from '@/theme';

export interface Layout {
  /** Under 600 dp wide: one column, and sheets at the bottom edge. */
  isCompact: boolean;
  /** At least 900 dp wide. */
  isWide: boolean;
  /** A phone in landscape. */
  isShort: boolean;
  /** A side rail and two panes: a wide window, or a short one with no height for a tab bar. */
  hasTwoPanes: boolean;
  /** A tablet in either orientation. */
  isTablet: boolean;
}

export function useLayout(): Layout {
  const { width, height } = useWindowDimensions();
  const isCompact = width < breakpoints.mediumWidth;
  const isWide = width >= breakpoints.wideWidth;
  const isShort = height < breakpoints.shortHeight;

  return {
    isCompact,
    isWide,
    isShort,
    hasTwoPanes: isWide || (isShort && !isCompact),
    isTablet: Math.min(width, height) >= breakpoints.tabletEdge,
  };
}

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
