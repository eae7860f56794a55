export const MAX_NAME_LENGTH = 200;
export const MAX_NOTE_LENGTH = 5000;
export const MAX_AMOUNT_CENTS = 100_000_000;
export const MAX_GALLONS = 10_000;
export const MAX_STOPS_PER_LOAD = 50;
export const MAX_ODOMETER_READING = 9_999_999;
export const MAX_ODOMETER_MILES_PER_SHIFT = 1500;
export const MAX_FILE_BYTES = 20 * 1024 * 1024;
