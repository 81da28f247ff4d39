import type { ErrorCode, ErrorDetails } from '../types/errors';

/** A failure whose `code` selects the message that the user sees. `message` is for developers. */
export class AppError extends Error implements ErrorDetails {
  readonly code: ErrorCode;

  constructor(code: ErrorCode, message: string, options?: ErrorOptions) {
    super(message, options);
    this.name = 'AppError';
    this.code = code;
  }
}

/** How SQLite, Android and iOS word a full disk. */
const STORAGE_FULL_PATTERN = /disk is full|ENOSPC|no space left|out of space/i;

export function getErrorDetails(error: unknown): ErrorDetails {
  if (error instanceof AppError) return { code: error.code, message: error.message };
  const message = String(error);
  return { code: STORAGE_FULL_PATTERN.test(message) ? 'storageFull' : 'unexpected', message };
}
