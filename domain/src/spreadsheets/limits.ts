export const MAX_FILE_BYTES = 5 * 1024 * 1024;
export const MAX_UNPACKED_BYTES = 50 * 1024 * 1024;
export const MAX_ROW_COUNT = 20_000;
export const MAX_CELL_LENGTH = 5000;
