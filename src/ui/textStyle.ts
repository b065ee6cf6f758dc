import type { TextStyle } from 'react-native';

import { fonts, maxTextScales, type TextVariant, type TypeToken, typography } from '@/theme';

/** Any character outside Latin letters, punctuation and symbols, which the bundled fonts cover. */
const NON_LATIN_CHARACTER = /[\u0370-\u1dff\u2c00-\uffff]/;
const NON_LATIN_LINE_HEIGHT_RATIO = 1.5;

const MIN_HEADING_FONT_SIZE = 22;

/** Returns the style of `variant`, in the system font if `text` has a non-Latin script. */
export function getTextStyle(variant: TextVariant, textScale: number, text: string): TextStyle {
  const token: TypeToken = typography[variant];
  const isHeading = token.fontSize >= MIN_HEADING_FONT_SIZE;
  const scale = isHeading ? Math.min(textScale, maxTextScales.heading) : textScale;
  const fontSize = token.fontSize * scale;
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
    lineHeight: Math.ceil(token.lineHeight * scale),
    letterSpacing: (token.letterSpacing ?? 0) * scale,
    textTransform,
    ...(token.font === 'figure' && { fontVariant: ['tabular-nums'] }),
  };
}
