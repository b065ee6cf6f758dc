import { borderWidths, radii, spacing } from '@/theme';

import { createStylesHook } from './ThemeProvider';

const PADDING = spacing.md;

/** A thicker border takes its width from the padding, so the text does not move. */
const THICK_BORDER = {
  borderWidth: borderWidths.outline,
  paddingHorizontal: PADDING - (borderWidths.outline - borderWidths.thin),
};

/** The styles that every input shares: a `box` around a borderless `input`. */
export const useInputStyles = createStylesHook(({ colors, targetSize }) => ({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    minHeight: targetSize + spacing.xs,
    paddingHorizontal: PADDING,
    borderRadius: radii.input,
    borderWidth: borderWidths.thin,
    borderColor: colors.border,
    backgroundColor: colors.background,
  },
  focusedBox: { ...THICK_BORDER, borderColor: colors.text, backgroundColor: colors.surface },
  invalidBox: {
    ...THICK_BORDER,
    borderColor: colors.error,
    backgroundColor: colors.errorContainer,
  },
  input: {
    flex: 1,
    alignSelf: 'stretch',
    minWidth: 0,
    padding: 0,
    color: colors.text,
    // The box shows the focus.
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
}));
