// The limits that the forms and the import share. Lengths are in code points.
import type { Permille } from './types';

export const MAX_NAME_LENGTH = 60;
export const MAX_DESCRIPTION_LENGTH = 500;
export const MAX_BATCH_NOTES_LENGTH = 500;
export const MAX_WASTE_NOTE_LENGTH = 200;
export const MAX_CURRENCY_LENGTH = 4;

/** The most ingredient rows, and the most waste rows, that one batch can have. */
export const MAX_BATCH_ROW_COUNT = 100;

export const MAX_WASTE_TARGET: Permille = 1000;
