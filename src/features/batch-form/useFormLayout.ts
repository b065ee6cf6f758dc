import { useWindowDimensions } from 'react-native';

import { breakpoints } from '@/theme';
import { SIDE_PANE_WIDTH } from '@/ui/sheet/Sheet';
import { useTheme } from '@/ui/ThemeProvider';
import { useKeyboardLayout } from '@/ui/useKeyboardLayout';
import { useLayout } from '@/ui/useLayout';

const MIN_TWO_COLUMN_WIDTH = 760;
const MIN_KEYPAD_DISPLAY_HEIGHT = 760;

interface FormLayout {
  hasTwoColumns: boolean;
  /** The keypad, figures and Save are beside the fields instead of under them. */
  hasSidePane: boolean;
  /** A tablet shows the keypad unless the system keyboard is open for a text field. */
  isKeypadVisible: boolean;
  hasKeypadDisplay: boolean;
  /** The figures and Save share one row, to leave height for the fields. */
  isFooterCondensed: boolean;
}

export function useFormLayout(): FormLayout {
  const { width, height } = useWindowDimensions();
  const { textScale } = useTheme();
  const { isTablet } = useLayout();
  const { isKeyboardVisible, visibleHeight } = useKeyboardLayout();

  const isLandscapeTablet = isTablet && width > height;
  const fieldsWidth = isLandscapeTablet ? width - SIDE_PANE_WIDTH : width;
  const isFooterCondensed =
    visibleHeight < breakpoints.shortHeight || (isKeyboardVisible && !isTablet);

  return {
    hasTwoColumns: fieldsWidth >= MIN_TWO_COLUMN_WIDTH * textScale,
    hasSidePane: isLandscapeTablet && !isFooterCondensed,
    isKeypadVisible: isTablet && !isKeyboardVisible,
    hasKeypadDisplay: height >= MIN_KEYPAD_DISPLAY_HEIGHT,
    isFooterCondensed,
  };
}
