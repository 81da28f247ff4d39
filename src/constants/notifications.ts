/** Starts the id of every notification that the timer schedules as a fallback bell. */
export const TIMER_BELL_ID_PREFIX = 'timer-bell-';

/** How many of its interval bells the timer keeps pending, besides its end bell. */
export const MAX_INTERVAL_NOTIFICATION_COUNT = 6;
