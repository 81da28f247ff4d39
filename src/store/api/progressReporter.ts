import type { ProgressReporter } from '../../types/progressReporter';

export interface ProgressArgument {
  /** Receives ratios from 0 to 1. After 1, aborting the request no longer stops its work. */
  onProgress?: (ratio: number) => void;
}

export function createProgressReporter(
  signal: AbortSignal,
  { onProgress }: ProgressArgument,
): ProgressReporter {
  return (ratio) => {
    if (signal.aborted) throw new Error(`The request was aborted at progress ratio ${ratio}`);
    onProgress?.(ratio);
  };
}
