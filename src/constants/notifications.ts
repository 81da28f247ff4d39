/** Starts the id of every notification that the timer schedules as a fallback bell. */
export const TIMER_BELL_ID_PREFIX = 'timer-bell-';
