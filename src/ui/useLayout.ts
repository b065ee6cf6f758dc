import { useWindowDimensions } from 'react-native';

import { breakpoints } from '@/theme';

export interface Layout {
  /** Under 600 dp wide: one column, and sheets at the bottom edge. */
  isCompact: boolean;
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
    isShort,
    hasTwoPanes: isWide || (isShort && !isCompact),
    isTablet: Math.min(width, height) >= breakpoints.tabletEdge,
  };
}
