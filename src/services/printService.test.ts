import { printToFileAsync } from 'expo-print';

import { fonts } from '@/theme';

import { printService } from './printService';

jest.mock('expo-print', () => ({
  printToFileAsync: jest.fn(async () => ({ uri: 'file:///cache/Print/1.pdf', numberOfPages: 1 })),
}));
jest.mock('expo-asset', () => ({
  Asset: { fromModule: () => ({ downloadAsync: async () => ({ localUri: 'file:///font.ttf' }) }) },
}));
jest.mock('expo-file-system', () => ({
  File: jest.fn(() => ({ base64: async () => 'Zm9udA==' })),
}));

const HTML = '<html><head></head><body>Register</body></html>';

function getPrintOptions() {
  return jest.mocked(printToFileAsync).mock.lastCall?.[0];
}

it('returns the URI of the printed file', async () => {
  expect(await printService.printToPdf(HTML)).toBe('file:///cache/Print/1.pdf');
});

it('prints on A4 with margins', async () => {
  await printService.printToPdf(HTML);

  expect(getPrintOptions()).toMatchObject({
    width: 595,
    height: 842,
    margins: { top: 36, right: 36, bottom: 36, left: 36 },
  });
});

it('ignores the system font scale', async () => {
  await printService.printToPdf(HTML);

  expect(getPrintOptions()?.textZoom).toBe(100);
});

it.each(Object.values(fonts))('embeds the font $family', async ({ family }) => {
  await printService.printToPdf(HTML);

  expect(getPrintOptions()?.html).toContain(
    `font-family: ${family}; font-display: swap; src: url(data:font/ttf;base64,Zm9udA==);`
  );
});
