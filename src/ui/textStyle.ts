import type { TextStyle } from 'react-native';

import { fonts, type TextVariant, type TypeToken, typography } from '@/theme';

/** Any character outside Latin letters, punctuation and symbols, which the bundled fonts cover. */
const NON_LATIN_CHARACTER = /[\u0370-\u1dff\u2c00-\uffff]/;
const NON_LATIN_LINE_HEIGHT_RATIO = 1.5;

/** The limits of the system font scale and the large-controls scale together. */
const MAX_SCALE = { body: 1.6, heading: 1.3 };
const MIN_HEADING_FONT_SIZE = 22;

/** Returns the style of `variant`, in the system font if `text` has a non-Latin script. */
export function getTextStyle(variant: TextVariant, textScale: number, text: string): TextStyle {
  const token: TypeToken = typography[variant];
  const fontSize = token.fontSize * textScale;
  const textTransform = token.isUppercase ? 'uppercase' : 'none';

  if (NON_LATIN_CHARACTER.test(text)) {
    return {
      fontFamily: 'System',
      fontWeight: fonts[token.font].systemWeight,
      fontSize,
      lineHeight: Math.ceil(fontSize * NON_LATIN_LINE_HEIGHT_RATIO),
      letterSpacing: 0,
      textTransform,
    };
  }

  return {
    fontFamily: fonts[token.font].family,
    fontSize,
    lineHeight: Math.ceil(token.lineHeight * textScale),
    letterSpacing: (token.letterSpacing ?? 0) * textScale,
    textTransform,
    ...(token.font === 'figure' && { fontVariant: ['tabular-nums'] }),
  };
}

export function getMaxFontSizeMultiplier(variant: TextVariant, textScale: number): number {
  const isHeading = typography[variant].fontSize >= MIN_HEADING_FONT_SIZE;
  return (isHeading ? MAX_SCALE.heading : MAX_SCALE.body) / textScale;
}
