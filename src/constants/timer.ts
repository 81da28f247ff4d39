/** Each bell and sound other than `none` is the file assets/sounds/<name>.wav. */
export const BELLS = ['singing_bowl', 'temple_bell', 'small_chime', 'gong'] as const;
export const BACKGROUND_SOUNDS = ['none', 'wind', 'stream', 'rain', 'birds'] as const;

export const MAX_INTERVAL_MINUTES = 30;
export const MAX_START_DELAY_SEC = 60;
/** A shorter practice is discarded. */
export const MIN_PRACTICE_SEC = 30;

/** How often a playing audio player reports its status. */
export const STATUS_INTERVAL_MS = 250;
