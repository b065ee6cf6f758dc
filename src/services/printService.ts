import { printToFileAsync } from 'expo-print';

import type { PrintService } from './types';

/** In points. The default page size is US Letter. */
const A4_PAGE = { width: 595, height: 842 };

export const printService: PrintService = {
  printToPdf: async (html) => (await printToFileAsync({ html, ...A4_PAGE })).uri,
};
