/** The most ingredient rows, and the most waste rows, that one batch can have. */
export const MAX_BATCH_ROW_COUNT = 100;
