export const MAX_ENTRY_LENGTH = 200_000;
export const MAX_NOTE_LENGTH = 10_000;
export const MAX_QUERY_LENGTH = 200;
export const MAX_TAG_LENGTH = 40;

export const MIN_TARGET_MINUTES = 5;
export const MAX_TARGET_MINUTES = 120;
export const MAX_PRACTICE_MINUTES = 120;
export const MAX_DAY_START_HOUR = 6;
