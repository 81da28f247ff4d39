/**
 * Takes the completed part of a long task, from 0 to 1, and throws to cancel the task.
 * A task reports 1 directly before its irreversible step, and at no earlier point.
 */
export type ProgressReporter = (ratio: number) => void;
