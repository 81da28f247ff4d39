import { useCallback, useEffect, useRef, useState } from 'react';

import type { ErrorDetails } from '../types/errors';

/** What the trigger of an RTK Query mutation returns. */
interface MutationRequest<Result> {
  abort(): void;
  unwrap(): Promise<Result>;
}

type StartRequest<Result> = (onProgress: (ratio: number) => void) => MutationRequest<Result>;

interface CancellableTask {
  /** From 0 to 1 while a task runs, and otherwise `null`. */
  progressRatio: number | null;
  /** Resolves `null` when the task is cancelled, fails, or another one is running. */
  runTask: <Result>(startRequest: StartRequest<Result>) => Promise<Result | null>;
  cancelTask: () => void;
}

/** Runs one long mutation at a time, follows its progress, and cancels it on unmount. */
export function useCancellableTask(onError: (error: ErrorDetails) => void): CancellableTask {
  const [progressRatio, setProgressRatio] = useState<number | null>(null);
  const requestRef = useRef<MutationRequest<unknown> | null>(null);
  const isCancellableRef = useRef(false);

  const cancelTask = useCallback(() => {
    if (isCancellableRef.current) requestRef.current?.abort();
  }, []);

  // Also at a ratio of 1: RTK Query delays every invalidation while a request is pending.
  useEffect(() => () => requestRef.current?.abort(), []);

  function handleProgress(ratio: number): void {
    // At 1 the work is irreversible, so its outcome must still be shown.
    isCancellableRef.current = ratio < 1;
    setProgressRatio(ratio);
  }

  async function runTask<Result>(startRequest: StartRequest<Result>): Promise<Result | null> {
    if (requestRef.current) return null;
    handleProgress(0);
    const request = startRequest(handleProgress);
    requestRef.current = request;
    try {
      return await request.unwrap();
    } catch (error) {
      if ((error as Error).name !== 'AbortError') onError(error as ErrorDetails);
      return null;
    } finally {
      requestRef.current = null;
      setProgressRatio(null);
    }
  }

  return { progressRatio, runTask, cancelTask };
}
