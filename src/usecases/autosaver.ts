import { Mutex } from 'async-mutex';

const AUTOSAVE_INTERVAL_MS = 2000;

interface AutosaverOptions<Result> {
  /** Saves the latest value. Calls never overlap. */
  save: () => Promise<Result>;
  /** `isDirty` is `true` when another change arrived during the save. */
  onSaved: (result: Result, isDirty: boolean) => void;
  onFailed: (error: unknown) => void;
}

export interface Autosaver {
  /** Schedules a save. Further changes do not postpone it. */
  markDirty(): void;
  /** Saves now if there are changes, and resolves `false` if that failed. */
  flushChanges(): Promise<boolean>;
  discardChanges(): void;
}

/** Saves changes every `AUTOSAVE_INTERVAL_MS`, and retries a failed save at the same interval. */
export function createAutosaver<Result>({
  save,
  onSaved,
  onFailed,
}: AutosaverOptions<Result>): Autosaver {
  const mutex = new Mutex();
  let isDirty = false;
  let timeoutId: ReturnType<typeof setTimeout> | undefined;

  function markDirty(): void {
    isDirty = true;
    timeoutId ??= setTimeout(flushChanges, AUTOSAVE_INTERVAL_MS);
  }

  function markClean(): void {
    isDirty = false;
    clearTimeout(timeoutId);
    timeoutId = undefined;
  }

  function flushChanges(): Promise<boolean> {
    return mutex.runExclusive(async () => {
      if (!isDirty) return true;
      markClean();
      try {
        const result = await save();
        onSaved(result, isDirty);
        return true;
      } catch (error) {
        markDirty();
        onFailed(error);
        return false;
      }
    });
  }

  return { markDirty, flushChanges, discardChanges: markClean };
}
