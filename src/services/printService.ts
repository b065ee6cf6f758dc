import { Asset } from 'expo-asset';
import { File } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';

import { FONT_ASSETS } from '@/fontAssets';
import { PRINT_PAGE } from '@/lib/pageLayout';

import type { PrintService } from './types';

/** The web view that prints cannot read the app's files, so a font is embedded as a data URI. */
async function createFontFaceRule([family, fontModule]: [string, number]): Promise<string> {
  // For a bundled asset, `downloadAsync` is a local copy and uses no network.
  const { localUri } = await Asset.fromModule(fontModule).downloadAsync();
  if (localUri === null) {
    throw new Error(`The asset of font ${family} has no localUri`);
  }

  const base64 = await new File(localUri).base64();
  return `@font-face { font-family: ${family}; font-display: swap; src: url(data:font/ttf;base64,${base64}); }`;
}

export const printService: PrintService = {
  async printToPdf(html) {
    const { width, height, margin } = PRINT_PAGE;
    const fontFaceRules = await Promise.all(Object.entries(FONT_ASSETS).map(createFontFaceRule));

    const { uri } = await printToFileAsync({
      html: html.replace('</head>', `<style>${fontFaceRules.join('')}</style></head>`),
      width,
      height,
      // Only iOS reads `margins`. Android takes them from the `@page` rule in `html`.
      margins: { top: margin, right: margin, bottom: margin, left: margin },
      // Android would otherwise apply the system's font scale to the page.
      textZoom: 100,
    });
    return uri;
  },
};
